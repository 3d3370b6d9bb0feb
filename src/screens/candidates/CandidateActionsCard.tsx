import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { useActionState } from '../../hooks/useActionState';
import type { CandidateProps } from './types';
import { useCandidateRemoval } from './useCandidateRemoval';

export default function CandidateActionsCard({
  exam,
  candidate,
}: CandidateProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isHidden, isDisabled, reason } = useActionState(exam, 'editCandidates');
  const { isPending, requestRemoval } = useCandidateRemoval(candidate);

  if (isHidden) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={t('candidates.edit.title')}
        subtitle={reason}
        leading={<IconTile icon={Pencil} />}
        isDisabled={isDisabled}
        onPress={() => navigate('EditCandidate', { examId: exam.id, candidateId: candidate.id })}
      />
      <ListRow
        title={t('candidates.remove.action')}
        titleTone="danger"
        subtitle={isPending ? t('candidates.remove.pending') : reason}
        leading={<IconTile icon={UserMinus} tone={isDisabled ? 'neutral' : 'danger'} />}
        trailing={null}
        isDisabled={isDisabled || isPending}
        onPress={requestRemoval}
      />
    </ListCard>
  );
}
