import { captureScreen } from '../support/captureScreen';
import { insertRow, runQuery } from '../support/database';
import { API_URL } from '../support/environment';
import { createTestCenter, createTestExam, createUniqueEmail } from '../support/factories';
import { waitForMail } from '../support/inbox';
import { test } from '../support/test';
import { TEST_PASSWORD } from '../support/userActions';

async function captureMail(page, name, address, subjectPattern) {
  await page.setContent((await waitForMail(address, subjectPattern)).html);
  await captureScreen(page, `mail-${name}`, { fullPage: true });
}

/** Returns a function that sends a POST request as `user`. */
async function createPostClient(request, { email }) {
  const response = await request.post(`${API_URL}/auth/login`, {
    data: { email, password: TEST_PASSWORD },
  });
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };
  return (path, data = {}) => request.post(API_URL + path, { headers, data });
}

test('mail to staff', async ({ page, request }) => {
  const { center, product, manager } = await createTestCenter();
  const postRequest = await createPostClient(request, manager);
  const email = createUniqueEmail('nadia');

  await postRequest('/auth/code', { email: manager.email });
  await captureMail(page, 'sign-in-code', manager.email, /sign-in code/);
  await postRequest(`/centers/${center.id}/invitations`, { email, role: 'proctor' });
  await captureMail(page, 'staff-invitation', email, /Westbrook/);
  await insertRow('voucher_orders', {
    center_id: center.id,
    product_id: product.id,
    quantity: 20,
    status: 'fulfilled',
  });
  await captureMail(page, 'order', manager.email, /^Vouchers/);
});

test('mail about an exam', async ({ page, request }) => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'pending_approval' });
  const postRequest = await createPostClient(request, fixture.manager);
  const email = createUniqueEmail('ana');

  await postRequest(`/exams/${exam.id}/candidates`, { candidates: [{ name: 'Ana Ruiz', email }] });
  await captureMail(page, 'invitation', email, /^Invitation/);
  await postRequest(`/exams/${exam.id}/reminders`);
  await captureMail(page, 'reminder', email, /^Reminder/);
  await runQuery("update exams set status = 'rejected' where id = $1", [exam.id]);
  await captureMail(page, 'rejection', fixture.manager.email, /^Rejected/);
  await captureMail(page, 'cancellation', email, /^Cancelled/);
});
