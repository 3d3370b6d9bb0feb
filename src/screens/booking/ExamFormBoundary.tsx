import type { ReactElement } from 'react';
import FormBoundary from '../../components/FormBoundary';
import { useExam } from '../../hooks/queries/useExams';
import type { Schemas } from '../../services/api/types';
import type { BookingOptions } from './bookingOptions';
import BookingOptionsBoundary from './BookingOptionsBoundary';

interface ExamFormBoundaryProps {
  title: string;
  examId: string;
  children(exam: Schemas['Exam'], options: BookingOptions): ReactElement;
}

/** Loads an exam, then the booking options of that exam's center. */
export default function ExamFormBoundary({
  title,
  examId,
  children,
}: ExamFormBoundaryProps): ReactElement {
  const examQuery = useExam(examId);

  return (
    <FormBoundary title={title} query={examQuery}>
      {exam => (
        <BookingOptionsBoundary title={title} centerId={exam.centerId} timeZone={exam.timezone}>
          {options => children(exam, options)}
        </BookingOptionsBoundary>
      )}
    </FormBoundary>
  );
}
