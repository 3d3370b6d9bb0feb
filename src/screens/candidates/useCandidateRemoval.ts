import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useRemoveCandidate } from '../../hooks/queries/useCandidates';
import type { Schemas } from '../../services/api/types';

interface CandidateRemoval {
  isPending: boolean;
  /** Asks for confirmation, then removes the candidate and closes the screen. */
  requestRemoval(): Promise<void>;
}

export function useCandidateRemoval({ id, name }: Schemas['Candidate']): CandidateRemoval {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const removal = useRemoveCandidate(id);

  function closeScreen(): void {
    showMessage(t('candidates.remove.done', { name }));
    navigation.goBack();
  }

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('candidates.remove.title', { name }),
      message: t('candidates.remove.message'),
      confirmLabel: t('candidates.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(undefined, { onSuccess: closeScreen, onError: showError });
    }
  }

  return { isPending: removal.isPending, requestRemoval };
}
