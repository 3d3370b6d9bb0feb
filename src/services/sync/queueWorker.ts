import { useQueueStore } from '../../store/queueStore';
import { logError } from '../../utils/logError';
import { getErrorMessage, RequestError } from '../api/RequestError';
import type { QueryPersistence } from '../cache/queryPersistence';
import { sendBatch } from './batchSender';
import { applyOutcomes, selectNextBatch, type Batch } from './queueRules';
import type { WriteQueue } from './writeQueue';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** A flush resolves when nothing more can be sent, or when an attempt has failed. */
export interface QueueWorker {
  flushExam(examId: string): Promise<void>;
  /** Also resets the backoff and the errors of earlier attempts. */
  flushAllExams(): Promise<void>;
  stop(): void;
}

function setSendError(examId: string, message: string | undefined): void {
  useQueueStore.setState(({ sendErrors }) => ({
    sendErrors: { ...sendErrors, [examId]: message },
  }));
}

/** Sends one request at a time per exam. Exams do not wait for each other. */
export function createQueueWorker(
  queue: WriteQueue,
  queryPersistence: QueryPersistence,
): QueueWorker {
  const activeFlushes = new Map<string, Promise<void>>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const retryDelaysMs = new Map<string, number>();

  function findNextBatch(examId: string): Batch | undefined {
    return queue.isOpen() ? selectNextBatch(queue.getItems(), examId) : undefined;
  }

  function scheduleRetry(examId: string, error: unknown): void {
    if (!(error instanceof RequestError)) {
      logError(error);
    }
    setSendError(examId, getErrorMessage(error));
    const delayMs = retryDelaysMs.get(examId) ?? MIN_RETRY_DELAY_MS;
    retryDelaysMs.set(examId, Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
    retryTimers.set(
      examId,
      setTimeout(() => flushExam(examId), delayMs),
    );
  }

  async function sendBatches(firstBatch: Batch): Promise<void> {
    const { examId } = firstBatch;
    try {
      for (let batch: Batch | undefined = firstBatch; batch; batch = findNextBatch(examId)) {
        const { outcomes, cacheResult } = await sendBatch(batch);
        // After a sign-out the items stay stored, and the next session gets the same outcomes.
        if (!queue.isOpen()) {
          return;
        }
        await cacheResult?.(queryPersistence);
        await queue.updateItems(items => applyOutcomes(items, outcomes));
        retryDelaysMs.delete(examId);
        setSendError(examId, undefined);
      }
    } catch (error) {
      if (queue.isOpen()) {
        scheduleRetry(examId, error);
      }
    } finally {
      activeFlushes.delete(examId);
    }
  }

  async function flushExam(examId: string): Promise<void> {
    const batch = findNextBatch(examId);
    if (batch && !activeFlushes.has(examId)) {
      clearTimeout(retryTimers.get(examId));
      activeFlushes.set(examId, sendBatches(batch));
    }
    await activeFlushes.get(examId);
  }

  /** An attempt in flight began before the reconnection or Retry, so its failure does not count. */
  async function restartFlush(examId: string): Promise<void> {
    await activeFlushes.get(examId);
    retryDelaysMs.delete(examId);
    await flushExam(examId);
  }

  return {
    flushExam,
    async flushAllExams() {
      useQueueStore.setState({ sendErrors: {} });
      const examIds = new Set(queue.getItems().map(item => item.examId));
      await Promise.all(Array.from(examIds, restartFlush));
    },
    stop: () => retryTimers.forEach(timer => clearTimeout(timer)),
  };
}
