import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { invitationBatchSchema } from '../candidateImportSchemas.js';
import { splitTextIntoRows } from './listRows.js';
import { parseCandidateList } from './parseCandidateList.js';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const ANA = { name: 'Ana Ruiz', email: 'ana@example.com', problem: undefined };
const BO = { name: 'Bo Li', email: 'bo@example.com', problem: undefined };

function parseText(text) {
  return parseCandidateList(splitTextIntoRows(text));
}

it.each([
  'Ana Ruiz, ANA@Example.com',
  'Ana Ruiz ana@example.com',
  'ana@example.com Ana Ruiz',
  'Ana Ruiz <ana@example.com>',
  '"Ana Ruiz" <ana@example.com>,',
  "'Ana Ruiz' <ana@example.com>",
  'Ana Ruiz (ana@example.com)',
  'Ana Ruiz [mailto:ana@example.com]',
  'Ana Ruiz – ana@example.com.',
  'Ana Ruiz / ana@example.com',
  'Name: Ana Ruiz, Email: ana@example.com',
  'Ana Ruiz, ana@example.com<mailto:ana@example.com>',
  '1\tAna Ruiz <ana@example.com>\tSales',
  '1. Ana Ruiz, ana@example.com',
  '• Ana Ruiz ana@example.com',
  'Ana Ruiz +44 7700 900123 ana@example.com',
  'Ana\u00A0Ruiz，\u200Bana@example.com\u202C',
  '“Ana Ruiz”, “ana@example.com”',
  '"Ana Ruiz", "ana@example.com"',
  'ana@example.com\tAna\tRuiz',
  '7\tC-1042\tAna\tRuiz\t04/05/1999\tana@example.com\tSales',
  'Ana Ruiz;ana@example.com;;;',
])('reads the line %j', text => {
  expect(parseText(text)).toEqual([{ line: 1, ...ANA }]);
});

it.each([
  'name ,lastname ,email \nAna,Ruiz,ana@example.com',
  'March group\n\nNo;Name;E-mail;Phone\n1;Ana Ruiz;ana@example.com;+44 7700 900123',
  'Surname,First name,Group,Email address (required)\nRuiz,Ana,Sales,ana@example.com',
  'Name;Vorname;E-Mail-Adresse\nRuiz;Ana;ana@example.com',
  "Company name,Student's name,Manager email,Email\nAcme,Ana Ruiz,bo@example.com,ana@example.com",
  'Candidate,Group,Email\nAna Ruiz,Sales,ana@example.com',
  'sep=;\nName;Email\nAna Ruiz;ana@example.com\n;\n',
  '| Name | Email |\n| --- | --- |\n| Ana Ruiz | ana@example.com |',
  'Name      Email\nAna Ruiz  ana@example.com',
  'Name; Email\nAna Ruiz, ana@example.com',
  'Name, Email\nAna Ruiz <ana@example.com>,',
])('reads the list with a header %j', text => {
  expect(parseText(text)).toMatchObject([ANA]);
});

it.each([
  '\uFEFFAna Ruiz,ana@example.com\rBo Li,bo@example.com\r\n',
  'Ana Ruiz, ana@example.com\nBo Li; bo@example.com',
  '```csv\nAna Ruiz,ana@example.com\nBo Li,bo@example.com\nTotal,2\n```',
  'Ana Ruiz <ana@example.com>, Bo Li <bo@example.com>',
  'To: Ana Ruiz <ana@example.com>;\nCc: Bo Li <bo@example.com>',
  '"Ana Ruiz,ana@example.com\nBo Li,bo@example.com',
  'Name,Email\nAna Ruiz,ana@example.com\n\nEmail,Name\nbo@example.com,Bo Li',
])('reads both candidates of %j', text => {
  expect(parseText(text)).toMatchObject([ANA, BO]);
});

it.each([
  'Ruiz, Ana <ana@example.com>; Bo Li <bo@example.com>',
  '"Ruiz, Ana" <ana@example.com>, "Bo Li" <bo@example.com>',
  'Ruiz, Ana;ana@example.com\nBo Li;bo@example.com',
  '"Ruiz, Ana",ana@example.com\nBo Li,bo@example.com',
])('keeps the comma in a name of %j', text => {
  expect(parseText(text)).toMatchObject([{ ...ANA, name: 'Ruiz, Ana' }, BO]);
});

it.each(['=1+1', '<b>Ana</b>', "Seán O'Brien Jr.", 'Robert (Bob)', '王小明', 'ليلى حسن'])(
  'keeps the name %s as typed',
  name => {
    expect(parseText(`${name}, ana@example.com`)).toMatchObject([{ ...ANA, name }]);
  },
);

it.each([
  ['Elif Kaya; elif.example.com', 'has no @'],
  ['Elif Kaya', 'no email address'],
  ['Elif Kaya, student, no email', 'no email address'],
  ['Name,Type,Contact by,Email\nElif Kaya,Student,Email,', 'no email address'],
  ['elif@example.com', 'no name'],
  ['elif@example.com <elif@example.com>', 'no name'],
  ['Elif Kaya, elif kaya@example.com', 'has a space'],
  ['Elif Kaya, elif@@example.com', 'more than one @'],
  ['Elif Kaya, elif@example', 'incomplete'],
  ['Elif Kaya; elif@example,com', 'mistyped'],
  ['Elif Kaya/elif@example.com', 'mistyped'],
  ['Elif Kaya -elif@example.com', 'mistyped'],
  ['Elif Kaya, elif..kaya@example.com', 'mistyped'],
  ['Elif Kaya, élif@example.com', 'accent'],
  ['In\uFFFDs Kaya, ines@example.com', 'garbled'],
  ['InÃ©s Kaya, ines@example.com', 'garbled'],
  ['#N/A, elif@example.com', 'spreadsheet error'],
  [`${'a'.repeat(201)}, elif@example.com`, 'more than 200 characters'],
  ['elif@example.com, Elif, bo@example.com, Bo', 'several email addresses'],
  ['Elif Kaya, Sales, elif@example.com', 'Which column is the name?'],
  ['Elif, Kaya, Sales, elif@example.com', 'Which column is the name?'],
  ['Email,Name\nelif@example.com,Kaya, Elif', 'more columns than the header'],
  ['Name,Email,Manager email\nElif Kaya,,bo@example.com', 'no email address'],
])('reports the problem of %j', (text, expectedProblem) => {
  expect(parseText(text)).toMatchObject([{ problem: expect.stringContaining(expectedProblem) }]);
});

it.each([
  'Ana Ruiz ana. ruiz@example.com',
  'ana ruiz ana. ruiz@example.com',
  'Ana Ruiz a. ruiz@example.com',
  'Ana Ruiz ana ruiz@example.com',
  'Ana Ruiz-ana@example.com',
])('asks where the name ends in %j', text => {
  expect(parseText(text)[0].problem).toContain('Where does the name end?');
});

it.each([
  "Seán O'Brien Jr. sean@example.com",
  'Kiran K. kiran@example.com',
  'Li Li li@example.com',
  'li li li@example.com',
  'Ana ruiz ana@example.com',
  'Ana Ruiz ruiz-ana@example.com',
  'Jean-Luc Roy Jean-luc@example.com',
  'Ana, Ruiz-ana@example.com',
])('finds the end of the name in %j', text => {
  expect(parseText(text)[0].problem).toBeUndefined();
});

it.each(['a,', 'a <a@b>;'])('states the limit for 1 MB of %j on one line', fragment => {
  expect(() => parseText(fragment.repeat(1_000_000 / fragment.length))).toThrow('50,000 words');
});

it('reports a recipient without an address between two others', () => {
  const entries = parseText('Ana Ruiz <ana@example.com>; Elif Kaya; Bo Li <bo@example.com>');

  expect(entries).toMatchObject([ANA, { name: 'Elif Kaya', problem: expect.any(String) }, BO]);
});

it('counts blank lines and multi-line cells in line numbers', () => {
  const text =
    'Name,Email,Notes\nAna Ruiz,ana@example.com,"Paid\nin cash"\n\nBo Li,bo@example.com,';

  expect(parseText(text).map(entry => entry.line)).toEqual([2, 5]);
});

it('reads the same candidates from every layout of a table', () => {
  const candidateArbitrary = fc.record({
    name: fc.constantFrom('Ana Ruiz', 'Ruiz, Ana', "O'Neil", 'Bo "B" Li', 'Ζωή Νίκου', '王小明'),
    email: fc.stringMatching(/^[a-z]{1,8}([.+'_-][a-z0-9]{1,8})?@[a-z]{1,8}\.(com|co\.uk)$/),
    phone: fc.constantFrom('', '+44 7700 900123'),
  });
  const layoutArbitrary = fc.record({
    columns: fc.shuffledSubarray(['name', 'email', 'phone'], { minLength: 3 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    header: fc.boolean(),
    quotes: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(candidateArbitrary, { minLength: 1 }), layoutArbitrary, (rows, layout) => {
      expect(parseText(Papa.unparse(rows, layout))).toMatchObject(
        rows.map(({ name, email }) => ({ name, email, problem: undefined })),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('accepts only entries that the invitation request accepts', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom('Ana', 'ana@example.com', ...',;\t\n"<> \0\uD800'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );

  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 30 }), fragments => {
      const entries = parseText(fragments.join('')).filter(entry => !entry.problem);

      expect(
        invitationBatchSchema.safeParse({ candidates: [BO, ...entries] }).error,
      ).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
