import { overlapsRange } from '@craftsman/domain/agenda/appointment-time';
import {
  getMonthGridRange,
  getWeekRange,
  isInRange,
  listDays,
  splitIntoWeeks,
} from '@craftsman/domain/agenda/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CalendarSurface } from './calendar-surface';
import { MonthWeekRow, WEEK_NUMBER_WIDTH } from './month-week-row';
import type { AgendaProps } from './use-agenda-state';
import { useLoadedMonth } from './use-loaded-month';

export function MonthGrid({ agenda }: AgendaProps): ReactNode {
  const { formats } = useLocalization();
  const { month, appointments } = useLoadedMonth(agenda, formats.firstDayOfWeek);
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
          appointments={appointments.filter((appointment) => overlapsRange(appointment, week))}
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
