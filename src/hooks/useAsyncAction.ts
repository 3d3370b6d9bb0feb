import { useState } from 'react';
import type { ConfirmOptions } from '../components/ConfirmDialog';
import { useConfirmation } from '../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../components/Snackbar/SnackbarProvider';

interface ActionOptions {
  /** When set, `execute` runs only after the user has confirmed. */
  confirmation?: ConfirmOptions;
  execute(): Promise<unknown>;
  successMessage: string;
  /** Replaces the error snackbar. */
  onError?(error: unknown): void;
}

interface AsyncAction {
  isPending: boolean;
  runAction(options: ActionOptions): Promise<void>;
}

/** Runs a write and reports its outcome, also when the write unmounts the calling component. */
export function useAsyncAction(): AsyncAction {
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const [isPending, setIsPending] = useState(false);

  async function runAction({
    confirmation,
    execute,
    successMessage,
    onError = showError,
  }: ActionOptions): Promise<void> {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    setIsPending(true);
    try {
      await execute();
      showMessage(successMessage);
    } catch (error) {
      onError(error);
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
