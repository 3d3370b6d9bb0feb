import DoorClosed from 'lucide-react-native/icons/door-closed';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from '../../components/ListCard';
import type { Schemas } from '../../services/api/types';
import PrintRow from './PrintRow';

interface GeneratedDocumentListProps {
  exam: Schemas['Exam'];
  isDisabled: boolean;
}

export default function GeneratedDocumentList({
  exam,
  isDisabled,
}: GeneratedDocumentListProps): ReactElement {
  const { t } = useTranslation();
  const isRosterEmpty = exam.candidateCount === 0;

  return (
    <ListCard>
      <PrintRow
        title={t('materials.attendanceRegister')}
        subtitle={
          isRosterEmpty
            ? t('materials.noCandidates')
            : t('materials.attendanceRegisterHint', { count: exam.candidateCount })
        }
        icon={ListChecks}
        source={{ examId: exam.id, kind: 'attendance-register' }}
        isDisabled={isDisabled || isRosterEmpty}
      />
      <PrintRow
        title={t('materials.deskCards')}
        subtitle={t(isRosterEmpty ? 'materials.noCandidates' : 'materials.deskCardsHint')}
        icon={IdCard}
        source={{ examId: exam.id, kind: 'desk-cards' }}
        isDisabled={isDisabled || isRosterEmpty}
      />
      <PrintRow
        title={t('materials.doorNotice')}
        subtitle={t('materials.doorNoticeHint')}
        icon={DoorClosed}
        source={{ examId: exam.id, kind: 'door-notice' }}
        isDisabled={isDisabled}
      />
    </ListCard>
  );
}
