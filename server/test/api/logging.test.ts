import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { SCENARIO_PASSWORD, SCENARIO_SIGN_IN_CODE } from '../../dev/scenario/scenarioStaff.js';
import { routes } from '../../src/routes.js';
import { db, dependencies, logLines, smtpSink } from '../testServer.js';
import { prepareOperation } from './prepareOperation.js';

function getLogText() {
  return logLines.join('').replace(/"time":\d+/g, '');
}

it.each(routes)('logs no secret or personal data for $operationId', async route => {
  const { scenario, sendRequest } = await prepareOperation(route);
  const privateValues = [
    SCENARIO_PASSWORD,
    SCENARIO_SIGN_IN_CODE,
    scenario.users.manager.token,
    scenario.invitationToken,
    scenario.upcomingExam.firstCandidate.registrationCode,
    scenario.upcomingExam.firstCandidate.name,
    '@example.com',
  ];

  await sendRequest();
  await expect.poll(getLogText).toContain('Request completed');

  expect(privateValues.filter(value => getLogText().includes(value))).toEqual([]);
});

it("logs a failed query's SQLSTATE without its parameters", async () => {
  const error = await db.execute(sql`select ${'Ana Ruiz'}::uuid`).catch(queryError => queryError);

  dependencies.logger.error({ err: error }, 'Request failed');

  expect(getLogText()).toContain('22P02');
  expect(getLogText()).not.toContain('Ana Ruiz');
});

it('logs an SMTP rejection without the address', async () => {
  smtpSink.rejectedAddresses = ['ana@example.com'];

  const error = await dependencies.mailer
    .sendMail({ to: 'ana@example.com', subject: '', heading: '', paragraphs: [] })
    .catch(mailError => mailError);
  dependencies.logger.warn({ err: error }, 'Mail delivery failed');

  expect(getLogText()).toContain('"responseCode":550');
  expect(getLogText()).not.toContain('ana@example.com');
});
