import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';
import { pressButton, pressTab, signIn } from '../support/userActions';

const CASES = [
  { name: 'approved', email: 'maria', filter: 'Upcoming', exam: /IT Service.*Approved/ },
  { name: 'started', email: 'priya', filter: 'Upcoming', exam: /In progress/ },
  { name: 'pending', email: 'maria', filter: 'Upcoming', exam: /Data Protection.*Pending/ },
  { name: 'rejected', email: 'maria', filter: 'Upcoming', exam: /Rejected/ },
  { name: 'not-approved', email: 'maria', filter: 'Past', exam: /Not approved in time/ },
  { name: 'completed', email: 'maria', filter: 'Past', exam: /Business English.*Completed/ },
  { name: 'trainer', email: 'tom', filter: 'Upcoming', exam: /IT Service.*Approved/ },
];

for (const { name, email, filter, exam } of CASES) {
  test(`exam detail: ${name}`, async ({ page }) => {
    await signIn(page, `${email}@northgate.example`);
    await pressTab(page, filter);
    await pressButton(page, exam);
    await page.getByRole('tab', { name: /^Registered \d/ }).waitFor();
    await captureScreen(page, `exam-${name}`);
  });
}

test('exam menu', async ({ page }) => {
  await signIn(page, 'maria@northgate.example');
  await pressButton(page, /IT Service.*Approved/);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'exam-menu');
});
