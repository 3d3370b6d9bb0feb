import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import type { CloseoutReport } from '../../hooks/queries/useCloseoutReports';
import { useIncidentNotes } from '../../hooks/queries/useIncidentNotes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueItems } from '../../hooks/useQueueItems';
import type { Schemas } from '../../services/api/types';
import { useCloseoutDraft } from '../../store/closeoutDraftStore';
import { isRefused } from '../../store/queueStore';
import IncidentNoteRow from '../incidents/IncidentNoteRow';
import CloseoutReportCard from './CloseoutReportCard';

interface CloseoutReportContentProps {
  exam: Schemas['Exam'];
  reports: CloseoutReport[];
  onOpenForm(): void;
}

/** Points to a report or draft that exists only on this phone. */
function UnsentReportNotice({
  exam,
  reports,
  onOpenForm,
}: CloseoutReportContentProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const draft = useCloseoutDraft(exam.id);
  const refusal = useQueueItems(exam.id, 'closeout').find(isRefused)?.refusal;

  if (reports.some(report => report.isPending)) {
    const message = t(
      isOnline ? 'closeout.report.pendingOnline' : 'closeout.report.pendingOffline',
    );
    return <Notice message={message} onPress={() => navigate('Sync')} />;
  }
  if (refusal) {
    const message = t('closeout.refusedNotice', { reason: refusal.message });
    return <Notice tone="danger" message={message} onPress={onOpenForm} />;
  }
  return draft ? (
    <Notice tone="warning" message={t('closeout.report.unsentDraft')} onPress={onOpenForm} />
  ) : null;
}

export default function CloseoutReportContent(props: CloseoutReportContentProps): ReactElement {
  const { exam, reports, onOpenForm } = props;
  const { t } = useTranslation();
  const { notes, isIncomplete } = useIncidentNotes(exam.id);
  const emptyStateName = useQueueItems(exam.id, 'closeout').some(isRefused) ? 'refused' : 'empty';

  return (
    <ScreenScrollView>
      <UnsentReportNotice {...props} />
      {reports.length === 0 && (
        <EmptyState
          icon={ClipboardCheck}
          title={t(`closeout.report.${emptyStateName}.title`)}
          message={t(`closeout.report.${emptyStateName}.message`)}
        >
          <Button
            label={t(`closeout.report.${emptyStateName}.action`)}
            isCompact
            onPress={onOpenForm}
          />
        </EmptyState>
      )}
      {reports.map((report, index) => (
        <CloseoutReportCard
          key={report.operationId}
          title={
            index === 0
              ? t('closeout.report.heading')
              : t('closeout.report.addendum', { number: index })
          }
          report={report}
          timeZone={exam.timezone}
        />
      ))}
      {notes.length > 0 && (
        <>
          <SectionHeader title={t('incidents.title')} />
          <ListCard>
            {notes.map(note => (
              <IncidentNoteRow key={note.operationId} note={note} timeZone={exam.timezone} />
            ))}
          </ListCard>
        </>
      )}
      {isIncomplete && <Notice message={t('incidents.incomplete')} />}
    </ScreenScrollView>
  );
}
