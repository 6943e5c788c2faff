import { getWeekNumber, getWeekRange, listDays } from '@craftsman/domain/agenda/calendar-days';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DayNumber } from './day-number';
import type { AgendaProps } from './use-agenda-state';

/** The header of the week view and the day view. Pressing a day opens it in the day view. */
export function WeekStrip({
  agenda,
  gutterWidth,
}: AgendaProps & { gutterWidth: number }): ReactNode {
  const { t, formats } = useLocalization();
  const styles = useStyles();
  const week = getWeekRange(agenda.date, formats.firstDayOfWeek);
  return (
    <View style={styles.strip}>
      <Text color="secondaryText" align="center" style={[styles.label, { width: gutterWidth }]}>
        {t('agenda.weekNumber', { number: getWeekNumber(week) })}
      </Text>
      {listDays(week).map((date) => {
        const isSelected = agenda.view === 'day' && date === agenda.date;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-current={date === agenda.today ? 'date' : undefined}
            aria-label={formats.formatLongDate(date)}
            onPress={() => router.setParams({ view: 'day', date })}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text color="secondaryText" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {formats.formatWeekdayHeading(date)}
            </Text>
            <DayNumber date={date} isToday={date === agenda.today} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  label: { maxWidth: '100%', fontSize: 12, lineHeight: 18 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, outlineOffset: -3 },
  selectedDay: { backgroundColor: colors.selected, boxShadow: `inset 0 -2px 0 ${colors.primary}` },
}));
