import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import EditExamForm from './EditExamForm';
import ExamFormBoundary from './ExamFormBoundary';

export default function EditExamScreen({ route }: ScreenProps<'EditExam'>): ReactElement {
  const { t } = useTranslation();

  return (
    <ExamFormBoundary title={t('booking.edit.title')} examId={route.params.examId}>
      {(exam, options) => <EditExamForm exam={exam} options={options} />}
    </ExamFormBoundary>
  );
}
