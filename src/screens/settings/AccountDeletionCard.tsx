import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useDeleteUser } from '../../hooks/queries/useAccount';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export default function AccountDeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { isPending, runAction } = useAsyncAction();
  const deleteUser = useDeleteUser().mutateAsync;

  function requestDeletion(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('settings.deletion.confirmTitle'),
        message: t('settings.deletion.confirmMessage', { email }),
        confirmLabel: t('settings.deletion.action'),
        isDestructive: true,
      },
      execute: deleteUser,
      successMessage: t('settings.deletion.success'),
    });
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
        isLoading={isPending}
        onPress={requestDeletion}
      />
    </Card>
  );
}
