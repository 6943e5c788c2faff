import type { Booking } from '@craftsman/domain/agenda/double-bookings';
import type { ReactNode } from 'react';
import { listDoubleBookings } from '../../data/agenda/appointments';
import { useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { formatPeriod } from './format-appointment';

const MAX_MESSAGE_COUNT = 5;

/** A warning only: the appointment can still be saved. */
export function DoubleBookingBanner({ booking }: { booking: Booking }): ReactNode {
  const localization = useLocalization();
  const doubleBookings = useQuery(listDoubleBookings, booking) ?? [];
  const messages = doubleBookings.slice(0, MAX_MESSAGE_COUNT).map(({ workerName, appointment }) =>
    localization.t('agenda.alreadyBooked', {
      name: workerName,
      title: appointment.title,
      period: formatPeriod(appointment, localization),
    }),
  );
  if (doubleBookings.length > MAX_MESSAGE_COUNT) messages.push('…');
  return messages.length > 0 && <Banner tone="warning" message={messages.join('\n')} />;
}
