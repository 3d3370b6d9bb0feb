import { screen, waitFor } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { findById } from '../../../dev/fakeApi/errors';
import { createCloseoutReport } from '../../../dev/fakeApi/handlers/closeoutHandlers';
import { createTestApp } from '../../../test/testApp';
import { pressButton } from '../../../test/userActions';

const PARAMS = { examId: EXAM_IDS.completed };
const IRREGULARITIES = 'One question paper was replaced.';

it("opens from a closed exam's tile", async () => {
  await createTestApp('proctor').launch('ExamDetail', PARAMS);

  await pressButton('Closeout report');

  expect(await screen.findByText(IRREGULARITIES)).toBeOnTheScreen();
});

it("counts the incident notes on a started exam's tile", async () => {
  const app = createTestApp('proctor');
  findById(app.api.data.exams, EXAM_IDS.started).examDay.incidentNoteCount = 1;

  await app.launch('ExamDetail', { examId: EXAM_IDS.started });

  expect(await screen.findByText('1 incident noted')).toBeOnTheScreen();
});

it("shows the exam's incident notes", async () => {
  await createTestApp('proctor').launch('CloseoutReport', PARAMS);

  expect(await screen.findByText('Seat 3 reported a missing page.')).toBeOnTheScreen();
});

it("shows a colleague's later report as an addendum", async () => {
  const app = createTestApp('proctor');
  const exam = findById(app.api.data.exams, PARAMS.examId);
  app.api.data.closeoutReports.push(createCloseoutReport(exam, { submittedByName: 'Sam Taylor' }));

  await app.launch('CloseoutReport', PARAMS);

  expect(await screen.findByRole('heading', { name: 'Addendum 1' })).toBeOnTheScreen();
  expect(screen.getByText('Sam Taylor')).toBeOnTheScreen();
});

it('stays readable offline after a restart', async () => {
  const app = createTestApp('proctor');
  await app.launch('CloseoutReport', PARAMS);
  await screen.findByText(IRREGULARITIES);
  await app.setConnected(false);

  await app.restart('CloseoutReport', PARAMS);

  expect(await screen.findByText(IRREGULARITIES)).toBeOnTheScreen();
});

it('opens the print dialog with the report', async () => {
  const app = createTestApp('proctor');
  await app.launch('CloseoutReport', PARAMS);

  await pressButton('Print report');

  await waitFor(() =>
    expect(app.device.services.printer.printHtml).toHaveBeenCalledWith({
      html: expect.stringContaining('closeout-report'),
      jobName: 'Closeout report',
    }),
  );
});
