import type { WorkReport } from '@craftsman/domain/records/work-report';
import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import { listSigningProblems } from '@craftsman/domain/reports/signing-problems';
import { useState } from 'react';
import { prepareSigning } from '../../data/reports/sign-report';
import { findPreviousReport, updateReport } from '../../data/reports/work-reports';
import { useQuery } from '../../data/store/use-query';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from '../common/use-command';
import { useFieldErrors } from '../common/use-field-errors';
import { useAutosave, type Autosave } from '../forms/use-autosave';
import { useInvalidInputs, type InvalidInputs } from '../forms/use-invalid-inputs';

export interface ReportEditor extends Autosave<WorkReport>, InvalidInputs {
  /** The source of "Same as last time". */
  previousReport: WorkReport | null;
  /** Returns an error only after an attempt to sign. */
  getFieldError: (field: string) => string | undefined;
  /** Saves and validates the report. Resolves to `null`, after showing why, if it cannot be signed. */
  requestSigning: () => Promise<PrintableReport | null>;
}

export interface ReportEditorProps {
  editor: ReportEditor;
}

export function useReportEditor(storedReport: WorkReport): ReportEditor {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const autosave = useAutosave('workReports', storedReport, updateReport);
  const { id, projectId, date } = autosave.record;
  const invalidInputs = useInvalidInputs(id);
  const previousReport = useQuery(findPreviousReport, { id, projectId, date }) ?? null;
  const [showsProblems, setShowsProblems] = useState(false);
  const getFieldError = useFieldErrors(showsProblems ? listSigningProblems(autosave.record) : []);

  // The text of an entry that another device has removed must not block signing.
  function hasInvalidInput({ timeEntries, materials }: WorkReport): boolean {
    const invalidKeys = Object.keys(invalidInputs.invalidTexts);
    return [...timeEntries, ...materials].some((entry) =>
      invalidKeys.some((key) => key.startsWith(entry.id)),
    );
  }

  async function requestSigning(): Promise<PrintableReport | null> {
    if (!(await autosave.flushEdits())) return null;
    const printable = await runCommand(prepareSigning, id);
    if (!printable.ok) return null;

    const { report } = printable.value;
    if (listSigningProblems(report).length === 0 && !hasInvalidInput(report))
      return printable.value;
    setShowsProblems(true);
    showToast({ message: t('reports.checkFields') });
    return null;
  }

  return { ...autosave, ...invalidInputs, previousReport, getFieldError, requestSigning };
}
