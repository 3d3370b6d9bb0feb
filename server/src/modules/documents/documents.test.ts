import { beforeEach, expect, it } from 'vitest';
import { addIncidentNote, submitCloseout } from '../../../test/closeoutRequests.js';
import { createTestCandidate, createTestCenter, createTestExam } from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';

const ROSTER_DOCUMENTS = ['attendance-register', 'desk-cards'];
const ALL_DOCUMENTS = [...ROSTER_DOCUMENTS, 'door-notice', 'closeout-report'];

let fixture;
let exam;

beforeEach(async () => {
  clock.setTime('2027-06-15T06:00Z');
  fixture = await createTestCenter({ timezone: 'Europe/Athens' });
  exam = await createTestExam(fixture, { status: 'started', startAt: clock.now() });
});

function getDocument(kind, user = fixture.proctor) {
  return user.get(`/exams/${exam.id}/documents/${kind}`);
}

it.each(ROSTER_DOCUMENTS)('escapes markup in a name in the %s', async kind => {
  await createTestCandidate(exam, { name: '<b>Ana</b>' });

  const response = await getDocument(kind);

  expect(response.text).toContain('&lt;b>Ana&lt;/b>');
});

it.each(['王小明', 'Ζωή Νίκου', 'Nguyễn Thị Mai', 'ليلى حسن', '=1+1'])(
  'isolates the name %s from the text around it',
  async name => {
    await createTestCandidate(exam, { name });

    const response = await getDocument('attendance-register');

    expect(response.text).toContain(`<bdi>${name}</bdi>`);
  },
);

it.each(ROSTER_DOCUMENTS)('orders the %s by seat', async kind => {
  await createTestCandidate(exam, { name: 'Ana Ruiz', seatNumber: 2 });
  await createTestCandidate(exam, { name: 'Bo Li', seatNumber: 1 });

  const response = await getDocument(kind);

  expect(response.text).toMatch(/Bo Li.*Ana Ruiz/);
});

it("shows a candidate's ID and extra time in the register", async () => {
  await createTestCandidate(exam, {
    registered: true,
    idDocType: 'passport',
    idDocLast4: '4821',
    extraTimeMin: 15,
  });

  const response = await getDocument('attendance-register');

  expect(response.text).toMatch(/Passport ••4821.*\+15 min/);
});

it("states the start in the center's time zone", async () => {
  const response = await getDocument('attendance-register');

  expect(response.text).toContain('09:00 (Athens time, UTC+3)');
});

it("adds a candidate's extra time to the end time on their desk card", async () => {
  await createTestCandidate(exam, { extraTimeMin: 15 });

  const response = await getDocument('desk-cards');

  expect(response.text).toContain('09:00–10:15');
});

it('states the end of the longest extra time on the door notice', async () => {
  await createTestCandidate(exam, { extraTimeMin: 30 });
  await createTestCandidate(exam, { extraTimeMin: 15 });

  const response = await getDocument('door-notice');

  expect(response.text).toContain('Extra time until 10:30');
});

it('includes notes and addenda in the closeout report', async () => {
  await addIncidentNote(fixture.proctor, exam, { text: 'A phone rang.' });
  await submitCloseout(fixture.proctor, exam, { irregularities: 'Started late.' });
  await submitCloseout(fixture.manager, exam, { irregularities: 'A paper was torn.' });

  const response = await getDocument('closeout-report');

  expect(response.text).toMatch(/Started late.*A phone rang.*Addendum 1.*A paper was torn/);
});

it('has no closeout report before the closeout', async () => {
  const response = await getDocument('closeout-report');

  expect(response.body.code).toBe('exam_not_closed_out');
});

it('refuses the register after the closeout', async () => {
  await submitCloseout(fixture.proctor, exam);

  const response = await getDocument('attendance-register');

  expect(response.body.code).toBe('exam_closed_out');
});

it.each(ALL_DOCUMENTS)('forbids the %s to a trainer', async kind => {
  const response = await getDocument(kind, fixture.trainer);

  expect(response.status).toBe(403);
});
