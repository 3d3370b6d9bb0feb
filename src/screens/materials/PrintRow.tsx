import type { LucideIcon } from 'lucide-react-native';
import Printer from 'lucide-react-native/icons/printer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import { usePrintJob, type PrintSource } from '../../hooks/usePrintJob';
import { useAppTheme } from '../../theme';

interface PrintRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  source: PrintSource;
  isDisabled: boolean;
}

function DownloadProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(progress < 1 ? 'materials.downloading' : 'materials.openingDialog');

  return (
    <Column gap="xs">
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar value={progress} label={label} />
    </Column>
  );
}

export default function PrintRow({
  title,
  subtitle,
  icon,
  source,
  isDisabled,
}: PrintRowProps): ReactElement {
  const { palette } = useAppTheme();
  const { isRunning, isPrinterBusy, progress, errorMessage, startJob } = usePrintJob(title, source);
  const leading = <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'warning'} />;
  const ActionIcon = errorMessage ? RotateCw : Printer;

  if (isRunning) {
    return (
      <ListRow title={title} leading={leading}>
        <DownloadProgress progress={progress} />
      </ListRow>
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={errorMessage ? undefined : subtitle}
      leading={leading}
      trailing={isDisabled ? null : <ActionIcon size={20} color={palette.text} />}
      isDisabled={isDisabled || isPrinterBusy}
      onPress={startJob}
    >
      {errorMessage ? (
        <AppText role="alert" variant="small" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </ListRow>
  );
}
