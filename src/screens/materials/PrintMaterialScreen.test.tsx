import { screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { FAKE_TOKEN } from '../../../dev/fakeApi/handlers/authHandlers';
import { createTestApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';
import { createTimeoutError } from '../../services/api/RequestError';

async function openPrintMaterial(dataOverrides = {}) {
  const app = createTestApp('proctor');
  Object.assign(app.api.data, dataOverrides);
  await app.launch('PrintMaterial', { examId: EXAM_IDS.approved });
  await screen.findByText('Made for this exam');
  return { app, printer: app.device.services.printer };
}

async function startUnfinishedDownload(progress) {
  const { printer } = await openPrintMaterial();
  printer.printPdf.mockImplementation(({ onProgress }) => new Promise(() => onProgress(progress)));
  await pressButton('Proctor instructions');
  return screen.findByRole('progressbar', { name: 'Downloading…' });
}

it('prints a PDF through an authenticated download', async () => {
  const { printer } = await openPrintMaterial();

  await pressButton('Proctor instructions');

  expect(printer.printPdf.mock.lastCall[0].file).toEqual({
    url: expect.stringMatching(/^https:.*\/materials\/.*\/file$/),
    headers: { Authorization: `Bearer ${FAKE_TOKEN}` },
  });
});

it.each([
  ['Attendance register', 'attendance-register'],
  ['Desk cards', 'desk-cards'],
  ['Door notice', 'door-notice'],
])('prints the generated document "%s"', async (jobName, kind) => {
  const { printer } = await openPrintMaterial();

  await pressButton(jobName);

  await waitFor(() =>
    expect(printer.printHtml).toHaveBeenCalledWith({
      jobName,
      html: expect.stringContaining(kind),
    }),
  );
});

it('shows the progress of a download', async () => {
  const progressBar = await startUnfinishedDownload(0.4);

  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
});

it('disables the other documents during a download', async () => {
  await startUnfinishedDownload(0.4);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Door notice' })).toBeDisabled());
});

it('disables a locked paper and says when it is available', async () => {
  await openPrintMaterial();

  const row = screen.getByRole('button', { name: 'Question paper' });

  expect(row).toBeDisabled();
  expect(row).toHaveTextContent(/Available .*\d\d:\d\d/);
});

it.each([
  ['download', createTimeoutError(), 'The server took too long to answer. Try again.'],
  [
    'print dialog',
    new Error('Print service unavailable'),
    "Couldn't open the print dialog. Try again.",
  ],
])('shows a failure of the %s in the row', async (_, error, expectedMessage) => {
  const { printer } = await openPrintMaterial();
  printer.printPdf.mockRejectedValue(error);

  await pressButton('Proctor instructions');

  expect(await screen.findByRole('button', { name: expectedMessage })).toBeEnabled();
});

it('says when the awarding body has attached nothing', async () => {
  await openPrintMaterial({ materials: [] });

  expect(screen.getByText('No papers yet')).toBeOnTheScreen();
});

it('disables desk cards for an exam without candidates', async () => {
  await openPrintMaterial({ candidates: [] });

  expect(screen.getByRole('button', { name: 'Desk cards' })).toBeDisabled();
});

it('disables printing offline and says why', async () => {
  const { app } = await openPrintMaterial();

  await app.setConnected(false);

  expect(screen.getByText(/Printing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Door notice' })).toBeDisabled();
});
