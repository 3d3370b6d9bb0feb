import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/Snackbar/SnackbarProvider';

type ReportQueueWrite = (write: Promise<void>, successMessage?: string) => void;

/** Returns a stable function that tells the user when a change to the write queue is not stored. */
export function useQueueWrite(): ReportQueueWrite {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();

  return useCallback(
    (write, successMessage) => {
      write.then(
        () => successMessage && showMessage(successMessage),
        () => showError(t('sync.storageFailed')),
      );
    },
    [showError, showMessage, t],
  );
}
