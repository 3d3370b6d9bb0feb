import { setTimeout as delay } from 'node:timers/promises';
import type { Dependencies } from '../context.js';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { applyBackOfficeChanges } from './applyBackOfficeChanges.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';
import { sendOutboxMessages } from './sendOutboxMessages.js';
import { startDueExams } from './startDueExams.js';

interface Job {
  run(dependencies: Dependencies, signal?: AbortSignal): Promise<void>;
  intervalMs: number;
}

/** Every instance runs every job, so each job must be safe to run concurrently. */
export const jobs: Job[] = [
  { run: applyBackOfficeChanges, intervalMs: SECOND_MS },
  { run: startDueExams, intervalMs: SECOND_MS },
  { run: sendOutboxMessages, intervalMs: SECOND_MS / 2 },
  { run: deleteExpiredRows, intervalMs: 10 * MINUTE_MS },
];

async function repeatJob(dependencies: Dependencies, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(dependencies, signal);
    } catch (error) {
      dependencies.logger.error({ err: error, job: job.run.name }, 'Job failed');
    }
    await delay(job.intervalMs, undefined, { signal });
  }
}

/** Returns a function that stops the jobs and resolves when their current runs have finished. */
export function startJobs(dependencies: Dependencies): () => Promise<void> {
  const abortController = new AbortController();
  // An aborted `delay` rejects, which is how each loop ends.
  const completion = Promise.allSettled(
    jobs.map(job => repeatJob(dependencies, job, abortController.signal)),
  );
  return async () => {
    abortController.abort();
    await completion;
  };
}
