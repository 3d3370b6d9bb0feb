import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScreenScrollView from '../../components/ScreenScrollView';
import type { Schemas } from '../../services/api/types';
import { findResultRestriction } from './resultRestriction';

interface NoResultsProps {
  exam: Schemas['Exam'];
}

export default function NoResults({ exam }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const cause = findResultRestriction(exam) ?? 'notPublished';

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
