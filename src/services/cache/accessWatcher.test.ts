import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { CENTER } from '../../../dev/fakeApi/fixtures';
import { createTestQueue, getDisplayedRoster } from '../../../test/testQueue';
import { listOfflineExams } from '../sync/offlineExams';
import { queryClient } from './queryClient';
import { currentUserQuery } from './queryOptions';

const RESULTS_KEY = ['results', EXAM_IDS.started];

let phone;

function createMembership(role, centerOverrides = {}) {
  const center = {
    ...CENTER,
    allowPreliminaryProctor: true,
    allowPreliminaryTrainer: true,
    allowTrainerCandidateDetails: true,
    ...centerOverrides,
  };
  return { centerId: center.id, role, center };
}

/** Fills the cache, then goes offline, so that nothing is fetched again. */
async function cacheExams(...memberships) {
  phone = createTestQueue();
  phone.api.data.currentUser.memberships = memberships;
  await phone.start();
  queryClient.setQueryData(RESULTS_KEY, []);
  phone.device.setConnected(false);
}

function receiveMemberships(...memberships) {
  queryClient.setQueryData(currentUserQuery.queryKey, user => ({ ...user, memberships }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => phone.stop());

it.each(['allowPreliminaryProctor', 'allowPreliminaryTrainer', 'allowTrainerCandidateDetails'])(
  "keeps a proctor's offline exams when %s changes",
  async flag => {
    await cacheExams(createMembership('proctor'));

    receiveMemberships(createMembership('proctor', { [flag]: false }));

    expect(listOfflineExams(Date.now())).toHaveLength(1);
  },
);

it.each([
  ['proctor', 'allowPreliminaryProctor'],
  ['trainer', 'allowPreliminaryTrainer'],
])("clears a %s's results when %s is turned off", async (role, flag) => {
  await cacheExams(createMembership(role));

  receiveMemberships(createMembership(role, { [flag]: false }));

  expect(queryClient.getQueryData(RESULTS_KEY)).toBeUndefined();
});

it.each([
  ['the role changes', [createMembership('trainer')]],
  ['the membership ends', []],
])("clears a center's rosters when %s", async (_, nextMemberships) => {
  const otherMembership = createMembership('proctor', { id: 'other-center' });
  await cacheExams(createMembership('proctor'), otherMembership);

  receiveMemberships(...nextMemberships, otherMembership);

  expect(getDisplayedRoster()).toEqual([]);
});

it("keeps a center's offline exams when another membership ends", async () => {
  await cacheExams(
    createMembership('proctor'),
    createMembership('trainer', { id: 'other-center' }),
  );

  receiveMemberships(createMembership('proctor'));

  expect(listOfflineExams(Date.now())).toHaveLength(1);
});
