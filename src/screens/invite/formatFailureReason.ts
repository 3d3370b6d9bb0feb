import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';

export function formatFailureReason(delivery: Schemas['MailDelivery'] | null): string | undefined {
  return delivery?.failureReason
    ? i18next.t(`examDetail.roster.failureReasons.${delivery.failureReason}`)
    : undefined;
}
