import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useDeleteCenter, useUpdateCenter } from '../../hooks/queries/useCenters';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import CenterFields from './CenterFields';
import EditFormLayout from './EditFormLayout';
import { useCenterForm } from './useCenterForm';
import { useDeletion } from './useDeletion';

export default function EditCenterScreen({ navigation }: ScreenProps<'EditCenter'>): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  // A revocation selects another center, which must not receive this form's values.
  const [center] = useState(useMembership().center);
  const hasOtherCenters = useCurrentUser().memberships.length > 1;
  const update = useUpdateCenter(center.id);
  const deleteCenter = useDeleteCenter().mutateAsync;

  const form = useCenterForm(center, async values => {
    await update.mutateAsync(values);
    showMessage(t('centers.saved'));
    navigation.goBack();
  });
  const deletion = useDeletion('center', center.name, async () => {
    await deleteCenter(center.id);
    // After the last membership, `RootNavigator` replaces the stack itself.
    if (hasOtherCenters) {
      navigation.goBack();
    }
  });

  return (
    <EditFormLayout title={t('centers.form.editTitle')} form={form} deletion={deletion}>
      <CenterFields form={form} />
      {form.values.timezone !== center.timezone && (
        <Notice tone="warning" message={t('centers.form.timeZoneWarning')} />
      )}
    </EditFormLayout>
  );
}
