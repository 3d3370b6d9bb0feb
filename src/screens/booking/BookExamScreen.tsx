import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import BookExamForm from './BookExamForm';
import BookingOptionsBoundary from './BookingOptionsBoundary';
import ExamFormBoundary from './ExamFormBoundary';

export default function BookExamScreen({ route }: ScreenProps<'BookExam'>): ReactElement {
  const { t } = useTranslation();
  const { center } = useMembership();
  const { templateExamId } = route.params;

  if (templateExamId) {
    return (
      <ExamFormBoundary title={t('booking.book.title')} examId={templateExamId}>
        {(exam, options) => <BookExamForm options={options} templateExam={exam} />}
      </ExamFormBoundary>
    );
  }
  return (
    <BookingOptionsBoundary
      title={t('booking.book.title')}
      centerId={center.id}
      timeZone={center.timezone}
    >
      {options => <BookExamForm options={options} />}
    </BookingOptionsBoundary>
  );
}
