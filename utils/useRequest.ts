import { useCallback, useRef, useState } from 'react';
import { common } from '@/constants/copy/common';

export interface Request {
  isBusy: boolean;
  /** What to tell the user about the last failure. */
  problem: string | undefined;
  /** Set after a failure: runs the same work again. */
  retry: (() => void) | undefined;
  isOffline: boolean;
  /** Ignored while other work is running. */
  run(work: () => Promise<unknown>): void;
}

interface Failure {
  error: { isOffline?: boolean; status?: number; message?: string };
  work: () => Promise<unknown>;
}

/** Only the server's messages are written for a person. */
function describe({ isOffline, status, message }: Failure['error']): string {
  if (isOffline) return common.offline;
  return (status && message) || common.failed;
}

/** The state of work that needs the server. */
export function useRequest(): Request {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const isRunning = useRef(false);

  const run = useCallback((work: Failure['work']) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(undefined);
    void work()
      .catch((error: Failure['error']) => setFailure({ error, work }))
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }, []);

  return {
    isBusy,
    run,
    problem: failure && describe(failure.error),
    retry: failure && (() => run(failure.work)),
    isOffline: failure?.error.isOffline === true,
  };
}
