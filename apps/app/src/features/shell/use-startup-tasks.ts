import { useEffect } from 'react';
import { resumeReconciliation } from '../../sync/records/resume-reconciliation';
import { useCommand } from '../common/use-command';
import { useCachePreload } from './use-cache-preload';

/** Completes the steps that a crash or a closed tab interrupted, and preloads the caches. */
export function useStartupTasks(): void {
  const runCommand = useCommand();
  useCachePreload();
  useEffect(() => {
    void runCommand(resumeReconciliation);
  }, [runCommand]);
}
