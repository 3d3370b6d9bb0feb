import fc from 'fast-check';
import { expect, it } from 'vitest';
import openApi from '../../openapi.json' with { type: 'json' };
import { routes } from '../../src/routes.js';
import { prepareOperation } from './prepareOperation.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const BAD_CURSORS = [['2027-02-31', 'x'], ['\0', '\0', '\0', '\0'], [1e30, UNKNOWN_ID], null].map(
  sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
);
const BAD_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  'x'.repeat(6000),
  '1e30',
  UNKNOWN_ID,
  '2027-02-31T09:00:00Z',
  '0000-01-01T00:00:00Z',
];
const BAD_VALUES = [
  ...BAD_STRINGS,
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  [],
  [null],
  [UNKNOWN_ID],
  {},
];
const BAD_PATH_SEGMENTS = ['x', '%00', '%ff', '%27', UNKNOWN_ID, 'x'.repeat(3000)];
const BAD_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{"id":1}}'];

function getOperation(route) {
  return openApi.paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method];
}

/** Returns copies of `value` in which one field, at any depth, holds a bad value. */
function listMutations(value, declaredFields = []) {
  if (Array.isArray(value)) {
    return [...BAD_VALUES, ...listMutations(value[0])].map(item => [item]);
  }
  if (value?.constructor !== Object) {
    return [];
  }
  return [...new Set([...Object.keys(value), ...declaredFields])].flatMap(field =>
    [...BAD_VALUES, ...listMutations(value[field])].map(badValue => ({
      ...value,
      [field]: badValue,
    })),
  );
}

function listBadRequests(route, request) {
  const { parameters = [], requestBody } = getOperation(route);
  const parameterRequests = parameters.flatMap(({ name, in: location }) =>
    location === 'path'
      ? BAD_PATH_SEGMENTS.map(text => ({ ...request, params: { ...request.params, [name]: text } }))
      : [...BAD_STRINGS, ...BAD_CURSORS].map(text => ({
          ...request,
          query: { ...request.query, [name]: text },
        })),
  );
  if (!requestBody) {
    return parameterRequests;
  }
  const fields = Object.keys(Object.values(requestBody.content)[0].schema.properties ?? {});
  const randomBodies = fc.sample(
    fc.record(Object.fromEntries(fields.map(field => [field, fc.jsonValue({ maxDepth: 2 })]))),
    { seed: 1, numRuns: 5 },
  );
  const bodies = [...BAD_BODIES, ...randomBodies, ...listMutations(request.body, fields)];
  return [...parameterRequests, ...bodies.map(body => ({ ...request, body, file: undefined }))];
}

it.each(routes)('answers bad input to $operationId without a server error', async route => {
  let operation = await prepareOperation(route);
  let badRequests = listBadRequests(route, operation.validRequest);
  const failedRequests = [];

  for (const index of badRequests.keys()) {
    const { status } = await operation.sendRequest(badRequests[index]);
    if (status >= 500) {
      failedRequests.push(badRequests[index]);
    }
    // An accepted write changes the scenario, and its state checks would hide later failures.
    if (status < 300 && route.method !== 'get') {
      operation = await prepareOperation(route);
      badRequests = listBadRequests(route, operation.validRequest);
    }
  }

  expect(failedRequests).toEqual([]);
});

it.each(routes.filter(route => route.body))(
  'states the limit for an oversized body to $operationId',
  async route => {
    const { validRequest, sendRequest } = await prepareOperation(route);
    const content = route.upload
      ? { file: Buffer.alloc(route.upload.maxBytes + 1) }
      : { body: { text: 'x'.repeat(1024 * 1024) } };

    const response = await sendRequest({ ...validRequest, ...content });

    expect(response).toEqual({ status: 413, text: expect.stringMatching(/\d+ MB/) });
  },
);
