import { updateById } from '@craftsman/domain/lists/edit-by-id';
import { isPositive, normalizeDecimal, subtractAmount } from '@craftsman/domain/money/decimal';
import { deriveId } from '@craftsman/domain/records/derive-id';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { createReportFields } from '@craftsman/domain/reports/create-report-fields';
import { calculateTimerHours, type ReportTimer } from '@craftsman/domain/reports/report-timer';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { Store, StoreReader } from '../store/store';
import { updateReport } from './work-reports';

const TIMER_KEY_PREFIX = 'reportTimer/';

export interface RunningTimer extends ReportTimer {
  workerName: string;
  /** Another device has signed the report since the timer was started. */
  isReportSigned: boolean;
}

/** Lists this device's timers, except those whose time entry was removed meanwhile. */
export async function listRunningTimers(store: StoreReader): Promise<RunningTimer[]> {
  const timers = await store.listLocal<ReportTimer>(TIMER_KEY_PREFIX);
  const reports = await store.getMany(
    'workReports',
    timers.map((timer) => timer.reportId),
  );
  return timers.flatMap((timer) => {
    const report = reports.get(timer.reportId);
    if (!report || report.deleted) return [];
    const entry = report.timeEntries.find(({ id }) => id === timer.entryId);
    return entry ? [{ ...timer, workerName: entry.worker, isReportSigned: report.locked }] : [];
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

/** Inserts a report of the same day for the part of `hours` that `signedReport` does not contain. */
async function saveRemainingHours(
  store: Store,
  signedReport: WorkReport,
  entryId: string,
  hours: string,
): Promise<void> {
  const entry = signedReport.timeEntries.find(({ id }) => id === entryId);
  if (!entry) return;
  const remainingHours = normalizeDecimal(subtractAmount(hours, entry.hours));
  if (!isPositive(remainingHours)) return;

  const id = deriveId('remainingHours', entryId);
  const fields = createReportFields({
    ...pickFields(signedReport, [
      'projectId',
      'date',
      'currency',
      'description',
      'isExtraWork',
      'showsPrices',
    ]),
    timeEntries: [{ ...entry, id, hours: remainingHours }],
  });
  await store.insert('workReports', fields, id);
}

/** Sets the hours rather than adding to them, so repeating it after a crash counts nothing twice. */
export async function stopTimer(store: Store, timer: ReportTimer): Promise<void> {
  const hours = calculateTimerHours(timer, store.getTime());
  const report = await store.get('workReports', timer.reportId);
  if (report?.locked) {
    await saveRemainingHours(store, report, timer.entryId, hours);
  } else {
    await updateReport(store, timer.reportId, ({ timeEntries }) => ({
      timeEntries: updateById(timeEntries, timer.entryId, { hours }),
    }));
  }
  await store.removeLocal(TIMER_KEY_PREFIX + timer.entryId);
}
