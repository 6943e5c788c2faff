import { getMonthRange } from '@craftsman/domain/agenda/calendar-days';
import { createHoursSheet, type WorkerHours } from '@craftsman/domain/team/hours-sheet';
import type { StoreReader } from '../store/store';
import { listWorkers } from './workers';

/** Loads the hours per worker for the month of `date`. */
export async function loadHoursSheet(store: StoreReader, date: string): Promise<WorkerHours[]> {
  const { firstDay, lastDay } = getMonthRange(date);
  const reports = await store.list('workReports', 'byDate', { from: firstDay, to: lastDay });
  const projects = await store.getMany(
    'projects',
    reports.map((report) => report.projectId),
  );
  return createHoursSheet(
    reports.map((report) => ({
      ...report,
      projectTitle: projects.get(report.projectId)?.title ?? '',
    })),
    await listWorkers(store),
  );
}
