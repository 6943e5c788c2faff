import {
  getMonthGridRange,
  getMonthRange,
  getWeekRange,
  isInRange,
  listDays,
  splitIntoWeeks,
  type DateRange,
} from '@craftsman/domain/agenda/calendar-days';
import type { Appointment } from '@craftsman/domain/records/appointment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAppointments } from '../../data/agenda/appointments';
import type { StoreReader } from '../../data/store/store';
import { useLatestQuery } from '../../data/store/use-query';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CalendarSurface } from './calendar-surface';
import { MonthWeekRow, WEEK_NUMBER_WIDTH } from './month-week-row';
import type { AgendaProps } from './use-agenda-state';

interface LoadedMonth {
  month: DateRange;
  appointments: Appointment[];
}

async function loadMonth(
  store: StoreReader,
  month: DateRange,
  firstDayOfWeek: number,
  workerId: string | null,
): Promise<LoadedMonth> {
  const range = getMonthGridRange(month.firstDay, firstDayOfWeek);
  return { month, appointments: await listAppointments(store, range, workerId) };
}

export function MonthGrid({ agenda }: AgendaProps): ReactNode {
  const { formats } = useLocalization();
  const selectedMonth = getMonthRange(agenda.date);
  // The previous month stays until the next has loaded, so that no empty grid flashes in between.
  const { month = selectedMonth, appointments = [] } =
    useLatestQuery(loadMonth, selectedMonth, formats.firstDayOfWeek, agenda.workerId) ?? {};
  const range = getMonthGridRange(month.firstDay, formats.firstDayOfWeek);
  return (
    <CalendarSurface agenda={agenda} style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {listDays(getWeekRange(agenda.date, formats.firstDayOfWeek)).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.weekday}
          >
            {formats.formatWeekdayHeading(date)}
          </Text>
        ))}
      </View>
      {splitIntoWeeks(range).map((week, rowIndex) => (
        // The index as key keeps each row's measured height when the month changes.
        <MonthWeekRow
          key={rowIndex}
          selectedDate={isInRange(agenda.date, week) ? agenda.date : undefined}
          today={agenda.today}
          month={month}
          week={week}
          appointments={appointments}
        />
      ))}
    </CalendarSurface>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  weekdays: { flexDirection: 'row', paddingStart: WEEK_NUMBER_WIDTH, paddingVertical: SPACING.xs },
  weekday: { flex: 1, fontSize: 12 },
});
