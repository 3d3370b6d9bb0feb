import type { Schemas } from '../../services/api/types';

// Every function in this file requires at least one result.

/** The number of characters that the chart's axis fits on a 320-point screen. */
const MAX_AXIS_LENGTH = 32;

export interface ResultSummary {
  kind: Schemas['Result']['kind'] | 'mixed';
  publishedAtMs: number;
  passRatePercent: number;
  averageScore: number;
  /** Undefined when the candidates have different pass marks. */
  passMark: number | undefined;
}

/** Both bounds are inclusive. */
export interface ScoreBucket {
  minScore: number;
  maxScore: number;
  totalCount: number;
  passedCount: number;
}

function findCommonValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

function countPassed(results: Schemas['Result'][]): number {
  return results.filter(result => result.passed).length;
}

/** Returns 0 and 100 only when they are exact. */
function getPassRatePercent(results: Schemas['Result'][]): number {
  const percent = (100 * countPassed(results)) / results.length;
  return Number.isInteger(percent) ? percent : Math.min(99, Math.max(1, Math.round(percent)));
}

export function summarizeResults(results: Schemas['Result'][]): ResultSummary {
  const scoreSum = results.reduce((sum, result) => sum + result.score, 0);
  return {
    kind: findCommonValue(results.map(result => result.kind)) ?? 'mixed',
    publishedAtMs: Math.max(...results.map(result => Date.parse(result.publishedAt))),
    passRatePercent: getPassRatePercent(results),
    averageScore: Math.round(scoreSum / results.length),
    passMark: findCommonValue(results.map(result => result.passMark)),
  };
}

function countBuckets(lowestScore: number, highestScore: number, bucketWidth: number): number {
  return Math.floor(highestScore / bucketWidth) - Math.floor(lowestScore / bucketWidth) + 1;
}

/** Returns the first of 1, 2, 5, 10, 20, 50, … at which every bucket's label fits on the axis. */
function getBucketWidth(lowestScore: number, highestScore: number): number {
  const maxBucketCount = MAX_AXIS_LENGTH / `${highestScore}+`.length;
  for (let magnitude = 1; ; magnitude *= 10) {
    const bucketWidth = [magnitude, 2 * magnitude, 5 * magnitude].find(
      width => countBuckets(lowestScore, highestScore, width) <= maxBucketCount,
    );
    if (bucketWidth) {
      return bucketWidth;
    }
  }
}

export function getScoreBuckets(results: Schemas['Result'][]): ScoreBucket[] {
  const scores = results.map(result => result.score);
  const lowestScore = Math.min(...scores);
  const highestScore = Math.max(...scores);
  const bucketWidth = getBucketWidth(lowestScore, highestScore);
  const bucketCount = countBuckets(lowestScore, highestScore, bucketWidth);

  return Array.from({ length: bucketCount }, (_, index) => {
    const minScore = (Math.floor(lowestScore / bucketWidth) + index) * bucketWidth;
    const maxScore = minScore + bucketWidth - 1;
    const matches = results.filter(({ score }) => score >= minScore && score <= maxScore);
    return { minScore, maxScore, totalCount: matches.length, passedCount: countPassed(matches) };
  });
}
