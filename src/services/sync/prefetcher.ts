import { onlineManager } from '@tanstack/react-query';
import { logError } from '../../utils/logError';
import { queryClient } from '../cache/queryClient';
import { prefetchOfflineExams } from './offlineExams';

const PREFETCH_DELAY_MS = 500;
const TRIGGER_QUERY_NAMES: unknown[] = ['currentUser', 'examList'];

interface Prefetcher {
  /** Calls within the delay share one run, and runs never overlap. */
  schedulePrefetch(): void;
  stop(): void;
}

/** Prefetches when the user or an exam list loads. A cache reset follows a load of the user. */
export function startPrefetcher(): Prefetcher {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let isStopped = false;

  function runPrefetch(): Promise<void> {
    timer = undefined;
    return prefetchOfflineExams(() => !isStopped && onlineManager.isOnline()).catch(logError);
  }

  function schedulePrefetch(): void {
    if (!isStopped && timer === undefined) {
      timer = setTimeout(() => {
        lastRun = lastRun.then(runPrefetch);
      }, PREFETCH_DELAY_MS);
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    const hasLoaded = event.type === 'updated' && event.action.type === 'success';
    if (hasLoaded && TRIGGER_QUERY_NAMES.includes(event.query.queryKey[0])) {
      schedulePrefetch();
    }
  });

  return {
    schedulePrefetch,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
