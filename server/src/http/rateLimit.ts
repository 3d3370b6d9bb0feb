import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Transaction } from '../db/client.js';
import { rateLimits } from '../db/schema/index.js';
import { memoizeByInstance } from '../utils/memoize.js';
import { formatCount } from '../utils/text.js';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { hashToken } from '../utils/tokens.js';
import { RateLimitError } from './errors.js';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowMs: number;
  /** States the limit. The time until the next attempt is appended. */
  message: string;
}

/** Inside a transaction, pass that transaction as `db`: a rollback then also restores the count. */
export interface RateLimit {
  /** Adds `count` to the counter of `key`, and throws `RateLimitError` past the limit. */
  consume(db: Database | Transaction, key: string, count?: number): Promise<void>;
  refund(db: Database | Transaction, key: string): Promise<void>;
}

function formatRetryDelay(delayMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(delayMs / MINUTE_MS));
  return minuteCount > 90
    ? formatCount(Math.ceil(minuteCount / 60), 'hour')
    : formatCount(minuteCount, 'minute');
}

/** Counters are stored in PostgreSQL under hashed keys, so every instance shares them. */
export function defineRateLimit(options: RateLimitOptions): RateLimit {
  const getLimiter = memoizeByInstance(
    (db: Database | Transaction) =>
      new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'client',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: options.name,
        points: options.maxCount,
        duration: options.windowMs / SECOND_MS,
      }),
  );

  return {
    async consume(db, key, count = 1) {
      try {
        await getLimiter(db).consume(hashToken(key), count);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        throw new RateLimitError(
          `${options.message} Try again in ${formatRetryDelay(error.msBeforeNext)}.`,
          Math.ceil(error.msBeforeNext / SECOND_MS),
        );
      }
    },
    async refund(db, key) {
      await getLimiter(db).reward(hashToken(key));
    },
  };
}
