import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { routes } from '../../src/routes.js';
import { prepareOperation } from './prepareOperation.js';

const querySpy = vi.spyOn(pg.Client.prototype, 'query');

async function countQueries(route, size) {
  const { sendRequest } = await prepareOperation(route, size);
  querySpy.mockClear();
  const { status, text } = await sendRequest();
  expect(status, text).toBeLessThan(300);
  return querySpy.mock.calls.length;
}

it.each(routes)('runs as many queries for 25 rows as for 2 in $operationId', async route => {
  expect(await countQueries(route, 25)).toBe(await countQueries(route, 2));
});
