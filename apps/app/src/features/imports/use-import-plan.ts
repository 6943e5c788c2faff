import type { ImportPlan } from '@craftsman/domain/imports/plan-import';
import { useEffect, useState } from 'react';
import { previewImport, type ImportSource } from '../../data/imports/preview-import';
import { useCommand } from '../common/use-command';

interface PlanState {
  /** `undefined` while the rows are being read. */
  plan?: ImportPlan;
  progress: number;
}

/** Plans the import of `source`, and again whenever `source` changes. */
export function useImportPlan(source: ImportSource): PlanState {
  const runCommand = useCommand();
  const [state, setState] = useState<PlanState & { source: ImportSource }>();

  useEffect(() => {
    const controller = new AbortController();
    const showProgress = (progress: number): void => setState({ source, progress });
    void runCommand(previewImport, source, showProgress, controller.signal).then((result) => {
      if (result.ok && result.value) setState({ source, progress: 1, plan: result.value });
    });
    return () => controller.abort();
  }, [runCommand, source]);

  return state?.source === source ? state : { progress: 0 };
}
