import { captureScreen } from '../support/captureScreen';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  DAY_MS,
  getTimeAfter,
} from '../support/factories';
import { chooseListFile, createUnsentInvitation, LIST_LABEL } from '../support/invitations';
import { test } from '../support/test';
import { enterText, getButton, pressButton, pressTab, signIn } from '../support/userActions';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo';
const LIST_TEXT = `Name; Email
Sofia Rossi; sofia@example.com
Omar Haddad; omar@example.com
Jonas Weber; jonas@example.com
Elif Kaya; elif.example.com`;

async function openExam(page, arrangeRoster) {
  const fixture = await createTestCenter();
  await arrangeRoster(await createTestExam(fixture));
  await signIn(page, fixture.manager.email);
  await pressButton(page, 'IT Service Essentials');
}

async function openInviteScreen(page) {
  await openExam(page, exam =>
    createTestCandidate(exam, 'Jonas Weber', { email: 'jonas@example.com' }),
  );
  await pressButton(page, 'Invite candidates');
}

test('invite a pasted list', async ({ page }) => {
  await openInviteScreen(page);
  await captureScreen(page, 'invite-empty');
  await enterText(page, LIST_LABEL, LIST_TEXT);
  await getButton(page, 'Send 2 invitations').waitFor();
  await captureScreen(page, 'invite-list');
  await pressButton(page, 'Send 2 invitations');
  await captureScreen(page, 'invite-skip-lines');
});

test('invite one person', async ({ page }) => {
  await openInviteScreen(page);
  await pressTab(page, 'One person');
  await enterText(page, 'Full name', 'Jonas Weber');
  await enterText(page, 'Email', 'jonas@example.com');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'invite-person');
});

test('invite from a file', async ({ page }) => {
  await openInviteScreen(page);
  const text = `${LONG_NAME};maria@example.com\nAna Ruiz;maria@example.com`;
  await chooseListFile(page, text, 'latin1');
  await getButton(page, 'Nobody to invite yet').waitFor();
  await captureScreen(page, 'invite-file-unreadable');
  await chooseListFile(page, text);
  await getButton(page, 'Send 1 invitation').waitFor();
  await captureScreen(page, 'invite-file');
});

test('mail delivery', async ({ page }) => {
  await openExam(page, async exam => {
    await createUnsentInvitation(exam, LONG_NAME, { failure_reason: 'recipient_rejected' });
    await createUnsentInvitation(exam, 'Wei Zhang');
    await createUnsentInvitation(exam, 'Sofia Rossi', {
      status: 'pending',
      locked_until: getTimeAfter(DAY_MS),
    });
  });
  await getButton(page, 'Sofia Rossi').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invite-delivery');
  await pressButton(page, /Wei Zhang.*Not sent/);
  await captureScreen(page, 'invite-candidate-failed');
});

test('reminders', async ({ page }) => {
  await openExam(page, async exam => {
    await createTestCandidate(exam, 'Jonas Weber');
    await createUnsentInvitation(exam, 'Lucía Fernández', { failure_reason: 'recipient_rejected' });
  });
  await pressButton(page, 'Send reminder');
  await getButton(page, 'Next allowed').waitFor();
  await captureScreen(page, 'invite-reminded');
  await pressButton(page, 'Jonas Weber');
  await captureScreen(page, 'invite-candidate-reminded');
});
