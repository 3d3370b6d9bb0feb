import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { useActionState } from '../../hooks/useActionState';
import { joinWithDots } from '../../utils/text';
import { formatMinutes } from '../../utils/time';
import type { CandidateProps } from './types';

const TONES_BY_ATTENDANCE = { present: 'success', absent: 'danger', unknown: 'neutral' } as const;

export default function CandidateExamDayCard({
  exam,
  candidate,
}: CandidateProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canChangeSeating = !useActionState(exam, 'changeSeating').isDisabled;
  const canMarkAttendance = !useActionState(exam, 'markAttendance').isDisabled;
  const { id: candidateId, examId, seatNumber, extraTimeMin, attendance = 'unknown' } = candidate;
  if (seatNumber === undefined) {
    return null;
  }

  const extraTime = extraTimeMin
    ? t('candidates.seating.extraTimeValue', { duration: formatMinutes(extraTimeMin) })
    : t('candidates.seating.noExtraTime');
  return (
    <ListCard>
      <ListRow
        title={t('candidates.seating.title')}
        subtitle={joinWithDots(t('common.seatNumber', { seatNumber }), extraTime)}
        leading={<IconTile icon={Armchair} />}
        onPress={
          canChangeSeating ? () => navigate('CandidateSeating', { examId, candidateId }) : undefined
        }
      />
      <ListRow
        title={t('candidates.detail.attendance')}
        subtitle={t(`common.attendance.${attendance}`)}
        leading={<IconTile icon={ListChecks} tone={TONES_BY_ATTENDANCE[attendance]} />}
        onPress={canMarkAttendance ? () => navigate('Attendance', { examId }) : undefined}
      />
    </ListCard>
  );
}
