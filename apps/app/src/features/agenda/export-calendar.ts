import { createProblem, ProblemError } from '@craftsman/domain/result';
import type { AppointmentDetails } from '../../data/agenda/appointment-details';
import { exportFile } from '../../platform/export-file';

export async function exportCalendar(
  baseName: string,
  appointments: AppointmentDetails[],
): Promise<void> {
  if (appointments.length === 0) throw new ProblemError(createProblem('noAppointmentsToExport'));
  const { createCalendarFile } = await import('@craftsman/paperwork/exports/calendar-file');
  const bytes = createCalendarFile(appointments);
  await exportFile({ name: `${baseName}.ics`, mime: 'text/calendar', bytes });
}
