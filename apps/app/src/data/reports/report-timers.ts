import { updateEntry } from '@craftsman/domain/reports/report-entries';
import { calculateTimerHours, type ReportTimer } from '@craftsman/domain/reports/report-timer';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { Store, StoreReader } from '../store/store';
import { updateReport } from './work-reports';

const TIMER_KEY_PREFIX = 'reportTimer/';

export interface RunningTimer extends ReportTimer {
  workerName: string;
}

/** Lists this device's timers, except those whose time entry was removed or locked meanwhile. */
export async function listRunningTimers(store: StoreReader): Promise<RunningTimer[]> {
  const timers = await store.listLocal<ReportTimer>(TIMER_KEY_PREFIX);
  const reports = await store.getMany(
    'workReports',
    timers.map((timer) => timer.reportId),
  );
  return timers.flatMap((timer) => {
    const report = reports.get(timer.reportId);
    if (!report || report.deleted || report.locked) return [];
    const entry = report.timeEntries.find(({ id }) => id === timer.entryId);
    return entry ? [{ ...timer, workerName: entry.worker }] : [];
  });
}

export async function startTimer(store: Store, reportId: string, entryId: string): Promise<void> {
  const report = await store.get('workReports', reportId);
  const entry = report?.timeEntries.find(({ id }) => id === entryId);
  if (!entry) throw new ProblemError(createProblem('recordNotFound'));
  const startTimeMs = store.getTime();
  const timer: ReportTimer = { reportId, entryId, startTimeMs, initialHours: entry.hours };
  await store.setLocal(TIMER_KEY_PREFIX + entryId, timer);
}

/** Sets the hours rather than adding to them, so repeating it after a crash counts nothing twice. */
export async function stopTimer(store: Store, timer: ReportTimer): Promise<void> {
  const hours = calculateTimerHours(timer, store.getTime());
  await updateReport(store, timer.reportId, ({ timeEntries }) => ({
    timeEntries: updateEntry(timeEntries, timer.entryId, { hours }),
  }));
  await store.removeLocal(TIMER_KEY_PREFIX + timer.entryId);
}
