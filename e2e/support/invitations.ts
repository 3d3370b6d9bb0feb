import { insertRow } from './database';
import { createTestCandidate } from './factories';
import { pressButton } from './userActions';

export const LIST_LABEL = 'Names and email addresses';

export async function chooseListFile(page, text, encoding = 'utf8') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV or Excel file');
  const buffer = Buffer.from(text, encoding);
  await (await fileChooser).setFiles({ name: 'March group.csv', mimeType: 'text/csv', buffer });
}

/** Creates a candidate whose invitation, by default, failed because SMTP was down. */
export async function createUnsentInvitation(exam, name, messageOverrides = {}) {
  const candidate = await createTestCandidate(exam, name, { invited_at: null });
  await insertRow('outbox_messages', {
    kind: 'invitation',
    candidate_id: candidate.id,
    status: 'failed',
    failure_reason: 'server_unavailable',
    ...messageOverrides,
  });
  return candidate;
}
