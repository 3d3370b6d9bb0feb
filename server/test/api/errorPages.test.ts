import { afterEach, expect, it, vi } from 'vitest';
import { rateLimits } from '../../src/db/schema/index.js';
import { createCandidateFixture } from '../candidateFactories.js';
import { anonymousClient, db } from '../testServer.js';

const BROWSER_ACCEPT_HEADER = 'text/html,application/xhtml+xml,*/*;q=0.8';

function getPage(urlPath) {
  return anonymousClient.get(urlPath).accept(BROWSER_ACCEPT_HEADER);
}

afterEach(() => vi.restoreAllMocks());

it.each(['/registr', '/join', '/register/%ff'])(
  'shows a browser a 404 page at %s',
  async urlPath => {
    const response = await getPage(urlPath).expect(404);

    expect(response.text).toContain('<h1>Page not found</h1>');
  },
);

it('states the size limit of a form on a page', async () => {
  const response = await anonymousClient
    .post('/register/ZZZZ-ZZZZ-ZZZZ')
    .accept(BROWSER_ACCEPT_HEADER)
    .type('form')
    .send({ name: 'a'.repeat(1024 * 1024) })
    .expect(413);

  expect(response.text).toContain('The limit is 1 MB.</p>');
});

it('states the rate limit on a page', async () => {
  await getPage('/register');
  await db.update(rateLimits).set({ points: 1500 });

  const response = await getPage('/register').expect(429);

  expect(response.text).toContain('<p>Too many requests from your network.');
});

it('reports a database outage on a page', async () => {
  vi.spyOn(db.$client, 'query').mockRejectedValue(new Error('Connection terminated'));

  const response = await getPage('/join/token').expect(503);

  expect(response.text).toContain('<p>Invigil is temporarily unavailable.');
});

it("keeps a document's error in JSON for the app", async () => {
  const { trainer, exam } = await createCandidateFixture();

  const response = await trainer.get(`/exams/${exam.id}/documents/desk-cards`).accept('html');

  expect(response.body.code).toBe('forbidden');
});
