import type { Appointment } from '../records/appointment';
import { compareAppointments, getCoveredRange, overlapsRange } from './appointment-time';
import { isInRange, listDays, type DateRange } from './calendar-days';

/** The part of an appointment that lies in one calendar row. */
export interface Bar {
  appointment: Appointment;
  dayIndex: number;
  dayCount: number;
  laneIndex: number;
  continuesBefore: boolean;
  continuesAfter: boolean;
}

interface BarLayout {
  bars: Bar[];
  days: { date: string; appointmentCount: number; hiddenCount: number }[];
}

/** Multi-day bars and deadlines get lanes first, so a crowded day hides them last. */
function getLanePriority(appointment: Appointment): number {
  const { firstDay, lastDay } = getCoveredRange(appointment);
  if (firstDay !== lastDay) return 0;
  return appointment.type === 'deadline' ? 1 : 2;
}

function overlapsDays(bar: Bar, dayIndex: number, dayCount: number): boolean {
  return bar.dayIndex < dayIndex + dayCount && dayIndex < bar.dayIndex + bar.dayCount;
}

/** Gives each appointment in `row` one unbroken bar. Bars beyond `maxLaneCount` count as hidden. */
export function layoutBars(
  appointments: Appointment[],
  row: DateRange,
  maxLaneCount: number,
): BarLayout {
  const dates = listDays(row);
  const sortedAppointments = appointments
    .filter((appointment) => overlapsRange(appointment, row))
    .sort(
      (left, right) =>
        getLanePriority(left) - getLanePriority(right) || compareAppointments(left, right),
    );

  const bars: Bar[] = [];
  for (const appointment of sortedAppointments) {
    const covered = getCoveredRange(appointment);
    const dayIndex = dates.findIndex((date) => date >= covered.firstDay);
    const dayCount = dates.filter((date) => isInRange(date, covered)).length;
    const usedLanes = new Set(
      bars.filter((bar) => overlapsDays(bar, dayIndex, dayCount)).map((bar) => bar.laneIndex),
    );
    let laneIndex = 0;
    while (usedLanes.has(laneIndex)) laneIndex += 1;
    bars.push({
      appointment,
      dayIndex,
      dayCount,
      laneIndex,
      continuesBefore: covered.firstDay < row.firstDay,
      continuesAfter: covered.lastDay > row.lastDay,
    });
  }

  return {
    bars: bars.filter((bar) => bar.laneIndex < maxLaneCount),
    days: dates.map((date, dayIndex) => {
      const dayBars = bars.filter((bar) => overlapsDays(bar, dayIndex, 1));
      const hiddenCount = dayBars.filter((bar) => bar.laneIndex >= maxLaneCount).length;
      return { date, appointmentCount: dayBars.length, hiddenCount };
    }),
  };
}
