import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { formatFailureReason } from './formatFailureReason';
import RetryMailButton from './RetryMailButton';

const MAX_LISTED_FAILURES = 3;

interface DeliveryFailuresProps {
  examId: string;
  candidates: Schemas['Candidate'][];
}

export default function DeliveryFailures({
  examId,
  candidates,
}: DeliveryFailuresProps): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = candidates.length - MAX_LISTED_FAILURES;
  const hasSummary = candidates.length > 1;
  const icon = <IconTile icon={MailWarning} tone="danger" />;

  return (
    <ListCard>
      {hasSummary && (
        <ListRow
          title={t('invite.delivery.failed', { count: candidates.length })}
          titleTone="danger"
          subtitle={unlistedCount > 0 ? t('invite.delivery.moreFailures') : undefined}
          leading={icon}
          trailing={<RetryMailButton examId={examId} />}
        />
      )}
      {candidates.slice(0, MAX_LISTED_FAILURES).map(candidate => (
        <ListRow
          key={candidate.id}
          title={candidate.name}
          subtitle={joinWithDots(
            !hasSummary && t('invite.delivery.notSent'),
            formatFailureReason(candidate.delivery),
          )}
          leading={!hasSummary && icon}
          trailing={<RetryMailButton examId={examId} candidate={candidate} />}
        />
      ))}
    </ListCard>
  );
}
