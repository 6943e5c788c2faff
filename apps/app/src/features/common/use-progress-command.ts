import type { Result } from '@craftsman/domain/result';
import { useState } from 'react';
import type { Store } from '../../data/store/store';
import { useCommand } from './use-command';

type ProgressCommand<Value> = (
  store: Store,
  onProgress: (fraction: number) => void,
) => Promise<Value>;

interface ProgressCommandState {
  /** From 0 to 1, or `undefined` while no command runs. */
  progress: number | undefined;
  runWithProgress: <Value>(command: ProgressCommand<Value>) => Promise<Result<Value>>;
}

/** Like `useCommand`, for long commands that report their progress. */
export function useProgressCommand(): ProgressCommandState {
  const runCommand = useCommand();
  const [progress, setProgress] = useState<number>();
  return {
    progress,
    async runWithProgress(command) {
      setProgress(0);
      // Rounding limits the number of renders to 100.
      const result = await runCommand(command, (fraction: number) =>
        setProgress(Math.round(fraction * 100) / 100),
      );
      setProgress(undefined);
      return result;
    },
  };
}
