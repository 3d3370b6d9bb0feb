import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import ConfirmDialog, { type ConfirmOptions } from '.';

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmationRequest {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation requires a ConfirmProvider');
});

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ options, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.options} onResult={resolveRequest} />}
    </ConfirmContext>
  );
}

/** Close any bottom sheet before the request: iOS presents one modal at a time. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmContext);
}
