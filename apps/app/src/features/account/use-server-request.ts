import { ServiceError } from '@craftsman/domain/services/service-error';
import { useCallback, useEffect, useState } from 'react';
import { listProblems } from '../../data/store/list-problems';
import { useLocalization } from '../../ui/localization';

const RETRY_DELAY_MS = 5_000;

type Task = () => Promise<unknown>;

export interface ServerRequest {
  /** Never rejects. It replaces a task that is waiting for a retry. */
  run: (task: Task) => Promise<void>;
  /** Clears the error and cancels a pending retry. */
  reset: () => void;
  errorMessage: string | undefined;
}

/** Runs tasks that call the server. With `retriesWhileOffline`, a task repeats until the server responds. */
export function useServerRequest({ retriesWhileOffline = false } = {}): ServerRequest {
  const { t, translateProblem } = useLocalization();
  const [failure, setFailure] = useState<{ message: string; retryTask?: Task }>();

  const run = useCallback(
    async (task: Task) => {
      setFailure((previous) => previous && { message: previous.message });
      try {
        await task();
        setFailure(undefined);
      } catch (error) {
        if (!(error instanceof ServiceError))
          setFailure({ message: listProblems(error).map(translateProblem).join(' ') });
        else if (error.refusal) setFailure({ message: error.refusal.message });
        else if (retriesWhileOffline)
          setFailure({ message: t('account.retrying'), retryTask: task });
        else setFailure({ message: t('account.unreachable') });
      }
    },
    [retriesWhileOffline, t, translateProblem],
  );

  useEffect(() => {
    const retryTask = failure?.retryTask;
    if (!retryTask) return;
    const timeout = setTimeout(() => void run(retryTask), RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [failure, run]);

  return { run, reset: () => setFailure(undefined), errorMessage: failure?.message };
}
