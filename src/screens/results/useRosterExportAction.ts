import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useCsvExport } from '../../hooks/queries/useCsvExport';
import type { Schemas } from '../../services/api/types';

/** Returns null for an exam without candidates. */
export function useRosterExportAction(exam: Schemas['Exam']): MenuAction | null {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const { mutate, isPending } = useCsvExport(exam, 'candidates');

  if (exam.candidateCount === 0) {
    return null;
  }
  return {
    label: t('results.rosterExport.action'),
    description: t(isPending ? 'results.rosterExport.pending' : 'results.rosterExport.description'),
    icon: Share,
    isDisabled: isPending,
    onPress: () => mutate(undefined, { onError: showError }),
  };
}
