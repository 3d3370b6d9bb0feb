import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/ScreenScrollView';
import type { Schemas } from '../../services/api/types';

interface NoResultsProps {
  exam: Schemas['Exam'];
}

function getCause(
  exam: Schemas['Exam'],
): 'hiddenByCenter' | 'hiddenByAwardingBody' | 'notPublished' {
  switch (exam.actionWindows.viewResults?.disabledReason) {
    case 'results_hidden_by_center':
      return 'hiddenByCenter';
    case 'results_hidden_by_awarding_body':
      return 'hiddenByAwardingBody';
    default:
      return 'notPublished';
  }
}

export default function NoResults({ exam }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const cause = getCause(exam);

  return (
    <ScreenScrollView>
      <EmptyState
        icon={cause === 'notPublished' ? Hourglass : EyeOff}
        title={t(`results.${cause}.title`)}
        message={t(`results.${cause}.message`)}
      />
    </ScreenScrollView>
  );
}
