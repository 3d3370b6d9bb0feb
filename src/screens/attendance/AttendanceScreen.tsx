import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import IconButton from '../../components/IconButton';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import Skeleton from '../../components/Skeleton';
import { useExam } from '../../hooks/queries/useExams';
import { useRoster } from '../../hooks/queries/useRoster';
import type { ScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/RequestError';
import { sizes } from '../../theme';
import { combineQueries } from '../../utils/queryState';
import PendingSyncBadge from '../sync/PendingSyncBadge';
import AttendanceFooter from './AttendanceFooter';
import AttendanceList from './AttendanceList';

const POLLING_INTERVAL_MS = 2500;

function AttendanceSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={96} radius="card" />
      <Skeleton height={sizes.touchTarget} />
      <ListSkeleton itemCount={6} />
    </>
  );
}

export default function AttendanceScreen({
  navigation,
  route,
}: ScreenProps<'Attendance'>): ReactElement {
  const { t } = useTranslation();
  const { examId, filter } = route.params;
  const query = combineQueries(useExam(examId), useRoster(examId, POLLING_INTERVAL_MS));
  const [exam, roster] = query.data && !isAccessError(query.error) ? query.data : [];
  // Above the keyboard, the footer would cover the matches of a search.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  return (
    <ScreenLayout
      title={t('attendance.title')}
      subtitle={exam?.product.title}
      action={
        exam?.actionWindows.noteIncidents && (
          <IconButton
            icon={NotebookPen}
            label={t('attendance.incidentNotes')}
            onPress={() => navigation.navigate('IncidentNotes', { examId })}
          />
        )
      }
      footer={
        exam && roster && !isKeyboardVisible && <AttendanceFooter exam={exam} roster={roster} />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<AttendanceSkeleton />}
        bannerAccessory={<PendingSyncBadge />}
      >
        {([loadedExam, loadedRoster]) => (
          <AttendanceList exam={loadedExam} roster={loadedRoster} initialFilter={filter} />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
