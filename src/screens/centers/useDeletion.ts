import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { hasErrorCode } from '../../services/api/RequestError';

export interface Deletion {
  label: string;
  isPending: boolean;
  /** Asks for confirmation, then deletes. When an exam blocks that, it offers to open the exam. */
  requestDeletion(): Promise<void>;
}

export function useDeletion(
  resourceType: 'center' | 'venue' | 'room',
  name: string,
  deleteResource: () => Promise<void>,
): Deletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const { isPending, runAction } = useAsyncAction();
  const label = t(`centers.deletion.${resourceType}.action`);

  async function showDeletionError(error: unknown): Promise<void> {
    if (!hasErrorCode(error, `${resourceType}_in_use`)) {
      showError(error);
      return;
    }
    const shouldOpenExam = await requestConfirmation({
      title: t('centers.deletion.blockedTitle', { name }),
      message: error.message,
      confirmLabel: t('centers.deletion.viewExam'),
      cancelLabel: t('common.close'),
    });
    if (shouldOpenExam) {
      navigation.navigate('ExamDetail', { examId: String(error.details.examId) });
    }
  }

  function requestDeletion(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('centers.deletion.title', { name }),
        message: t(`centers.deletion.${resourceType}.message`),
        confirmLabel: label,
        isDestructive: true,
      },
      execute: deleteResource,
      successMessage: t('centers.deletion.done', { name }),
      onError: showDeletionError,
    });
  }

  return { label, isPending, requestDeletion };
}
