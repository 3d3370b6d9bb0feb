import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isAccessError, isConnectionError } from '../../services/api/RequestError';
import type { QueryState } from '../../utils/queryState';
import ConnectivityBanner from '../ConnectivityBanner';
import QueryError from '../QueryError';
import ScreenScrollView from '../ScreenScrollView';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Shown at the trailing edge of the offline banner. */
  bannerAccessory?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a screen's loading, error and offline states, and cached data whenever there is any. */
export default function QueryBoundary<Data>({
  query,
  skeleton,
  bannerAccessory,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const { data, error } = query;
  const isOffline = !useIsOnline() || isConnectionError(error);

  if (data === undefined || isAccessError(error)) {
    return (
      <ScreenScrollView>
        {error ? <QueryError error={error} onRetry={query.refetch} /> : skeleton}
      </ScreenScrollView>
    );
  }
  return (
    <>
      {(isOffline || error) && (
        <ConnectivityBanner
          isOffline={isOffline}
          updatedAtMs={query.dataUpdatedAt}
          accessory={bannerAccessory}
        />
      )}
      {children(data)}
    </>
  );
}
