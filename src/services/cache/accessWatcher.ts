import { hashKey } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import type { Unsubscribe } from '../device/types';
import { queryClient } from './queryClient';
import { currentUserQuery } from './queryOptions';

const CURRENT_USER_HASH = hashKey(currentUserQuery.queryKey);

/** Serializes everything that decides what a member may see. The flags do not bind a manager. */
function getAccessKey({ role, center }: Schemas['Membership']): string {
  const flags = [
    center.allowPreliminaryProctor,
    center.allowPreliminaryTrainer,
    center.allowTrainerCandidateDetails,
  ];
  return JSON.stringify([center.id, role, role === 'manager' ? [] : flags]);
}

function listAccessKeys(): string[] {
  return queryClient.getQueryData(currentUserQuery.queryKey)?.memberships.map(getAccessKey) ?? [];
}

/** Clears cached data when a membership ends, or when its role or visibility flags change. */
export function watchAccessChanges(): Unsubscribe {
  let previousKeys = listAccessKeys();

  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || query.queryHash !== CURRENT_USER_HASH) {
      return;
    }
    const currentKeys = listAccessKeys();
    const hasAccessChanged = previousKeys.some(key => !currentKeys.includes(key));
    previousKeys = currentKeys;
    if (hasAccessChanged) {
      void queryClient.resetQueries({
        predicate: ({ queryHash }) => queryHash !== CURRENT_USER_HASH,
      });
    }
  });
}
