import type { ReactElement } from 'react';
import type { QueryState } from '../../utils/queryState';
import FormSkeleton from '../FormSkeleton';
import QueryError from '../QueryError';
import ScreenLayout from '../ScreenLayout';
import ScreenScrollView from '../ScreenScrollView';

interface FormBoundaryProps<Data> {
  title: string;
  query: Omit<QueryState<Data>, 'dataUpdatedAt'>;
  /** Returns a whole screen, usually a component that renders `FormLayout`. */
  children(data: Data): ReactElement;
}

/** Delays a form until its initial data has loaded. A later refetch never unmounts the form. */
export default function FormBoundary<Data>({
  title,
  query,
  children,
}: FormBoundaryProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScreenLayout title={title}>
      <ScreenScrollView>
        {query.error ? (
          <QueryError error={query.error} onRetry={query.refetch} />
        ) : (
          <FormSkeleton />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
