import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { hasFailedUpload, type CandidateSheet } from '../../services/answerSheets/candidateSheets';

interface SheetStatusBadgeProps {
  entry: CandidateSheet;
}

export default function SheetStatusBadge({ entry }: SheetStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`answerSheets.status.${entry.sheet?.status ?? 'draft'}`);

  if (hasFailedUpload(entry)) {
    return <Badge label={t('answerSheets.status.failed')} tone="danger" />;
  }
  if (entry.uploads.length > 0) {
    return <Badge label={t('answerSheets.status.uploading')} tone="info" />;
  }
  return entry.isSubmitted ? (
    <Badge label={label} tone="success" icon={Check} />
  ) : (
    <Badge label={label} tone="warning" />
  );
}
