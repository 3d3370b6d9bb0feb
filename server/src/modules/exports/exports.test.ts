import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createCandidateFixture, createTestResult } from '../../../test/candidateFactories.js';
import { createTestCandidate, createTestVoucher } from '../../../test/factories.js';

async function fetchCsvRows(client, exam, exportName) {
  const response = await client.get(`/exams/${exam.id}/exports/${exportName}`).expect(200);
  return Papa.parse(response.text, { header: true, skipEmptyLines: true }).data;
}

it("exports every roster field for a proctor, with times in the center's zone", async () => {
  const fixture = await createCandidateFixture({
    center: { timezone: 'Europe/Athens' },
    candidate: {
      registered: true,
      registeredAt: new Date('2027-06-14T22:30Z'),
      idDocType: 'passport',
      idDocLast4: '0042',
      extraTimeMin: 15,
    },
  });
  const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id });

  const rows = await fetchCsvRows(fixture.proctor, fixture.exam, 'candidates');

  expect(rows).toEqual([
    {
      Seat: '1',
      Name: 'Ana Ruiz',
      Email: fixture.candidate.email,
      'ID document': 'Passport ••0042',
      Registered: 'Yes',
      'Registered at (Europe/Athens)': '2027-06-15 01:30',
      'Extra time (min)': '15',
      Voucher: voucher.code,
      Attendance: 'Not marked',
    },
  ]);
});

it.each([
  [false, ['Name']],
  [true, ['Name', 'Email', 'ID document']],
])(
  "limits a trainer's roster when details are %s",
  async (allowTrainerCandidateDetails, headers) => {
    const { trainer, exam } = await createCandidateFixture({
      center: { allowTrainerCandidateDetails },
    });

    const [row] = await fetchCsvRows(trainer, exam, 'candidates');

    expect(Object.keys(row)).toEqual([...headers, 'Registered', 'Registered at (Europe/London)']);
  },
);

it.each([
  ['=1+1', "'=1+1"],
  ['<b>Ana</b>', '<b>Ana</b>'],
  ['Ruiz, "Ana"', 'Ruiz, "Ana"'],
  ['王小明', '王小明'],
])('keeps the name %s as text', async (name, expectedCell) => {
  const { manager, exam } = await createCandidateFixture({ candidate: { name } });

  const [row] = await fetchCsvRows(manager, exam, 'candidates');

  expect(row.Name).toBe(expectedCell);
});

it('starts the file with a byte order mark', async () => {
  const { manager, exam } = await createCandidateFixture();

  const response = await manager.get(`/exams/${exam.id}/exports/candidates`);

  expect(response.text).toMatch(/^\uFEFFSeat,/);
});

it('exports the candidates who have a result', async () => {
  const { manager, exam, candidate } = await createCandidateFixture({
    exam: { status: 'completed' },
  });
  await createTestCandidate(exam, { attendance: 'absent' });
  await createTestResult(candidate, {
    kind: 'official',
    publishedAt: new Date('2027-06-15T06:00Z'),
  });

  const rows = await fetchCsvRows(manager, exam, 'results');

  expect(rows).toEqual([
    {
      Seat: '1',
      Name: 'Ana Ruiz',
      Email: candidate.email,
      Score: '74',
      'Pass mark': '60',
      Result: 'Pass',
      Status: 'Official',
      'Published at (Europe/London)': '2027-06-15 07:00',
    },
  ]);
});

it("omits seat and email from a trainer's results", async () => {
  const { trainer, exam, candidate } = await createCandidateFixture({
    center: { allowPreliminaryTrainer: true },
    exam: { status: 'closed_out' },
  });
  await createTestResult(candidate);

  const [row] = await fetchCsvRows(trainer, exam, 'results');

  expect(row).not.toHaveProperty('Seat');
  expect(row).not.toHaveProperty('Email');
});
