import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListSkeleton from '../../components/ListSkeleton';
import Notice from '../../components/Notice';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useCloseoutReports } from '../../hooks/queries/useCloseoutReports';
import { useExam } from '../../hooks/queries/useExams';
import { usePrintJob } from '../../hooks/usePrintJob';
import type { ScreenProps } from '../../navigation/types';
import { combineQueries } from '../../utils/queryState';
import PendingSyncBadge from '../sync/PendingSyncBadge';
import CloseoutReportContent from './CloseoutReportContent';

function PrintReportButton({ examId }: { examId: string }): ReactElement {
  const { t } = useTranslation();
  const { isRunning, errorMessage, startJob } = usePrintJob(t('closeout.title'), {
    examId,
    kind: 'closeout-report',
  });

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={t('closeout.report.print')}
        icon={Printer}
        isLoading={isRunning}
        onPress={startJob}
      />
    </>
  );
}

export default function CloseoutReportScreen({
  route,
  navigation,
}: ScreenProps<'CloseoutReport'>): ReactElement {
  const { t } = useTranslation();
  const { examId } = route.params;
  const examQuery = useExam(examId);
  const reportsQuery = useCloseoutReports(examId);
  const canPrint = reportsQuery.data?.some(report => !report.isPending);

  return (
    <ScreenLayout
      title={t('closeout.title')}
      subtitle={examQuery.data?.product.title}
      footer={canPrint && <PrintReportButton examId={examId} />}
    >
      <QueryBoundary
        query={combineQueries(examQuery, reportsQuery)}
        skeleton={<ListSkeleton />}
        bannerAccessory={<PendingSyncBadge />}
      >
        {([exam, reports]) => (
          <CloseoutReportContent
            exam={exam}
            reports={reports}
            onOpenForm={() => navigation.replace('Closeout', { examId })}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
