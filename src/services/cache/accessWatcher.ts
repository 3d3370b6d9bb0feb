import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import type { Unsubscribe } from '../device/types';
import { queryClient } from './queryClient';
import { currentUserQuery, examQueries } from './queryOptions';

const CURRENT_USER_HASH = hashKey(currentUserQuery.queryKey);

/** What decides which of a center's data a member may see. A flag binds only the role it names. */
interface CenterAccess {
  centerId: string;
  role: Schemas['Membership']['role'];
  canSeeCandidateDetails: boolean;
  canSeeResults: boolean;
}

function listCenterAccess(): CenterAccess[] {
  const memberships = queryClient.getQueryData(currentUserQuery.queryKey)?.memberships ?? [];
  return memberships.map(({ role, center }) => ({
    centerId: center.id,
    role,
    canSeeCandidateDetails: role !== 'trainer' || center.allowTrainerCandidateDetails,
    canSeeResults: {
      manager: true,
      proctor: center.allowPreliminaryProctor,
      trainer: center.allowPreliminaryTrainer,
    }[role],
  }));
}

/** The second part of a query key is usually the id of a center or an exam. */
function belongsToCenters([, resourceId]: QueryKey, centerIds: string[]): boolean {
  const id = String(resourceId);
  const exam = queryClient.getQueryData(examQueries.createDetail(id).queryKey);
  return centerIds.includes(exam?.centerId ?? id);
}

function clearChangedData(previousAccess: CenterAccess[], currentAccess: CenterAccess[]): void {
  function listUnchangedCenterIds(fields: (keyof CenterAccess)[]): string[] {
    return previousAccess
      .filter(previous => {
        const current = currentAccess.find(({ centerId }) => centerId === previous.centerId);
        return fields.every(field => current?.[field] === previous[field]);
      })
      .map(({ centerId }) => centerId);
  }

  const retainedCenterIds = listUnchangedCenterIds(['role', 'canSeeCandidateDetails']);
  if (retainedCenterIds.length < previousAccess.length) {
    void queryClient.resetQueries({
      predicate: ({ queryHash, queryKey }) =>
        queryHash !== CURRENT_USER_HASH && !belongsToCenters(queryKey, retainedCenterIds),
    });
  }
  if (listUnchangedCenterIds(['canSeeResults']).length < previousAccess.length) {
    void queryClient.resetQueries({ queryKey: ['results'] });
    void queryClient.invalidateQueries({ queryKey: ['exam'] });
  }
}

/**
 * Clears cached data when a membership ends, or when its role or visibility flags change. Other
 * data stays, because the connection can drop before it is fetched again.
 */
export function watchAccessChanges(): Unsubscribe {
  let currentAccess = listCenterAccess();

  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && query.queryHash === CURRENT_USER_HASH) {
      const previousAccess = currentAccess;
      currentAccess = listCenterAccess();
      clearChangedData(previousAccess, currentAccess);
    }
  });
}
