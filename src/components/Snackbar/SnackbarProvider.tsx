import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Snackbar, { type SnackbarProps } from '.';
import { getErrorMessage } from '../../services/api/RequestError';

const MESSAGE_DURATION_MS = 4000;
const ERROR_DURATION_MS = 7000;

interface SnackbarControls {
  showMessage(message: string): void;
  /** Accepts a message or any thrown value. */
  showError(error: unknown): void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarProps | null>(null);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      () => setSnackbar(null),
      snackbar.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  const controls = useMemo<SnackbarControls>(
    () => ({
      showMessage: message => setSnackbar({ message, isError: false }),
      showError: error =>
        setSnackbar({
          message: typeof error === 'string' ? error : getErrorMessage(error),
          isError: true,
        }),
    }),
    [],
  );

  return (
    <SnackbarContext value={controls}>
      {children}
      {snackbar && <Snackbar {...snackbar} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = useContext(SnackbarContext);
  if (!controls) {
    throw new Error('useSnackbar requires a SnackbarProvider');
  }
  return controls;
}
