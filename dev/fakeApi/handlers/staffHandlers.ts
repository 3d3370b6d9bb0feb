import type { Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import { DAY_MS } from '../../../src/utils/time';
import type { CoreData } from '../coreData';
import { findById } from '../errors';
import { CENTER, getTimestampAfter, USERS } from '../fixtures';
import type { Handlers } from '../types';

export interface StaffData {
  staffMembers: Schemas['StaffMember'][];
  /** An invitation's id is also the token of its link. */
  staffInvitations: Schemas['ReceivedInvitation'][];
}

const SECOND_PROCTOR = {
  id: 'user-samuel',
  email: 'samuel@northgate.example',
  displayName: 'Samuel Boateng',
};

/** By default, a proctor's invitation that has just been sent. */
export function createInvitation(
  overrides: Partial<Schemas['ReceivedInvitation']> = {},
): Schemas['ReceivedInvitation'] {
  return {
    id: createId(),
    centerId: CENTER.id,
    centerName: CENTER.name,
    timezone: CENTER.timezone,
    email: 'nadia@northgate.example',
    role: 'proctor',
    status: 'sent',
    invitedByName: USERS.manager.displayName,
    expiresAt: getTimestampAfter(7 * DAY_MS),
    ...overrides,
  };
}

export function createStaffData({ exams }: CoreData): StaffData {
  const openExams = exams.filter(exam => exam.status !== 'completed');

  function createMember(
    role: Schemas['StaffRole'],
    user = USERS[role],
    id = `membership-${role}`,
  ): Schemas['StaffMember'] {
    const openExamCount = openExams.filter(exam => exam.proctorId === user.id).length;
    return {
      ...user,
      id,
      userId: user.id,
      centerId: CENTER.id,
      role,
      status: 'active',
      openExamCount,
    };
  }

  return {
    staffMembers: [
      createMember('manager'),
      createMember('proctor'),
      createMember('proctor', SECOND_PROCTOR, 'membership-second-proctor'),
      createMember('trainer'),
    ],
    staffInvitations: [
      createInvitation(),
      createInvitation({
        email: 'oliver@northgate.example',
        role: 'trainer',
        status: 'expired',
        expiresAt: getTimestampAfter(-2 * DAY_MS),
      }),
    ],
  };
}

/** Makes the current user a member of `center`. */
export function addMembership(
  { currentUser, staffMembers }: CoreData & StaffData,
  center: Schemas['TestCenter'],
  role: Schemas['StaffRole'],
): void {
  const { id: userId, email, displayName } = currentUser;
  const membership = { id: createId(), centerId: center.id, role };
  currentUser.memberships.push({ ...membership, center });
  staffMembers.push({
    ...membership,
    userId,
    email,
    displayName,
    status: 'active',
    openExamCount: 0,
  });
}

function closeInvitation(
  { currentUser, staffInvitations }: CoreData & StaffData,
  invitationId: string,
  status: 'accepted' | 'declined',
): Schemas['ReceivedInvitation'] {
  currentUser.invitations = currentUser.invitations.filter(({ id }) => id !== invitationId);
  return Object.assign(findById(staffInvitations, invitationId), { status });
}

export const staffHandlers: Handlers = {
  'GET /centers/{id}/staff': ({ path }, data) => ({
    items: data.staffMembers.filter(member => member.centerId === path.id),
    invitations: data.staffInvitations.filter(
      ({ centerId, status }) => centerId === path.id && ['sent', 'expired'].includes(status),
    ),
  }),
  'PATCH /memberships/{id}': ({ path, body }, { currentUser, staffMembers }) => {
    currentUser.memberships = currentUser.memberships.map(membership =>
      membership.id === path.id ? { ...membership, ...body } : membership,
    );
    return Object.assign(findById(staffMembers, path.id), body);
  },
  'POST /memberships/{id}/revoke': ({ path }, { currentUser, staffMembers }) => {
    const member = findById(staffMembers, path.id);
    member.status = 'revoked';
    currentUser.memberships = currentUser.memberships.filter(({ id }) => id !== path.id);
    return member;
  },
  'POST /centers/{id}/invitations': ({ path, body }, data) => {
    const invitation = createInvitation({ ...body, centerId: path.id });
    data.staffInvitations.push(invitation);
    return invitation;
  },
  'POST /invitations/{id}/resend': ({ path }, data) => {
    const { status, expiresAt } = createInvitation();
    return Object.assign(findById(data.staffInvitations, path.id), { status, expiresAt });
  },
  'DELETE /invitations/{id}': ({ path }, data) => {
    data.staffInvitations = data.staffInvitations.filter(({ id }) => id !== path.id);
  },
  'GET /invitations/{id}': ({ path }, data) => findById(data.staffInvitations, path.id),
  'GET /invitation-tokens/{token}': ({ path }, data) => findById(data.staffInvitations, path.token),
  'POST /invitations/{id}/accept': ({ path }, data) => {
    const invitation = closeInvitation(data, path.id, 'accepted');
    const { centerId, centerName, timezone, role } = invitation;
    addMembership(data, { ...CENTER, id: centerId, name: centerName, timezone }, role);
    return invitation;
  },
  'POST /invitations/{id}/decline': ({ path }, data) => closeInvitation(data, path.id, 'declined'),
};
