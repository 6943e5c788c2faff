import { createSuccess, type Result } from '@craftsman/domain/result';
import { useCallback } from 'react';
import { listProblems } from '../../data/store/list-problems';
import type { Store } from '../../data/store/store';
import { useStore } from '../../data/store/store-context';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';

export type RunCommand = <Args extends unknown[], Value>(
  command: (store: Store, ...args: Args) => Promise<Value>,
  ...args: Args
) => Promise<Result<Value>>;

/** Returns a function that runs a command on the store. It shows a failure and never rejects. */
export function useCommand(): RunCommand {
  const store = useStore();
  const showToast = useToast();
  const { translateProblem } = useLocalization();
  return useCallback<RunCommand>(
    async (command, ...args) => {
      try {
        return createSuccess(await command(store, ...args));
      } catch (error) {
        const problems = listProblems(error);
        showToast({
          message: [...new Set(problems.map(translateProblem))].join('\n'),
          isError: true,
        });
        return { ok: false, problems };
      }
    },
    [store, showToast, translateProblem],
  );
}
