import { expect } from '@playwright/test';
import { INBOX_URL } from './environment';

export async function listMail(address) {
  const messages = await (await fetch(`${INBOX_URL}/api/email`)).json();
  return messages.filter(message => message.to.some(recipient => recipient.address === address));
}

/** Returns the latest mail to `address` whose subject matches, with its `text` and `html`. */
export async function waitForMail(address, subjectPattern) {
  const findMessage = async () =>
    (await listMail(address)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMessage, `mail to ${address} matching ${subjectPattern}`).toBeDefined();
  return findMessage();
}
