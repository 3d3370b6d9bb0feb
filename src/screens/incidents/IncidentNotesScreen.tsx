import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListCardItem from '../../components/ListCardItem';
import ListSkeleton from '../../components/ListSkeleton';
import Notice from '../../components/Notice';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenList from '../../components/ScreenList';
import SectionHeader from '../../components/SectionHeader';
import { useExam } from '../../hooks/queries/useExams';
import { useIncidentNotes } from '../../hooks/queries/useIncidentNotes';
import { useTimeZoneLabel } from '../../hooks/useTimeZoneLabel';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import PendingSyncBadge from '../sync/PendingSyncBadge';
import IncidentNoteForm from './IncidentNoteForm';
import IncidentNoteRow from './IncidentNoteRow';

const NOTES_SKELETON = <ListSkeleton itemCount={2} />;

function IncidentNoteList({ exam }: { exam: Schemas['Exam'] }): ReactElement {
  const { t } = useTranslation();
  const { notes, isLoading, isIncomplete } = useIncidentNotes(exam.id);
  const timeZoneLabel = useTimeZoneLabel(exam.timezone);
  const emptyState = isIncomplete ? null : (
    <EmptyState
      icon={NotebookPen}
      title={t('incidents.emptyTitle')}
      message={t('incidents.emptyMessage')}
    />
  );

  return (
    <ScreenList
      data={[...notes].reverse()}
      keyExtractor={note => note.operationId}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={notes.length}>
          <IncidentNoteRow note={item} timeZone={exam.timezone} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <>
          {isIncomplete && <Notice message={t('incidents.incomplete')} />}
          {notes.length > 0 && (
            <SectionHeader
              title={t('incidents.noteCount', { count: notes.length })}
              detail={joinWithDots(t('incidents.newestFirst'), timeZoneLabel)}
            />
          )}
        </>
      }
      ListEmptyComponent={isLoading ? NOTES_SKELETON : emptyState}
    />
  );
}

export default function IncidentNotesScreen({ route }: ScreenProps<'IncidentNotes'>): ReactElement {
  const { t } = useTranslation();
  const examQuery = useExam(route.params.examId);

  return (
    <ScreenLayout
      title={t('incidents.title')}
      subtitle={examQuery.data?.product.title}
      footer={examQuery.data && <IncidentNoteForm exam={examQuery.data} />}
    >
      <QueryBoundary
        query={examQuery}
        skeleton={NOTES_SKELETON}
        bannerAccessory={<PendingSyncBadge />}
      >
        {exam => <IncidentNoteList exam={exam} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
