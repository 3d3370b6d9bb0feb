import {
  createAccountRequests,
  createCenterRequests,
  createStaffRequests,
  createVoucherRequests,
} from './centerRequests.js';
import type { Scenario } from './createScenario.js';
import {
  createAnswerSheetRequests,
  createBookingRequests,
  createCandidateRequests,
  createExamDayRequests,
} from './examRequests.js';
import type { SampleRequest } from './sampleRequest.js';

const INVITEE_OPERATIONS = [
  'getInvitation',
  'getInvitationByToken',
  'acceptInvitation',
  'declineInvitation',
];

/** Returns a request that succeeds in an unchanged `scenario`, for a user who is allowed to send it. */
export function getSampleRequest(scenario: Scenario, operationId: string): SampleRequest {
  const request = {
    ...createAccountRequests(scenario),
    ...createCenterRequests(scenario),
    ...createStaffRequests(scenario),
    ...createVoucherRequests(scenario),
    ...createBookingRequests(scenario),
    ...createCandidateRequests(scenario),
    ...createExamDayRequests(scenario),
    ...createAnswerSheetRequests(scenario),
  }[operationId];
  if (!request) {
    throw new Error(`dev/scenario has no sample request for the operation ${operationId}`);
  }
  return request;
}

/** Returns the token of a user who is allowed to send the operation's sample request. */
export function getSampleToken({ users }: Scenario, operationId: string): string {
  return INVITEE_OPERATIONS.includes(operationId) ? users.outsider.token : users.manager.token;
}
