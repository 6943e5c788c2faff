import {
  getMonthGridRange,
  getMonthRange,
  isInRange,
  shiftDate,
  type DateRange,
} from '@craftsman/domain/agenda/calendar-days';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { useState } from 'react';
import { listAppointments } from '../../data/agenda/appointments';
import type { StoreReader } from '../../data/store/store';
import { useLatestQuery } from '../../data/store/use-query';
import type { AgendaState } from './use-agenda-state';

interface LoadedMonth {
  month: DateRange;
  /** Includes those of other months. */
  appointments: Appointment[];
}

function addAdjacentMonths({ firstDay }: DateRange): DateRange {
  return {
    firstDay: shiftDate(firstDay, 'month', -1),
    lastDay: getMonthRange(shiftDate(firstDay, 'month', 1)).lastDay,
  };
}

async function loadWithAdjacentMonths(
  store: StoreReader,
  month: DateRange,
  firstDayOfWeek: number,
  workerId: string | null,
): Promise<LoadedMonth> {
  const months = addAdjacentMonths(month);
  const range = {
    firstDay: getMonthGridRange(months.firstDay, firstDayOfWeek).firstDay,
    lastDay: getMonthGridRange(months.lastDay, firstDayOfWeek).lastDay,
  };
  return { month, appointments: await listAppointments(store, range, workerId) };
}

/**
 * Returns the month to show. An adjacent month is already loaded, and shows at once. After a longer
 * jump the previous month stays until the selected one has loaded, so that no empty grid flashes.
 */
export function useLoadedMonth(
  { date, workerId }: AgendaState,
  firstDayOfWeek: number,
): LoadedMonth {
  const month = getMonthRange(date);
  const loaded = useLatestQuery(loadWithAdjacentMonths, month, firstDayOfWeek, workerId);
  const [shownMonth, setShownMonth] = useState(month);
  const canShowMonth = !loaded || isInRange(date, addAdjacentMonths(loaded.month));
  if (canShowMonth && shownMonth.firstDay !== month.firstDay) setShownMonth(month);
  return { month: shownMonth, appointments: loaded?.appointments ?? [] };
}
