import { createResult } from '../../../dev/fakeApi/handlers/resultHandlers';
import { getScoreBuckets, summarizeResults } from './resultStatistics';

function createResults(scores) {
  return scores.map(score => createResult(score));
}

it.each([
  [2, 1, 67],
  [3, 0, 100],
  [0, 3, 0],
  [499, 1, 99],
  [1, 499, 1],
])(
  'gives %i passes and %i fails a pass rate of %i',
  (passedCount, failedCount, expectedPercent) => {
    const results = createResults([...Array(passedCount).fill(80), ...Array(failedCount).fill(20)]);

    expect(summarizeResults(results).passRatePercent).toBe(expectedPercent);
  },
);

it('reports no pass mark when the candidates have different ones', () => {
  const results = [createResult(70), createResult(70, { passMark: 65 })];

  expect(summarizeResults(results).passMark).toBeUndefined();
});

it.each([
  { scores: [38, 93], expectedBounds: [30, 40, 50, 60, 70, 80, 90] },
  { scores: [0, 100], expectedBounds: [0, 20, 40, 60, 80, 100] },
  { scores: [420, 910], expectedBounds: [400, 500, 600, 700, 800, 900] },
  { scores: [4, 7], expectedBounds: [4, 5, 6, 7] },
  { scores: [0], expectedBounds: [0] },
  { scores: [0, 2_147_483_647], expectedBounds: [0, 2_000_000_000] },
])('starts the buckets of $scores at $expectedBounds', ({ scores, expectedBounds }) => {
  const buckets = getScoreBuckets(createResults(scores));

  expect(buckets.map(bucket => bucket.minScore)).toEqual(expectedBounds);
});

it('counts each score in exactly one bucket', () => {
  const results = createResults(Array.from({ length: 101 }, (_, score) => score));

  const buckets = getScoreBuckets(results);

  expect(buckets.map(bucket => bucket.totalCount)).toEqual([20, 20, 20, 20, 20, 1]);
});

it('counts the passes of a bucket that spans the pass mark', () => {
  const [firstBucket] = getScoreBuckets(createResults([55, 65, 700]));

  expect(firstBucket).toEqual({ minScore: 0, maxScore: 99, totalCount: 2, passedCount: 1 });
});
