import { isPositive, sumDecimals } from '../money/decimal';
import type { WorkReport } from '../records/work-report';
import type { Worker } from '../records/worker';

interface HoursRow extends Pick<WorkReport, 'date' | 'description' | 'isExtraWork' | 'signerName'> {
  entryId: string;
  reportId: string;
  projectTitle: string;
  hours: string;
}

export interface WorkerHours {
  /** The worker's id, or the name if the time entries refer to no worker record. */
  key: string;
  name: string;
  rows: HoursRow[];
  totalHours: string;
}

/** Groups the time entries of `reports` by worker. Rows keep the order of `reports`. */
export function createHoursSheet(
  reports: (WorkReport & { projectTitle: string })[],
  workers: Worker[],
): WorkerHours[] {
  const groups = new Map<string, Pick<WorkerHours, 'name' | 'rows'>>(
    workers.map(({ id, name }) => [id, { name, rows: [] }]),
  );
  for (const report of reports.filter(({ conflictOfId }) => conflictOfId === null)) {
    const { id: reportId, date, description, isExtraWork, signerName, projectTitle } = report;
    const reportColumns = { reportId, date, description, isExtraWork, signerName, projectTitle };
    for (const entry of report.timeEntries.filter(({ hours }) => isPositive(hours))) {
      const key = entry.workerId ?? entry.worker;
      const group = groups.get(key) ?? { name: entry.worker, rows: [] };
      group.rows.push({ ...reportColumns, entryId: entry.id, hours: entry.hours });
      groups.set(key, group);
    }
  }
  return Array.from(groups, ([key, group]) => ({
    ...group,
    key,
    totalHours: sumDecimals(group.rows.map((row) => row.hours)),
  })).filter((workerHours) => workerHours.rows.length > 0);
}
