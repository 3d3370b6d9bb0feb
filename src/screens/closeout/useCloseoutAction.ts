import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import { useExamAction } from '../../hooks/useExamAction';
import { useActionState } from '../../hooks/useActionState';
import { useQueueItems } from '../../hooks/useQueueItems';
import type { Schemas } from '../../services/api/types';
import { useCloseoutDraft } from '../../store/closeoutDraftStore';
import { isPending, isRefused } from '../../store/queueStore';

function useFormDescription(exam: Schemas['Exam']): string {
  const { t } = useTranslation();
  const draft = useCloseoutDraft(exam.id);
  const hasRefusedReport = useQueueItems(exam.id, 'closeout').some(isRefused);
  const pendingNoteCount = useQueueItems(exam.id, 'incidentNote').filter(isPending).length;
  const noteCount = (exam.examDay?.incidentNoteCount ?? 0) + pendingNoteCount;

  if (hasRefusedReport) {
    return t('closeout.action.refused');
  }
  if (noteCount > 0) {
    return t('closeout.action.noteCount', { count: noteCount });
  }
  return t(draft ? 'closeout.action.draftSaved' : 'closeout.action.notStarted');
}

/** Opens the submitted or queued report when there is one, and the form otherwise. */
export function useCloseoutAction(exam: Schemas['Exam']): MenuAction | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isClosedOut = !useActionState(exam, 'viewCloseout').isDisabled;
  const hasPendingReport = useQueueItems(exam.id, 'closeout').some(isPending);
  const baseAction = { label: t('closeout.title'), icon: ClipboardCheck };

  const formAction = useExamAction(exam, 'closeOut', {
    ...baseAction,
    description: useFormDescription(exam),
    onPress: () => navigate('Closeout', { examId: exam.id }),
  });
  const reportAction = {
    ...baseAction,
    description: t(hasPendingReport ? 'closeout.pending' : 'closeout.submitted'),
    onPress: () => navigate('CloseoutReport', { examId: exam.id }),
  };
  return isClosedOut || hasPendingReport ? reportAction : formAction;
}
