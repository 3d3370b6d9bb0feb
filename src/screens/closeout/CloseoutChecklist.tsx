import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import type { Schemas } from '../../services/api/types';
import { countAttendance } from '../../utils/attendance';

const MAX_LISTED_NAMES = 3;
const COMPLETE_ICON = <IconTile icon={Check} tone="success" />;

interface CloseoutChecklistProps {
  exam: Schemas['Exam'];
  roster: Schemas['Candidate'][];
}

export function listUnmarkedNames(roster: Schemas['Candidate'][]): string[] {
  return roster.filter(({ attendance }) => attendance === 'unknown').map(({ name }) => name);
}

function AttendanceRow({ exam, roster }: CloseoutChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { present, absent, unknown: unmarkedCount } = countAttendance(roster);
  const names = listUnmarkedNames(roster).slice(0, MAX_LISTED_NAMES).join(', ');
  const unlistedCount = unmarkedCount - MAX_LISTED_NAMES;

  if (unmarkedCount === 0) {
    return (
      <ListRow
        title={t('closeout.checklist.attendance')}
        subtitle={t('closeout.checklist.attendanceCounts', { present, absent })}
        leading={COMPLETE_ICON}
      />
    );
  }
  return (
    <ListRow
      title={t('closeout.checklist.unmarked', { count: unmarkedCount })}
      subtitle={
        unlistedCount > 0
          ? t('closeout.checklist.namesAndMore', { names, count: unlistedCount })
          : names
      }
      leading={<IconTile icon={CircleAlert} tone="danger" />}
      trailing={
        <Button
          label={t('closeout.checklist.mark')}
          variant="secondary"
          isCompact
          onPress={() => navigate('Attendance', { examId: exam.id, filter: 'unknown' })}
        />
      }
    />
  );
}

function AnswerSheetRow({ exam, roster }: CloseoutChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const presentCount = countAttendance(roster).present;
  const submittedCount = exam.examDay?.submittedSheetCount ?? 0;
  const rowText = {
    title: t('closeout.checklist.answerSheets'),
    subtitle: t('closeout.checklist.sheetCounts', { submittedCount, presentCount }),
  };

  if (submittedCount >= presentCount) {
    return <ListRow {...rowText} leading={COMPLETE_ICON} />;
  }
  return (
    <ListRow
      {...rowText}
      leading={<IconTile icon={TriangleAlert} tone="warning" />}
      onPress={() => navigate('AnswerSheets', { examId: exam.id })}
    >
      <AppText variant="caption" tone="warning">
        {t('closeout.checklist.sheetsMissing')}
      </AppText>
    </ListRow>
  );
}

export default function CloseoutChecklist({ exam, roster }: CloseoutChecklistProps): ReactElement {
  return (
    <ListCard>
      <AttendanceRow exam={exam} roster={roster} />
      {exam.product.paperBased && countAttendance(roster).present > 0 && (
        <AnswerSheetRow exam={exam} roster={roster} />
      )}
    </ListCard>
  );
}
