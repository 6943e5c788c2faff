import { useEffect } from 'react';
import { reconcileQueuedInvoices } from '../../data/payments/reconcile-invoice';
import { useCommand } from '../common/use-command';

/** Completes the steps that a crash or a closed tab interrupted. */
export function useStartupTasks(): void {
  const runCommand = useCommand();
  useEffect(() => {
    void runCommand(reconcileQueuedInvoices);
  }, [runCommand]);
}
