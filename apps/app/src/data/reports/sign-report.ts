import type { WorkReport } from '@craftsman/domain/records/work-report';
import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import { listSigningProblems } from '@craftsman/domain/reports/signing-problems';
import { assertNoProblems, createProblem, ProblemError } from '@craftsman/domain/result';
import type { SignatureInput } from '@craftsman/domain/signing/signature-input';
import isDeepEqual from 'fast-deep-equal';
import { saveSignature } from '../documents/save-signature';
import type { Store } from '../store/store';
import { loadPrintableReport } from './load-printable-report';
import { listRunningTimers, stopTimer } from './report-timers';
import { updateReport } from './work-reports';

/** Stops the report's timers, and returns what the customer is asked to sign. */
export async function prepareSigning(store: Store, reportId: string): Promise<PrintableReport> {
  for (const timer of await listRunningTimers(store)) {
    if (timer.reportId === reportId) await stopTimer(store, timer);
  }
  const printable = await loadPrintableReport(store, reportId);
  if (!printable) throw new ProblemError(createProblem('recordNotFound'));
  return printable;
}

/** Locks the report as the customer saw it. Rejects if the stored report has changed since. */
export async function signReport(
  store: Store,
  { report, letterhead, chargesVat, photos }: PrintableReport,
  input: SignatureInput,
): Promise<WorkReport> {
  assertNoProblems(listSigningProblems(report));

  const signature = await saveSignature(store, input, report.projectId);
  return updateReport(store, report.id, (storedReport) => {
    if (!isDeepEqual(storedReport.stamps, report.stamps))
      throw new ProblemError(createProblem('documentChanged'));
    return { ...signature, locked: true, snapshot: letterhead, chargesVat, photos };
  });
}
