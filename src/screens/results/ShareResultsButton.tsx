import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useCsvExport } from '../../hooks/queries/useCsvExport';
import type { Schemas } from '../../services/api/types';

interface ShareResultsButtonProps {
  exam: Schemas['Exam'];
}

export default function ShareResultsButton({ exam }: ShareResultsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const csvExport = useCsvExport(exam, 'results');

  return (
    <IconButton
      icon={Share}
      label={t('results.share')}
      isLoading={csvExport.isPending}
      onPress={() => csvExport.mutate(undefined, { onError: showError })}
    />
  );
}
