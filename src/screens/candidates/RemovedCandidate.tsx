import { StackActions, useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/ScreenScrollView';

interface RemovedCandidateProps {
  examId: string;
}

export default function RemovedCandidate({ examId }: RemovedCandidateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenScrollView>
      <EmptyState
        icon={UserX}
        title={t('candidates.removed.title')}
        message={t('candidates.removed.message')}
      >
        <Button
          label={t('candidates.removed.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('ExamDetail', { examId }))}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
