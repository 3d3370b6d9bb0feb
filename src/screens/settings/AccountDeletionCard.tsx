import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useDeleteUser } from '../../hooks/queries/useAccount';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';

export default function AccountDeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const userDeletion = useDeleteUser();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { email }),
      confirmLabel: t('settings.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await userDeletion
        .mutateAsync()
        .then(() => showMessage(t('settings.deletion.success')), showError);
    }
  }

  return (
    <Card>
      <AppText variant="small" color="textSecondary">
        {t('settings.deletion.description')}
      </AppText>
      <Button
        label={t('settings.deletion.action')}
        variant="danger"
        icon={Trash}
        isLoading={userDeletion.isPending}
        onPress={requestDeletion}
      />
    </Card>
  );
}
