import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { formatExamDateTime } from '../../utils/time';
import PrintRow from './PrintRow';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

interface MaterialRowProps {
  material: Schemas['Material'];
  timeZone: string;
  isDisabled: boolean;
}

function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? i18next.t('materials.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : i18next.t('materials.megabytes', { size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1) });
}

export default function MaterialRow({
  material,
  timeZone,
  isDisabled,
}: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, availableAt, sizeBytes } = material;
  const lockReason = useServerTime(nowMs =>
    availableAt && nowMs < Date.parse(availableAt)
      ? t('materials.availableAt', { time: formatExamDateTime(availableAt, timeZone, nowMs) })
      : null,
  );
  const fileDetails = joinWithDots(
    t('materials.pdf'),
    sizeBytes !== null && formatFileSize(sizeBytes),
  );

  return (
    <PrintRow
      title={title}
      subtitle={lockReason ?? fileDetails}
      icon={lockReason ? Lock : FileText}
      source={material}
      isDisabled={isDisabled || lockReason !== null}
    />
  );
}
