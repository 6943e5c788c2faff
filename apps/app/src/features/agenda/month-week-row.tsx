import {
  getMonthRange,
  getWeekNumber,
  isInRange,
  type DateRange,
} from '@craftsman/domain/agenda/calendar-days';
import { layoutBars } from '@craftsman/domain/agenda/layout-bars';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AppointmentBar } from './appointment-bar';
import { DayNumber } from './day-number';
import type { AgendaProps } from './use-agenda-state';

export const WEEK_NUMBER_WIDTH = 22;
const COMPACT_SIZES = { headerHeight: 27, laneHeight: 17 };
const REGULAR_SIZES = { headerHeight: 32, laneHeight: 26 };
const MIN_LANE_COUNT = 2;

interface MonthWeekRowProps extends AgendaProps {
  week: DateRange;
  appointments: Appointment[];
}

/** Shows as many lanes of bars as fit in the height that the grid gives it. */
export function MonthWeekRow({ agenda, week, appointments }: MonthWeekRowProps): ReactNode {
  const { t, formats } = useLocalization();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCompact = !useTheme().hasSplitView;
  const [lanesHeight, setLanesHeight] = useState(0);

  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const headerHeight = sizes.headerHeight * fontScale;
  const laneHeight = sizes.laneHeight * fontScale;
  const laneCount = Math.max(MIN_LANE_COUNT, Math.floor(lanesHeight / laneHeight));
  const { bars, days } = layoutBars(appointments, week, laneCount);
  const month = getMonthRange(agenda.date);
  const weekNumber = getWeekNumber(week);

  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        aria-label={t('agenda.weekNumber', { number: weekNumber })}
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={[styles.smallText, styles.weekNumber]}
      >
        {weekNumber}
      </Text>
      <View style={[styles.days, { minHeight: headerHeight + MIN_LANE_COUNT * laneHeight + 1 }]}>
        {days.map(({ date, appointmentCount, hiddenCount }) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === agenda.date}
            aria-current={date === agenda.today ? 'date' : undefined}
            aria-label={joinNonEmpty([
              formats.formatLongDate(date),
              appointmentCount > 0 && t('agenda.appointmentCount', { number: appointmentCount }),
            ])}
            onPress={() => router.setParams({ date })}
            style={[styles.day, date === agenda.date && styles.selectedDay]}
          >
            <Row justify="space-between" style={styles.dayHeader}>
              <DayNumber
                date={date}
                isToday={date === agenda.today}
                isSelected={date === agenda.date}
                isOutsideMonth={!isInRange(date, month)}
              />
              {hiddenCount > 0 && (
                <Text
                  color="primary"
                  bold
                  numeric
                  maxFontSizeMultiplier={1.4}
                  style={styles.smallText}
                >
                  {isolateLeftToRight(`+${hiddenCount}`)}
                </Text>
              )}
            </Row>
          </Touchable>
        ))}
        <View
          onLayout={(event) => setLanesHeight(event.nativeEvent.layout.height)}
          style={[styles.lanes, { top: headerHeight }]}
        >
          {bars.map((bar) => (
            <AppointmentBar
              key={bar.appointment.id}
              bar={bar}
              columnCount={days.length}
              laneHeight={laneHeight}
              compact={isCompact}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, hasSplitView }) => ({
  row: { flexGrow: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider },
  smallText: { fontSize: hasSplitView ? 12 : 11, lineHeight: 16 },
  weekNumber: { width: WEEK_NUMBER_WIDTH, paddingTop: hasSplitView ? 8 : 6 },
  days: { flex: 1, flexDirection: 'row' },
  day: { flex: 1, borderStartWidth: 1, borderColor: colors.divider, outlineOffset: -3 },
  selectedDay: { backgroundColor: colors.hover },
  dayHeader: { gap: 0, padding: hasSplitView ? 4 : 2, paddingEnd: hasSplitView ? SPACING.sm : 4 },
  lanes: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
}));
