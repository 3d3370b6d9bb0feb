import type { ReactElement } from 'react';
import { useDeliveryPolling } from '../../hooks/queries/useCandidateMail';
import { useRoster } from '../../hooks/queries/useRoster';
import { useActionState } from '../../hooks/useActionState';
import type { Schemas } from '../../services/api/types';
import DeliveryFailures from './DeliveryFailures';
import DeliveryProgress from './DeliveryProgress';

interface DeliveryStatusProps {
  exam: Schemas['Exam'];
}

export default function DeliveryStatus({ exam }: DeliveryStatusProps): ReactElement {
  const roster = useRoster(exam.id).data ?? [];
  const canRetry = !useActionState(exam, 'invite').isDisabled;
  const pendingCount = roster.filter(({ delivery }) => delivery?.status === 'pending').length;
  const failedCandidates = roster.filter(
    ({ delivery, registered }) => delivery?.status === 'failed' && !registered,
  );
  useDeliveryPolling(exam.id, pendingCount > 0);

  return (
    <>
      {pendingCount > 0 && <DeliveryProgress pendingCount={pendingCount} />}
      {canRetry && failedCandidates.length > 0 && (
        <DeliveryFailures examId={exam.id} candidates={failedCandidates} />
      )}
    </>
  );
}
