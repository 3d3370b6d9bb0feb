import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useExamSheets } from '../../hooks/queries/useAnswerSheets';
import type { ScreenProps } from '../../navigation/types';
import CandidateSheetList from './CandidateSheetList';

export default function AnswerSheetsScreen({ route }: ScreenProps<'AnswerSheets'>): ReactElement {
  const { t } = useTranslation();
  const sheetsQuery = useExamSheets(route.params.examId);

  return (
    <ScreenLayout title={t('answerSheets.title')} subtitle={sheetsQuery.data?.exam.product.title}>
      <QueryBoundary query={sheetsQuery} skeleton={<ListSkeleton itemCount={6} />}>
        {examSheets => <CandidateSheetList {...examSheets} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
