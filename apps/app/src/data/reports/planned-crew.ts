import type { Worker } from '@craftsman/domain/records/worker';
import { listAppointments } from '../agenda/appointments';
import type { StoreReader } from '../store/store';
import { listWorkers } from '../team/workers';

/** Lists the workers whom the agenda assigns to the project on `date`. */
export async function listPlannedCrew(
  store: StoreReader,
  projectId: string,
  date: string,
): Promise<Worker[]> {
  const appointments = await listAppointments(store, { firstDay: date, lastDay: date });
  const workerIds = appointments
    .filter((appointment) => appointment.projectId === projectId)
    .flatMap((appointment) => appointment.workerIds);
  return (await listWorkers(store)).filter((worker) => workerIds.includes(worker.id));
}
