import { memoizeByInstance } from '../utils/memoize.js';
import type { Queryable } from './client.js';

/** Returns a getter for a prepared query, which `buildQuery` builds once per pool or connection. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Queryable) => Query,
): (db: Queryable) => Query {
  return memoizeByInstance(buildQuery);
}

/**
 * Like `definePreparedQuery`, for a query whose SQL depends on a few flags. The values of `variant`
 * become part of the statement name, so they must come from a small fixed set.
 */
export function definePreparedQueryVariants<Variant extends object, Query>(
  name: string,
  buildQuery: (db: Queryable, variant: Variant, statementName: string) => Query,
): (db: Queryable, variant: Variant) => Query {
  const getQueriesByName = definePreparedQuery(() => new Map<string, Query>());
  return (db, variant) => {
    const queriesByName = getQueriesByName(db);
    const statementName = [name, ...Object.values(variant)].join('_');
    const query = queriesByName.get(statementName) ?? buildQuery(db, variant, statementName);
    queriesByName.set(statementName, query);
    return query;
  };
}
