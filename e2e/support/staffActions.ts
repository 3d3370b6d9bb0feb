import { createHash, randomBytes } from 'node:crypto';
import { insertRow } from './database';
import { DAY_MS, getTimeAfter } from './factories';
import { enterText, pressButton, pressTab, signIn } from './userActions';

/** Creates a proctor's invitation and returns the token of its link. */
export async function createTestInvitation(center, email, overrides = {}) {
  const token = randomBytes(16).toString('hex');
  await insertRow('invitations', {
    center_id: center.id,
    email,
    role: 'proctor',
    token_hash: createHash('sha256').update(token).digest('hex'),
    invited_by_name: 'Maria Lindqvist',
    expires_at: getTimeAfter(7 * DAY_MS),
    ...overrides,
  });
  return token;
}

/** The preview delivers this hash to the app as `invigil://invitations/<token>`. */
export function openInvitationLink(page, token) {
  return page.goto(`/#invitations/${token}`);
}

export async function openCenterTab(page, email) {
  await signIn(page, email);
  await pressTab(page, 'Center');
}

export async function openStaffList(page, email) {
  await openCenterTab(page, email);
  await pressTab(page, 'Staff');
}

/** Starts on the Welcome screen, and adds a center with one venue and a 20-seat room. */
export async function createFirstCenter(page) {
  await pressButton(page, 'Create a center');
  await enterText(page, 'Center name', 'Harbour Skills Academy');
  await pressButton(page, 'Create center');
  await pressButton(page, 'Add a venue and room');
  await enterText(page, 'Venue name', 'Dockside');
  await enterText(page, 'Address', '1 Quay Street, Bristol');
  await pressButton(page, 'Add venue');
  await enterText(page, 'Room name', 'Studio');
  await enterText(page, 'Capacity', '20');
  await pressButton(page, 'Add room');
}
