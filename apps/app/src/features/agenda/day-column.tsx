import { getMinuteOfDay } from '@craftsman/domain/agenda/appointment-time';
import { layoutTimeSlots, type TimeSlot } from '@craftsman/domain/agenda/layout-time-slots';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTime } from '../../data/store/use-time';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { APPOINTMENT_APPEARANCES } from './appointment-appearances';
import { AssignedWorkers, listAssignedWorkers } from './assigned-workers';
import { formatAppointmentLabel, formatPeriodInDay } from './format-appointment';
import { getNewAppointmentHref } from './new-appointment-href';
import type { AgendaProps } from './use-agenda-state';

export const HOUR_HEIGHT = 64;
/** `00:00` to `23:00`. */
export const FULL_HOURS = Array.from(
  { length: 24 },
  (_element, hour) => `${String(hour).padStart(2, '0')}:00`,
);
/** A shorter slot has room for one line of title and the time only. */
const MIN_DETAILED_MINUTES = 90;

export function convertMinutesToHeight(minuteCount: number): number {
  return (minuteCount * HOUR_HEIGHT) / 60;
}

function TimeSlotBlock({ agenda, slot }: AgendaProps & { slot: TimeSlot }): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  const { appointment, startMinute, endMinute, columnIndex, columnCount } = slot;
  const { tone } = APPOINTMENT_APPEARANCES[appointment.type];
  const { background, text } = useTheme().tones[tone];
  const isDetailed = endMinute - startMinute >= MIN_DETAILED_MINUTES;
  const period = formatPeriodInDay(appointment, localization);
  const visibleWorkers = isDetailed ? listAssignedWorkers(appointment, agenda.workers) : [];
  const visibleTexts = [appointment.title, period, ...visibleWorkers.map(({ name }) => name)];
  const frameStyle: ViewStyle = {
    top: convertMinutesToHeight(startMinute),
    height: convertMinutesToHeight(endMinute - startMinute),
    start: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };
  return (
    <View style={[styles.slotFrame, frameStyle]}>
      <Touchable
        href={`/appointments/${appointment.id}`}
        aria-label={formatAppointmentLabel(appointment, visibleTexts, localization)}
        style={[styles.slot, { backgroundColor: background, borderColor: text }]}
      >
        <View>
          <Text variant="caption" tone={tone} bold numberOfLines={isDetailed ? 2 : 1}>
            {appointment.title}
          </Text>
          <Text variant="caption" tone={tone} numberOfLines={isDetailed ? 2 : 1}>
            {period}
          </Text>
          {isDetailed && <AssignedWorkers appointment={appointment} workers={agenda.workers} />}
        </View>
      </Touchable>
    </View>
  );
}

function CurrentTimeLine(): ReactNode {
  const styles = useStyles();
  const minuteOfDay = getMinuteOfDay(getLocalInstant(useTime(30_000)));
  return <View style={[styles.currentTime, { top: convertMinutesToHeight(minuteOfDay) }]} />;
}

interface DayColumnProps extends AgendaProps {
  date: string;
  appointments: Appointment[];
}

export function DayColumn({ agenda, date, appointments }: DayColumnProps): ReactNode {
  const styles = useStyles();
  const { workerId } = agenda;
  return (
    <View style={styles.column}>
      {FULL_HOURS.map((time) => (
        // A pointer shortcut for the "New appointment" button, so keyboard and screen reader skip it.
        <Touchable
          key={time}
          aria-hidden
          tabIndex={-1}
          onPress={() => router.push(getNewAppointmentHref({ date, time, workerId }))}
          style={styles.hour}
        />
      ))}
      {layoutTimeSlots(appointments, date).map((slot) => (
        <TimeSlotBlock key={slot.appointment.id} agenda={agenda} slot={slot} />
      ))}
      {date === agenda.today && <CurrentTimeLine />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, borderStartWidth: 1, borderColor: colors.divider },
  hour: { height: HOUR_HEIGHT, borderBottomWidth: 1, borderColor: colors.divider },
  slotFrame: { position: 'absolute', paddingHorizontal: 2, paddingTop: 1, paddingBottom: 2 },
  slot: {
    flex: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderStartWidth: 3,
    borderRadius: 5,
    overflow: 'hidden',
  },
  currentTime: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 2,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
