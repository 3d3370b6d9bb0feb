import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet';
import Notice from '../../components/Notice';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { getDisplayStatus } from '../../utils/examStatus';
import DeliveryStatus from '../invite/DeliveryStatus';
import SyncAttentionNotice from '../sync/SyncAttentionNotice';
import ActionTiles from './ActionTiles';
import ExamOverview from './ExamOverview';
import ExamPhase from './ExamPhase';
import RosterList from './RosterList';
import { useExamActions } from './useExamActions';

interface ExamDetailContentProps {
  exam: Schemas['Exam'];
  isMenuOpen: boolean;
  onCloseMenu(): void;
}

export default function ExamDetailContent({
  exam,
  isMenuOpen,
  onCloseMenu,
}: ExamDetailContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useServerTime(nowMs => getDisplayStatus(exam, nowMs));
  const { tiles, menuItems } = useExamActions(exam, status);

  return (
    <>
      <SyncAttentionNotice />
      <RosterList
        exam={exam}
        header={
          <>
            <ExamOverview exam={exam} status={status} />
            {exam.needsProctor && (
              <Notice
                tone="warning"
                message={t('examDetail.needsProctor')}
                onPress={() => navigation.navigate('EditExam', { examId: exam.id })}
              />
            )}
            <ExamPhase exam={exam} status={status} />
            {tiles.length > 0 && <ActionTiles actions={tiles} />}
            <DeliveryStatus exam={exam} />
          </>
        }
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={exam.product.title}
        actions={menuItems}
        onClose={onCloseMenu}
      />
    </>
  );
}
