import type { DocumentContent } from '../records/document';
import type { WorkReportFields } from '../records/work-report';

export type WorkPeriod = Pick<DocumentContent, 'workStartDate' | 'workEndDate'>;

export const EMPTY_WORK_PERIOD: WorkPeriod = { workStartDate: null, workEndDate: null };

/** Returns the shortest period that contains `period` and the days of `reports`. */
export function extendWorkPeriod(period: WorkPeriod, reports: WorkReportFields[]): WorkPeriod {
  const dates = [period.workStartDate, period.workEndDate, ...reports.map(({ date }) => date)]
    .filter((date) => date !== null)
    .sort();
  return { workStartDate: dates.at(0) ?? null, workEndDate: dates.at(-1) ?? null };
}
