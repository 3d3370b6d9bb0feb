import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defaultHandlers } from '.';

const SOURCE_DIRECTORY = join(__dirname, '../../../src');
const ENDPOINT_LITERAL_PATTERN = /(?<=')(GET|POST|PUT|PATCH|DELETE) \/[^']+/g;

function listRequestedEndpoints() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => source.match(ENDPOINT_LITERAL_PATTERN) ?? []);
}

it('has a handler for exactly the endpoints that the app requests', () => {
  expect(new Set(Object.keys(defaultHandlers))).toEqual(new Set(listRequestedEndpoints()));
});
