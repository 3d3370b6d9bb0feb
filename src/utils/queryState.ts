/** The part of a TanStack Query result that a screen displays. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch(): unknown;
}

/** Returns one state that has data once both queries have. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    dataUpdatedAt: Math.min(first.dataUpdatedAt, second.dataUpdatedAt),
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
