import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { findRow } from '../../../test/factories.js';
import { anonymousClient, clock } from '../../../test/testServer.js';
import { candidates } from '../../db/schema/index.js';

it('asks for the code when the address has none', async () => {
  const response = await anonymousClient.get('/register');

  expect(response.status).toBe(200);
  expect(response.text).toContain('Registration code');
});

it.each([
  ['lower case', '7K2M9QXD4HNA', '7k2m-9qxd-4hna'],
  ['spaces and en dashes', '7K2M9QXD4HNB', ' 7K2M 9QXD–4HNB '],
  ['look-alike letters', '0011ABCD4HNC', 'oOIl-ABCD-4HNC'],
])('accepts a code typed with %s', async (_label, registrationCode, code) => {
  await createCandidateFixture({ candidate: { registrationCode } });

  const response = await anonymousClient.get('/register').query({ code });

  expect(response.text).toContain('value="Ana Ruiz"');
});

it.each(['/register/ZZZZ-ZZZZ-ZZZZ', '/register?code=%00', '/register?code=a&code=b'])(
  'asks for the code again at %s',
  async urlPath => {
    const response = await anonymousClient.get(urlPath);

    expect(response.status).toBe(404);
    expect(response.text).toContain("We can't find this code.");
  },
);

it.each(['head', 'get'])('changes nothing when a mail scanner sends %s', async method => {
  const { candidate, registrationPath } = await createCandidateFixture();

  const response = await anonymousClient[method](registrationPath);

  expect(response.status).toBe(200);
  expect(await findRow(candidates, candidate.id)).toEqual(candidate);
});

it("shows the start in the center's time zone", async () => {
  clock.setTime('2027-06-01T00:00Z');
  const { registrationPath } = await createCandidateFixture({
    center: { timezone: 'Europe/Athens' },
    exam: { startAt: new Date('2027-06-15T06:00Z') },
  });

  const response = await anonymousClient.get(registrationPath);

  expect(response.text).toContain('Tuesday 15 June 2027, 09:00 (Athens time, UTC+3)');
});

it("says that a pending exam's date is provisional", async () => {
  const { registrationPath } = await createCandidateFixture({
    exam: { status: 'pending_approval' },
  });

  const response = await anonymousClient.get(registrationPath);

  expect(response.text).toContain('provisional');
});

it.each([false, true])('escapes markup in a name when registered is %s', async registered => {
  const { registrationPath } = await createCandidateFixture({
    candidate: { name: '"><b>Ana</b>', registered },
  });

  const response = await anonymousClient.get(registrationPath);

  expect(response.text).toContain('&quot;>&lt;b>Ana&lt;/b>');
  expect(response.text).not.toContain('<b>');
});

it.each([
  ['approved', "You're registered"],
  ['cancelled', 'This exam is cancelled'],
  ['rejected', 'This exam will not take place'],
])('tells a registered candidate of an exam that is %s: %s', async (status, expectedTitle) => {
  const { registrationPath } = await createCandidateFixture({
    exam: { status },
    candidate: { registered: true },
  });

  const response = await anonymousClient.get(registrationPath);

  expect(response.text).toContain(`<h1>${expectedTitle}</h1>`);
  expect(response.text).not.toContain('<form');
});

it('closes the form at the deadline', async () => {
  const { exam, registrationPath } = await createCandidateFixture();
  clock.setTime(exam.registrationDeadline);

  const response = await anonymousClient.get(registrationPath);

  expect(response.text).toContain('<h1>Registration closed</h1>');
  expect(response.text).not.toContain('<form');
});

it('says that an exam that is still pending at its start will not take place', async () => {
  const { exam, registrationPath } = await createCandidateFixture({
    exam: { status: 'pending_approval' },
  });
  clock.setTime(exam.startAt);

  const response = await anonymousClient.get(registrationPath);

  expect(response.text).toContain('<h1>This exam will not take place</h1>');
});
