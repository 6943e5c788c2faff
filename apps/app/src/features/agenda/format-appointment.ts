import {
  getCoveredRange,
  isTimeSlot,
  type AppointmentTime,
} from '@craftsman/domain/agenda/appointment-time';
import type { Appointment } from '@craftsman/domain/records/appointment';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';

function formatTimeRange({ start, end }: AppointmentTime, { formats }: Localization): string {
  return joinNonEmpty([formats.formatTime(start), end > start && formats.formatTime(end)], ' – ');
}

/** Formats the dates and times of an appointment. */
export function formatPeriod(time: AppointmentTime, localization: Localization): string {
  const { formats } = localization;
  const { firstDay, lastDay } = getCoveredRange(time);
  if (time.allDay) return formats.formatDateRange(firstDay, lastDay);
  if (isTimeSlot(time))
    return `${formats.formatDate(firstDay)}, ${formatTimeRange(time, localization)}`;
  return `${formats.formatDateTime(time.start)} – ${formats.formatDateTime(time.end)}`;
}

/** Like `formatPeriod`, but omits the date of a one-day appointment. */
export function formatPeriodInDay(time: AppointmentTime, localization: Localization): string {
  const { firstDay, lastDay } = getCoveredRange(time);
  if (firstDay !== lastDay) return formatPeriod(time, localization);
  return time.allDay ? localization.t('agenda.allDay') : formatTimeRange(time, localization);
}

/**
 * The accessible name of a bar or a time slot, which shows type and time by colour and position.
 * It starts with `visibleTexts`, which is what a user of voice control says.
 */
export function formatAppointmentLabel(
  appointment: Appointment,
  visibleTexts: (string | false)[],
  localization: Localization,
): string {
  return joinNonEmpty([
    ...visibleTexts,
    localization.t(`agenda.types.${appointment.type}`),
    formatPeriod(appointment, localization),
  ]);
}
