import type { Appointment } from '../records/appointment';
import {
  compareAppointments,
  countMinutes,
  getDatePart,
  getMinuteOfDay,
  isTimeSlot,
  MINUTES_PER_DAY,
} from './appointment-time';

/** A shorter appointment is drawn with this duration, so that it can be read and pressed. */
const MIN_SLOT_MINUTES = 45;

export interface TimeSlot {
  appointment: Appointment;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

function createTimeSlot(appointment: Appointment): TimeSlot {
  const startMinute = Math.min(
    getMinuteOfDay(appointment.start),
    MINUTES_PER_DAY - MIN_SLOT_MINUTES,
  );
  const endMinute = startMinute + Math.max(countMinutes(appointment), MIN_SLOT_MINUTES);
  return { appointment, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
}

/** Positions the timed appointments of `date`. Those that overlap share the width in columns. */
export function layoutTimeSlots(appointments: Appointment[], date: string): TimeSlot[] {
  const slots = appointments
    .filter((appointment) => getDatePart(appointment.start) === date && isTimeSlot(appointment))
    .sort(compareAppointments)
    .map(createTimeSlot);

  let cluster: TimeSlot[] = [];
  for (const slot of slots) {
    const usedColumns = cluster
      .filter((other) => other.endMinute > slot.startMinute)
      .map((other) => other.columnIndex);
    while (usedColumns.includes(slot.columnIndex)) slot.columnIndex += 1;

    cluster = usedColumns.length === 0 ? [slot] : [...cluster, slot];
    const columnCount = Math.max(...cluster.map((member) => member.columnIndex)) + 1;
    for (const member of cluster) member.columnCount = columnCount;
  }
  return slots;
}
