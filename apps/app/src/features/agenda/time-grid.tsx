import { getMinuteOfDay, isTimeSlot } from '@craftsman/domain/agenda/appointment-time';
import { getWeekRange, listDays, type DateRange } from '@craftsman/domain/agenda/calendar-days';
import { layoutBars } from '@craftsman/domain/agenda/layout-bars';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { listAppointments } from '../../data/agenda/appointments';
import { useQuery } from '../../data/store/use-query';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING, useTheme } from '../../ui/theme';
import { AppointmentBar } from './appointment-bar';
import { CalendarSurface } from './calendar-surface';
import { convertMinutesToHeight, DayColumn, FULL_HOURS, HOUR_HEIGHT } from './day-column';
import type { AgendaProps } from './use-agenda-state';
import { WeekStrip } from './week-strip';

const GUTTER_WIDTH = 56;
const WORKDAY_START_MINUTE = 7 * 60;

function AllDayBars({
  appointments,
  range,
}: {
  appointments: Appointment[];
  range: DateRange;
}): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { hasSplitView, controlHeight } = useTheme();
  const laneHeight = hasSplitView ? 28 * fontScale : controlHeight;
  const { bars, days } = layoutBars(appointments, range, Infinity);
  if (bars.length === 0) return null;

  const laneCount = Math.max(...bars.map((bar) => bar.laneIndex)) + 1;
  return (
    <ScrollView style={styles.allDayArea}>
      <View style={[styles.allDayLanes, { height: laneCount * laneHeight }]}>
        {bars.map((bar) => (
          <AppointmentBar
            key={bar.appointment.id}
            bar={bar}
            columnCount={days.length}
            laneHeight={laneHeight}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** The day view and the week view. */
export function TimeGrid({ agenda }: AgendaProps): ReactNode {
  const { formats } = useLocalization();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const range =
    agenda.view === 'week'
      ? getWeekRange(agenda.date, formats.firstDayOfWeek)
      : { firstDay: agenda.date, lastDay: agenda.date };
  const appointments = useQuery(listAppointments, range, agenda.workerId);
  const timedAppointments = appointments?.filter(isTimeSlot) ?? [];
  const allDayAppointments = appointments?.filter((appointment) => !isTimeSlot(appointment)) ?? [];
  const startMinutes = timedAppointments.map((appointment) => getMinuteOfDay(appointment.start));
  const firstMinute = appointments && Math.min(WORKDAY_START_MINUTE, ...startMinutes);

  useEffect(() => {
    if (firstMinute === undefined) return;
    scrollViewRef.current?.scrollTo({ y: convertMinutesToHeight(firstMinute), animated: false });
  }, [firstMinute]);

  return (
    <CalendarSurface agenda={agenda} style={styles.fill}>
      <WeekStrip agenda={agenda} gutterWidth={GUTTER_WIDTH} />
      <AllDayBars appointments={allDayAppointments} range={range} />
      {/* A scroll bar would narrow the columns, and misalign them with the header. */}
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        style={styles.fill}
        contentContainerStyle={styles.columns}
      >
        <View aria-hidden>
          {FULL_HOURS.map((time) => (
            <Text key={time} color="secondaryText" align="center" style={styles.hourLabel}>
              {formats.formatTime(`${agenda.date}T${time}`)}
            </Text>
          ))}
        </View>
        {listDays(range).map((date) => (
          <DayColumn key={date} agenda={agenda} date={date} appointments={timedAppointments} />
        ))}
      </ScrollView>
    </CalendarSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1, outlineOffset: -3 },
  allDayArea: { flexGrow: 0, maxHeight: '35%', borderBottomWidth: 1, borderColor: colors.divider },
  allDayLanes: { marginStart: GUTTER_WIDTH, marginTop: SPACING.xs, marginBottom: 2 },
  columns: { flexDirection: 'row' },
  hourLabel: { width: GUTTER_WIDTH, height: HOUR_HEIGHT, fontSize: 12, lineHeight: 18 },
}));
