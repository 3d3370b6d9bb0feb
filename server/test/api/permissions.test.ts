import { expect, it } from 'vitest';
import { createScenario } from '../../dev/scenario/createScenario.js';
import { getSampleRequest } from '../../dev/scenario/getSampleRequest.js';
import { sendSampleRequest } from '../../dev/scenario/sampleRequest.js';
import { routes } from '../../src/routes.js';
import { createTestMember } from '../factories.js';
import { baseUrl, dependencies } from '../testServer.js';
import { prepareOperation } from './prepareOperation.js';

const CALLERS = ['manager', 'proctor', 'trainer', 'revoked', 'outsider', 'signedOut'];

/** The expected status for each of `CALLERS`. */
const STATUSES_BY_OPERATION = {
  // Public
  getHealth: [200, 200, 200, 200, 200, 200],
  signInWithPassword: [200, 200, 200, 200, 200, 200],
  sendSignInCode: [204, 204, 204, 204, 204, 204],
  signInWithCode: [200, 200, 200, 200, 200, 200],
  getInvitationPage: [200, 200, 200, 200, 200, 200],
  getRegistrationCodePage: [200, 200, 200, 200, 200, 200],
  getRegistrationPage: [200, 200, 200, 200, 200, 200],
  submitRegistrationForm: [200, 200, 200, 200, 200, 200],

  // Any user
  signOut: [204, 204, 204, 204, 204, 401],
  getCurrentUser: [200, 200, 200, 200, 200, 401],
  updateDisplayName: [200, 200, 200, 200, 200, 401],
  getPasswordStatus: [200, 200, 200, 200, 200, 401],
  changePassword: [204, 204, 204, 204, 204, 401],
  deleteUser: [204, 204, 204, 204, 204, 401],
  createCenter: [201, 201, 201, 201, 201, 401],
  listProducts: [200, 200, 200, 200, 200, 401],

  // The invited address, which is the outsider's
  getInvitationByToken: [403, 403, 403, 403, 200, 401],
  getInvitation: [404, 404, 404, 404, 200, 401],
  acceptInvitation: [404, 404, 404, 404, 200, 401],
  declineInvitation: [404, 404, 404, 404, 200, 401],

  // Every member
  listExams: [200, 200, 200, 404, 404, 401],
  countExams: [200, 200, 200, 404, 404, 401],
  getExam: [200, 200, 200, 404, 404, 401],
  listCandidates: [200, 200, 200, 404, 404, 401],
  exportCandidates: [200, 200, 200, 404, 404, 401],
  previewCandidateList: [200, 200, 200, 404, 404, 401],
  previewCandidateFile: [200, 200, 200, 404, 404, 401],
  inviteCandidates: [202, 202, 202, 404, 404, 401],
  sendReminders: [202, 202, 202, 404, 404, 401],
  retryFailedMail: [202, 202, 202, 404, 404, 401],

  // Managers and proctors
  updateCandidate: [200, 200, 403, 404, 404, 401],
  removeCandidate: [204, 204, 403, 404, 404, 401],
  registerCandidate: [201, 201, 403, 404, 404, 401],
  recordAttendance: [200, 200, 403, 404, 404, 401],
  addIncidentNote: [201, 201, 403, 404, 404, 401],
  listIncidentNotes: [200, 200, 403, 404, 404, 401],
  submitCloseout: [201, 201, 403, 404, 404, 401],
  getCloseout: [200, 200, 403, 404, 404, 401],
  listMaterials: [200, 200, 403, 404, 404, 401],
  downloadMaterial: [200, 200, 403, 404, 404, 401],
  generateDocument: [200, 200, 403, 404, 404, 401],
  listAnswerSheets: [200, 200, 403, 404, 404, 401],
  createAnswerSheet: [201, 201, 403, 404, 404, 401],
  addAnswerSheetPage: [201, 201, 403, 404, 404, 401],
  getAnswerSheetPageFile: [200, 200, 403, 404, 404, 401],
  getAnswerSheetPageThumbnail: [200, 200, 403, 404, 404, 401],
  deleteAnswerSheetPage: [204, 204, 403, 404, 404, 401],
  reorderAnswerSheetPages: [200, 200, 403, 404, 404, 401],
  submitAnswerSheet: [200, 200, 403, 404, 404, 401],

  // Managers, while the center's visibility switches are off
  listResults: [200, 403, 403, 404, 404, 401],
  exportResults: [200, 403, 403, 404, 404, 401],

  // Managers
  updateCenter: [200, 403, 403, 404, 404, 401],
  deleteCenter: [204, 403, 403, 404, 404, 401],
  listVenues: [200, 403, 403, 404, 404, 401],
  createVenue: [201, 403, 403, 404, 404, 401],
  updateVenue: [200, 403, 403, 404, 404, 401],
  deleteVenue: [204, 403, 403, 404, 404, 401],
  createRoom: [201, 403, 403, 404, 404, 401],
  updateRoom: [200, 403, 403, 404, 404, 401],
  deleteRoom: [204, 403, 403, 404, 404, 401],
  listStaff: [200, 403, 403, 404, 404, 401],
  changeRole: [200, 403, 403, 404, 404, 401],
  revokeMembership: [200, 403, 403, 404, 404, 401],
  inviteStaff: [201, 403, 403, 404, 404, 401],
  resendStaffInvitation: [200, 403, 403, 404, 404, 401],
  withdrawInvitation: [204, 403, 403, 404, 404, 401],
  getRoomAvailability: [200, 403, 403, 404, 404, 401],
  getProctorAvailability: [200, 403, 403, 404, 404, 401],
  bookExam: [201, 403, 403, 404, 404, 401],
  updateExam: [200, 403, 403, 404, 404, 401],
  cancelExam: [200, 403, 403, 404, 404, 401],
  listExamHistory: [200, 403, 403, 404, 404, 401],
  listVouchers: [200, 403, 403, 404, 404, 401],
  listExpiringVouchers: [200, 403, 403, 404, 404, 401],
  countVouchers: [200, 403, 403, 404, 404, 401],
  listVoucherOrders: [200, 403, 403, 404, 404, 401],
  createVoucherOrder: [201, 403, 403, 404, 404, 401],
  getVoucher: [200, 403, 403, 404, 404, 401],
  listEligibleCandidates: [200, 403, 403, 404, 404, 401],
  assignVoucher: [200, 403, 403, 404, 404, 401],
  unassignVoucher: [200, 403, 403, 404, 404, 401],
  getVoucherAvailability: [200, 403, 403, 404, 404, 401],
  assignExamVouchers: [200, 403, 403, 404, 404, 401],
};

it('has one row for each route', () => {
  const operationIds = routes.map(route => route.operationId);

  expect(Object.keys(STATUSES_BY_OPERATION).sort()).toEqual(operationIds.sort());
});

it.each(routes)('gives each caller the expected status from $operationId', async route => {
  const statuses = [];
  let scenario = await createScenario(dependencies, 2);

  for (const caller of CALLERS) {
    const request = getSampleRequest(scenario, route.operationId);
    const { status } = await sendSampleRequest(
      baseUrl,
      route,
      request,
      scenario.users[caller]?.token,
    );
    statuses.push(status);
    if (route.method !== 'get' && status < 300) {
      scenario = await createScenario(dependencies, 2);
    }
  }

  expect(statuses).toEqual(STATUSES_BY_OPERATION[route.operationId]);
});

it.each(routes.filter(route => /^\/(exams|candidates|answer-sheets|materials)\//.test(route.path)))(
  'gives a trainer of other exams 404 from $operationId',
  async route => {
    const { scenario, validRequest } = await prepareOperation(route);
    const trainer = await createTestMember({ id: scenario.centerId }, 'trainer');

    const response = await sendSampleRequest(baseUrl, route, validRequest, trainer.token);

    expect(response.status).toBe(404);
  },
);
