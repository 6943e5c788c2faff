import { getWeekNumber, isInRange, type DateRange } from '@craftsman/domain/agenda/calendar-days';
import { layoutBars } from '@craftsman/domain/agenda/layout-bars';
import type { Appointment } from '@craftsman/domain/records/appointment';
import isDeepEqual from 'fast-deep-equal';
import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, useTheme } from '../../ui/theme';
import { AppointmentBar } from './appointment-bar';
import { MonthDayCell } from './month-day-cell';

export const WEEK_NUMBER_WIDTH = 22;
const COMPACT_SIZES = { headerHeight: 27, laneHeight: 17 };
const REGULAR_SIZES = { headerHeight: 32, laneHeight: 26 };
const MIN_LANE_COUNT = 2;

interface MonthWeekRowProps {
  selectedDate: string | undefined;
  today: string;
  month: DateRange;
  week: DateRange;
  appointments: Appointment[];
}

/** Shows as many lanes of bars as fit in the height that the grid gives it. */
export const MonthWeekRow = memo(function MonthWeekRow({
  selectedDate,
  today,
  month,
  week,
  appointments,
}: MonthWeekRowProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCompact = !useTheme().hasSplitView;
  const [lanesHeight, setLanesHeight] = useState(0);

  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const headerHeight = sizes.headerHeight * fontScale;
  const laneHeight = sizes.laneHeight * fontScale;
  const laneCount = Math.max(MIN_LANE_COUNT, Math.floor(lanesHeight / laneHeight));
  const { bars, days } = layoutBars(appointments, week, laneCount);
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
        style={styles.weekNumber}
      >
        {weekNumber}
      </Text>
      <View style={[styles.days, { minHeight: headerHeight + MIN_LANE_COUNT * laneHeight + 1 }]}>
        {days.map((day, dayIndex) => (
          <MonthDayCell
            key={dayIndex}
            {...day}
            isToday={day.date === today}
            isSelected={day.date === selectedDate}
            isOutsideMonth={!isInRange(day.date, month)}
          />
        ))}
        <View
          onLayout={(event) => setLanesHeight(event.nativeEvent.layout.height)}
          style={[styles.lanes, { top: headerHeight }]}
        >
          {bars.map((bar, barIndex) => (
            // The index as key lets the next month reuse the mounted bars.
            <AppointmentBar
              key={barIndex}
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
}, isDeepEqual);

const useStyles = createStyles(({ colors, hasSplitView }) => ({
  row: { flexGrow: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider },
  weekNumber: {
    width: WEEK_NUMBER_WIDTH,
    paddingTop: hasSplitView ? 8 : 6,
    fontSize: hasSplitView ? 12 : 11,
    lineHeight: 16,
  },
  days: { flex: 1, flexDirection: 'row' },
  lanes: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
}));
