import type { Scenario } from './createScenario.js';
import type { SampleRequests } from './sampleRequest.js';
import { createRandomEmail, SCENARIO_PASSWORD, SCENARIO_SIGN_IN_CODE } from './scenarioStaff.js';

export function createAccountRequests({ users }: Scenario): SampleRequests {
  const { email } = users.manager;
  return {
    getHealth: {},
    signInWithPassword: { body: { email, password: SCENARIO_PASSWORD } },
    sendSignInCode: { body: { email: createRandomEmail() } },
    signInWithCode: { body: { email, code: SCENARIO_SIGN_IN_CODE } },
    signOut: {},
    getCurrentUser: {},
    updateDisplayName: { body: { displayName: 'Samira Taylor' } },
    getPasswordStatus: {},
    changePassword: {
      body: { currentPassword: SCENARIO_PASSWORD, newPassword: `new-${SCENARIO_PASSWORD}` },
    },
    deleteUser: {},
  };
}

export function createCenterRequests({
  centerId,
  emptyCenterId,
  spareRoom,
}: Scenario): SampleRequests {
  const center = { params: { id: centerId } };
  const venue = { params: { id: spareRoom.venueId } };
  const room = { params: { id: spareRoom.id } };
  return {
    createCenter: { body: { name: 'Aegean School', country: 'GR', timezone: 'Europe/Athens' } },
    updateCenter: {
      ...center,
      body: { name: 'Westbrook Academy', allowPreliminaryProctor: false },
    },
    deleteCenter: { params: { id: emptyCenterId } },
    listVenues: center,
    createVenue: {
      ...center,
      body: { name: `Annex ${spareRoom.id}`, addressLine: '3 Wharf Lane' },
    },
    updateVenue: { ...venue, body: { addressLine: '3 Wharf Lane' } },
    deleteVenue: venue,
    createRoom: { ...venue, body: { name: 'Lab 1', capacity: 16 } },
    updateRoom: { ...room, body: { name: 'Lab 2', capacity: 16 } },
    deleteRoom: room,
  };
}

export function createStaffRequests(scenario: Scenario): SampleRequests {
  const center = { params: { id: scenario.centerId } };
  const membership = { params: { id: scenario.spareMembershipId } };
  const invitation = { params: { id: scenario.invitationId } };
  const invitationLink = { params: { token: scenario.invitationToken } };
  return {
    listStaff: center,
    changeRole: { ...membership, body: { role: 'proctor' } },
    revokeMembership: membership,
    inviteStaff: { ...center, body: { email: createRandomEmail(), role: 'proctor' } },
    resendStaffInvitation: invitation,
    withdrawInvitation: invitation,
    getInvitation: invitation,
    acceptInvitation: invitation,
    declineInvitation: invitation,
    getInvitationByToken: invitationLink,
    getInvitationPage: invitationLink,
  };
}

export function createVoucherRequests(scenario: Scenario): SampleRequests {
  const center = { params: { id: scenario.centerId } };
  const exam = { params: { id: scenario.upcomingExam.id } };
  const voucher = { params: { id: scenario.freeVoucherId } };
  return {
    listVouchers: { ...center, query: { state: 'not_scheduled' } },
    listExpiringVouchers: center,
    countVouchers: center,
    listVoucherOrders: center,
    createVoucherOrder: { ...center, body: { productId: scenario.productId, quantity: 200 } },
    getVoucher: voucher,
    listEligibleCandidates: voucher,
    assignVoucher: { ...voucher, body: { candidateId: scenario.upcomingExam.firstCandidate.id } },
    unassignVoucher: { params: { id: scenario.scheduledVoucherId } },
    getVoucherAvailability: exam,
    assignExamVouchers: { ...exam, body: {} },
  };
}
