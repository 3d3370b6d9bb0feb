import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/types';
import { closeoutQueries } from '../../services/cache/closeoutQueries';
import { getServerTime } from '../../store/clockStore';
import { isPending, type CloseoutInput } from '../../store/queueStore';
import { getActionState } from '../../utils/actionWindows';
import type { QueryState } from '../../utils/queryState';
import { useQueueItems } from '../useQueueItems';
import { useCurrentUser } from './useCurrentUser';
import { useExam } from './useExams';

export type CloseoutReport = Omit<CloseoutInput, 'signatureConfirmed'> &
  Pick<Schemas['CloseoutReport'], 'operationId' | 'submittedByName' | 'submittedAt'> & {
    isPending?: boolean;
  };

/** Returns the report that closed the exam, its addenda, then the reports in the write queue. */
export function useCloseoutReports(examId: string): QueryState<CloseoutReport[]> {
  const { displayName } = useCurrentUser();
  const examQuery = useExam(examId);
  const isClosedOut =
    examQuery.data !== undefined &&
    !getActionState(examQuery.data, 'viewCloseout', getServerTime()).isDisabled;
  const reportQuery = useQuery({ ...closeoutQueries.createReport(examId), enabled: isClosedOut });

  const storedReports = reportQuery.data ? [reportQuery.data, ...reportQuery.data.addenda] : [];
  const pendingReports = useQueueItems(examId, 'closeout')
    .filter(
      item =>
        isPending(item) && !storedReports.some(report => report.operationId === item.operationId),
    )
    .map(({ report, operationId, recordedAt }) => ({
      ...report,
      operationId,
      submittedByName: displayName,
      submittedAt: recordedAt,
      isPending: true,
    }));
  const reports = [...storedReports, ...pendingReports];

  const { dataUpdatedAt, error, refetch } = isClosedOut ? reportQuery : examQuery;
  const isReportMissing = isClosedOut && reports.length === 0;
  return { data: isReportMissing ? undefined : reports, dataUpdatedAt, error, refetch };
}
