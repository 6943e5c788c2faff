import { isZero } from '../money/decimal';
import type { WorkReportFields } from '../records/work-report';
import { createProblem, type Problem } from '../result';

export function isEmptyReport(report: WorkReportFields): boolean {
  const { description, timeEntries, materials, photoIds } = report;
  return description.trim() === '' && timeEntries.length + materials.length + photoIds.length === 0;
}

/** Lists what prevents signing. The `field` of an entry's problem is `<entry id>/<field name>`. */
export function listSigningProblems(report: WorkReportFields): Problem[] {
  if (isEmptyReport(report)) return [createProblem('emptyReport', { field: 'description' })];
  return [
    ...report.timeEntries
      .filter((entry) => isZero(entry.hours))
      .map((entry) => createProblem('hoursRequired', { field: `${entry.id}/hours` })),
    ...report.materials
      .filter((entry) => entry.description.trim() === '')
      .map((entry) => createProblem('required', { field: `${entry.id}/description` })),
  ];
}
