import { isTimeSlot } from '@craftsman/domain/agenda/appointment-time';
import type { Bar } from '@craftsman/domain/agenda/layout-bars';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { APPOINTMENT_APPEARANCES } from './appointment-appearances';
import { formatAppointmentLabel } from './format-appointment';

const LANE_GAP = 2;
const BAR_RADIUS = 5;

interface AppointmentBarProps {
  bar: Bar;
  /** The number of days in the row that contains the bar. */
  columnCount: number;
  laneHeight: number;
  /** A compact bar is too small for a finger, so a press goes to the day beneath it. */
  compact?: boolean;
}

/** Positions itself absolutely in its row. */
export const AppointmentBar = memo(function AppointmentBar({
  bar,
  columnCount,
  laneHeight,
  compact,
}: AppointmentBarProps): ReactNode {
  const localization = useLocalization();
  const { appointment } = bar;
  const { tone, icon } = APPOINTMENT_APPEARANCES[appointment.type];
  const toneColors = useTheme().tones[tone];
  const frameStyle: ViewStyle = {
    top: bar.laneIndex * laneHeight,
    height: laneHeight - LANE_GAP,
    start: `${(100 * bar.dayIndex) / columnCount}%`,
    end: `${100 - (100 * (bar.dayIndex + bar.dayCount)) / columnCount}%`,
    backgroundColor: toneColors.background,
  };
  const barStyle = [
    styles.bar,
    !bar.continuesBefore && styles.roundedStart,
    !bar.continuesAfter && styles.roundedEnd,
    frameStyle,
  ];

  if (compact) {
    return (
      <View aria-hidden testID="appointment-bar" style={[barStyle, styles.compactBar]}>
        {appointment.type === 'deadline' && <Icon glyph={icon} color={toneColors.text} size={9} />}
        <Text tone={tone} bold style={styles.compactTitle}>
          {appointment.title}
        </Text>
      </View>
    );
  }

  const showsTime = isTimeSlot(appointment) && appointment.type !== 'deadline';
  const time = showsTime && localization.formats.formatTime(appointment.start);
  return (
    <Touchable
      testID="appointment-bar"
      href={`/appointments/${appointment.id}`}
      aria-label={formatAppointmentLabel(appointment, [time, appointment.title], localization)}
      style={barStyle}
    >
      {showsTime ? (
        <Text variant="caption" tone={tone} numeric>
          {time}
        </Text>
      ) : (
        <Icon glyph={icon} color={toneColors.text} size={13} />
      )}
      <Text variant="caption" tone={tone} bold numberOfLines={1}>
        {appointment.title}
      </Text>
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    overflow: 'hidden',
    outlineOffset: -2,
  },
  roundedStart: {
    marginStart: LANE_GAP,
    borderTopStartRadius: BAR_RADIUS,
    borderBottomStartRadius: BAR_RADIUS,
  },
  roundedEnd: {
    marginEnd: LANE_GAP,
    borderTopEndRadius: BAR_RADIUS,
    borderBottomEndRadius: BAR_RADIUS,
  },
  compactBar: { gap: 2, paddingHorizontal: 3, pointerEvents: 'none' },
  // The bar clips the title after its first line. An ellipsis would take a third of a day's width.
  compactTitle: { alignSelf: 'flex-start', minWidth: 0, fontSize: 11, lineHeight: 15 },
});
