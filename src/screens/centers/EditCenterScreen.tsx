import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useDeleteCenter, useUpdateCenter } from '../../hooks/queries/useCenters';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import { selectCenter } from '../../store/preferencesStore';
import CenterFields from './CenterFields';
import EditFormLayout from './EditFormLayout';
import { useCenterForm } from './useCenterForm';
import { useDeletion } from './useDeletion';

export default function EditCenterScreen({ navigation }: ScreenProps<'EditCenter'>): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { center } = useMembership();
  const update = useUpdateCenter(center.id);
  const deleteCenter = useDeleteCenter().mutateAsync;

  const form = useCenterForm(center, async values => {
    await update.mutateAsync(values);
    // The default selection is the first center by name, which a rename can change.
    selectCenter(center.id);
    showMessage(t('centers.saved'));
    navigation.goBack();
  });
  // `RootNavigator` closes this screen when the membership ends.
  const deletion = useDeletion('center', center.name, () => deleteCenter(center.id));

  return (
    <EditFormLayout title={t('centers.form.editTitle')} form={form} deletion={deletion}>
      <CenterFields form={form} />
      {form.values.timezone !== center.timezone && (
        <Notice tone="warning" message={t('centers.form.timeZoneWarning')} />
      )}
    </EditFormLayout>
  );
}
