import { isTimeSlot } from '@craftsman/domain/agenda/appointment-time';
import type { Bar } from '@craftsman/domain/agenda/layout-bars';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { useLocalization } from '../../ui/localization';
import { useTheme } from '../../ui/theme';
import { APPOINTMENT_APPEARANCES } from './appointment-appearances';
import { BarView } from './bar-view';
import type { BarViewProps } from './bar-view-props';
import { formatAppointmentLabel } from './format-appointment';

const LANE_GAP = 2;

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
  const color = useTheme().tones[tone].text;
  const isDeadline = appointment.type === 'deadline';
  const frame: BarViewProps['frame'] = {
    top: bar.laneIndex * laneHeight,
    height: laneHeight - LANE_GAP,
    start: `${(100 * bar.dayIndex) / columnCount}%`,
    end: `${100 - (100 * (bar.dayIndex + bar.dayCount)) / columnCount}%`,
  };

  if (compact) {
    return (
      <BarView
        bar={bar}
        tone={tone}
        frame={frame}
        icon={isDeadline && <Icon glyph={icon} color={color} size={9} />}
      />
    );
  }

  const time =
    isTimeSlot(appointment) && !isDeadline && localization.formats.formatTime(appointment.start);
  const link = {
    href: `/appointments/${appointment.id}`,
    'aria-label': formatAppointmentLabel(appointment, [time, appointment.title], localization),
  };
  return (
    <BarView
      bar={bar}
      tone={tone}
      frame={frame}
      link={link}
      time={time}
      icon={!time && <Icon glyph={icon} color={color} size={13} />}
    />
  );
}, isDeepEqual);
