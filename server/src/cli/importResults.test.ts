import { expect, it } from 'vitest';
import { runBackOffice, writeTemporaryFile } from '../../test/backOffice.js';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  findRow,
} from '../../test/factories.js';
import { exams } from '../db/schema/index.js';

const COMPLETE_CSV = 'email,score\nana@example.com,72\nbo@example.com,59\n';

async function createMarkedExam(status = 'closed_out') {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status });
  await createTestCandidate(exam, {
    name: 'Ana Ruiz',
    email: 'ana@example.com',
    attendance: 'present',
  });
  await createTestCandidate(exam, {
    name: 'Bo Li',
    email: 'bo@example.com',
    attendance: 'present',
  });
  await createTestCandidate(exam, {
    name: 'Cy Dale',
    email: 'cy@example.com',
    attendance: 'absent',
  });
  return {
    exam,
    importCsv: async (csv, kind = 'official') =>
      runBackOffice(
        'import-results',
        exam.id,
        await writeTemporaryFile(csv),
        `--kind=${kind}`,
        '--pass-mark=60',
      ),
    listResults: async () => (await fixture.manager.get(`/exams/${exam.id}/results`)).body.items,
  };
}

it.each([
  ['a clean file', COMPLETE_CSV],
  [
    'a byte order mark, semicolons and CRLF',
    '\uFEFFE-mail;Score\r\nANA@example.com;72,0\r\nbo@example.com;59\r\n',
  ],
  [
    'a title and empty rows',
    'March results\n\nemail,score\n\nana@example.com, 72\n,\nbo@example.com,59',
  ],
  ['an absent candidate without a score', `${COMPLETE_CSV}cy@example.com,\n`],
])('imports %s', async (_description, csv) => {
  const { importCsv, listResults } = await createMarkedExam();

  await importCsv(csv);

  expect(await listResults()).toMatchObject([
    { score: 72, passed: true },
    { score: 59, passed: false },
  ]);
});

it.each([
  ['official', COMPLETE_CSV, 'completed'],
  ['official', 'email,score\nana@example.com,72', 'closed_out'],
  ['preliminary', COMPLETE_CSV, 'closed_out'],
])('after the %s results %j, leaves the exam %s', async (kind, csv, expectedStatus) => {
  const { exam, importCsv } = await createMarkedExam();

  await importCsv(csv, kind);

  expect((await findRow(exams, exam.id)).status).toBe(expectedStatus);
});

it('replaces a score on a second import', async () => {
  const { importCsv, listResults } = await createMarkedExam();
  await importCsv(COMPLETE_CSV);

  await importCsv('email,score\nbo@example.com,61');

  expect(await listResults()).toMatchObject([{ score: 72 }, { score: 61, passed: true }]);
});

it.each([
  ['zoe@example.com,80', 'Row 4: zoe@example.com is not a candidate'],
  ['cy@example.com,80', 'Row 4: cy@example.com has a score but is not marked present'],
  ['ana@example.com,80', 'Row 4: ana@example.com is also in row 2'],
  ['cy@example.com,71.5', 'Row 4: score "71.5" must be a whole number'],
  ['cy@example.com,71,5', 'Row 4 has 3 cells'],
])('imports nothing from a file with the row %s', async (row, expectedMessage) => {
  const { importCsv, listResults } = await createMarkedExam();

  await expect(importCsv(COMPLETE_CSV + row)).rejects.toThrow(expectedMessage);

  expect(await listResults()).toEqual([]);
});

it('refuses official results before the closeout', async () => {
  const { importCsv } = await createMarkedExam('started');

  await expect(importCsv(COMPLETE_CSV)).rejects.toThrow('has the status started');
});

it('refuses a file without scores when a candidate was present', async () => {
  const { importCsv } = await createMarkedExam();

  await expect(importCsv('email,score')).rejects.toThrow('no row with a score');
});

it('completes an exam that nobody attended from a file without scores', async () => {
  const exam = await createTestExam(await createTestCenter(), { status: 'closed_out' });
  await createTestCandidate(exam, { attendance: 'absent' });
  const filePath = await writeTemporaryFile('email,score');

  await runBackOffice('import-results', exam.id, filePath, '--kind=official');

  expect((await findRow(exams, exam.id)).status).toBe('completed');
});
