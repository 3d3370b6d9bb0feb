import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import type { LocalFile } from '../../services/device/types';

interface ListFilePickerProps {
  value: LocalFile | null;
  onChange(file: LocalFile | null): void;
}

export default function ListFilePicker({ value, onChange }: ListFilePickerProps): ReactElement {
  const { t } = useTranslation();
  const { documentPicker } = useDeviceServices();
  const { showError } = useSnackbar();

  async function chooseFile(): Promise<void> {
    const file = await documentPicker.pickSpreadsheet().catch(showError);
    if (file) {
      onChange(file);
    }
  }

  return (
    <>
      {value && (
        <ListCard>
          <ListRow
            title={value.name}
            subtitle={t('invite.list.fileHint')}
            leading={<IconTile icon={FileSpreadsheet} />}
            trailing={
              <IconButton
                icon={X}
                label={t('invite.list.removeFile')}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListCard>
      )}
      <Button
        variant="secondary"
        isCompact
        icon={FileUp}
        label={t('invite.list.chooseFile')}
        onPress={chooseFile}
      />
    </>
  );
}
