import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemoveCandidate } from '../../hooks/queries/useCandidates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Schemas } from '../../services/api/types';

interface CandidateRemoval {
  isPending: boolean;
  /** Asks for confirmation, then removes the candidate and closes the screen. */
  requestRemoval(): Promise<void>;
}

export function useCandidateRemoval({ id, name }: Schemas['Candidate']): CandidateRemoval {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, runAction } = useAsyncAction();
  const removal = useRemoveCandidate(id);

  function requestRemoval(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('candidates.remove.title', { name }),
        message: t('candidates.remove.message'),
        confirmLabel: t('candidates.remove.confirm'),
        isDestructive: true,
      },
      async execute() {
        await removal.mutateAsync();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
      successMessage: t('candidates.remove.done', { name }),
    });
  }

  return { isPending, requestRemoval };
}
