import { expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { createTestCandidate, createTestCenter, createTestExam } from '../../../test/factories.js';

async function previewText(text) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  return fixture.proctor.post(`/exams/${exam.id}/candidates/preview`, { text });
}

async function previewFile(content) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  return fixture.proctor
    .post(`/exams/${exam.id}/candidates/preview-file`)
    .attach('file', content, 'list');
}

function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeWorkbook(sheets).toBuffer();
}

function createListText(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `Ana Ruiz,ana${index}@example.com`);
  return ['Name,Email', ...lines].join('\n');
}

it('marks a repeated address as a duplicate of its first line', async () => {
  const response = await previewText('Ana Ruiz ana@example.com\nAna Ruiz, ANA@Example.com');

  expect(response.body.items).toMatchObject([
    { line: 1, status: 'valid' },
    { line: 2, status: 'duplicate', duplicateOfLine: 1 },
  ]);
});

it('gives the line and cause of an invalid item', async () => {
  const response = await previewText('Name; Email\nElif Kaya; elif.example.com');

  expect(response.body.items).toEqual([
    {
      line: 2,
      name: 'Elif Kaya',
      email: 'elif.example.com',
      status: 'invalid',
      message: 'This email address has no @',
    },
  ]);
});

it.each([
  ['proctor', false, 'duplicate'],
  ['trainer', true, 'duplicate'],
  ['trainer', false, 'valid'],
])(
  'shows a %s, with allowTrainerCandidateDetails %s, an invited address as %s',
  async (role, allowTrainerCandidateDetails, status) => {
    const fixture = await createTestCenter({ allowTrainerCandidateDetails });
    const exam = await createTestExam(fixture);
    const { email } = await createTestCandidate(exam);

    const response = await fixture[role].post(`/exams/${exam.id}/candidates/preview`, {
      text: `Bo Li, ${email}`,
    });

    expect(response.body.items).toEqual([{ line: 1, name: 'Bo Li', email, status }]);
  },
);

it('accepts 2,000 rows under a header', async () => {
  const response = await previewText(createListText(2000));

  expect(response.body.items).toHaveLength(2000);
});

it('states the limit for 2,001 rows', async () => {
  const response = await previewText(createListText(2001));

  expect(response.status).toBe(422);
  expect(response.body.message).toContain('2,000 rows');
});

it('reads a UTF-8 file with a byte order mark', async () => {
  const response = await previewFile(Buffer.from('\uFEFFName;Email\r\nInés Díaz;ines@example.com'));

  expect(response.body.items).toMatchObject([{ name: 'Inés Díaz', status: 'valid' }]);
});

it.each([
  ['Latin-1 text', Buffer.from('Inés Díaz,ines@example.com', 'latin1')],
  ['UTF-16 text', Buffer.from('Bo Li,bo@example.com', 'utf16le')],
  ['a truncated workbook', (await createWorkbook({ List: [['Bo Li']] })).subarray(0, 300)],
])('says how to save %s', async (_label, content) => {
  const response = await previewFile(content);

  expect(response.status).toBe(422);
  expect(response.body.message).toContain('Save it as "CSV UTF-8" or .xlsx');
});

it('states the limit for a file over 1 MB', async () => {
  const response = await previewFile(Buffer.alloc(1024 * 1024 + 1, 'a'));

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('1 MB');
});

it('reads the sheet of a workbook that has addresses, with its row numbers', async () => {
  const workbook = await createWorkbook({
    Cover: [['Spring intake']],
    List: [['March group'], [], ['No', 'Name', 'Email'], [1, 'Inés Díaz', 'ines@example.com']],
  });

  const response = await previewFile(workbook);

  expect(response.body.items).toEqual([
    { line: 4, name: 'Inés Díaz', email: 'ines@example.com', status: 'valid' },
  ]);
});

it('names the sheets when several have addresses', async () => {
  const workbook = await createWorkbook({
    March: [['Ana Ruiz', 'ana@example.com']],
    April: [['Bo Li', 'bo@example.com']],
  });

  const response = await previewFile(workbook);

  expect(response.status).toBe(422);
  expect(response.body.message).toContain('"March", "April"');
});

it.each([
  ['inflates to more than 10 MB', [['a'.repeat(11 * 1024 * 1024)]]],
  ['spans millions of cells', [...Array(2000).fill([]), [...Array(5000).fill(null), 'a']]],
])('refuses a small workbook that %s', async (_label, rows) => {
  const response = await previewFile(await createWorkbook({ List: rows }));

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('This workbook is too large');
});
