import { listDoubleBookedWorkerIds } from '@craftsman/domain/agenda/double-bookings';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  listAppointmentDetails,
  type AppointmentDetails,
} from '../../data/agenda/appointment-details';
import { useQuery } from '../../data/store/use-query';
import { Badge } from '../../ui/badge';
import { ListCard, Section } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { AppointmentActions } from './appointment-actions';
import { AppointmentRow } from './appointment-row';
import { AssignedWorkers } from './assigned-workers';
import { formatPeriodInDay } from './format-appointment';
import type { AgendaProps } from './use-agenda-state';

interface AppointmentCardProps extends AgendaProps {
  appointment: AppointmentDetails;
  isDoubleBooked: boolean;
}

function AppointmentCard({ agenda, appointment, isDoubleBooked }: AppointmentCardProps): ReactNode {
  const localization = useLocalization();
  const locationText = joinNonEmpty([appointment.customerName, appointment.address]);
  return (
    <ListCard>
      <View>
        <AppointmentRow
          appointment={appointment}
          periodText={formatPeriodInDay(appointment, localization)}
        >
          {locationText !== '' && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {locationText}
            </Text>
          )}
          <AssignedWorkers appointment={appointment} workers={agenda.workers} />
          {isDoubleBooked && (
            <Badge
              tone="warning"
              icon={TriangleAlert}
              label={localization.t('agenda.doubleBooked')}
            />
          )}
        </AppointmentRow>
        <AppointmentActions
          appointment={appointment}
          date={agenda.date}
          style={{ margin: SPACING.xs, marginTop: 0 }}
        />
      </View>
    </ListCard>
  );
}

/** The appointments of the selected day. */
export function DayList({ agenda }: AgendaProps): ReactNode {
  const { t, formats } = useLocalization();
  const { date, workerId } = agenda;
  const loadedAppointments = useQuery(
    listAppointmentDetails,
    { firstDay: date, lastDay: date },
    workerId,
  );
  // The cards render in the background, so that they do not delay the grid beside them.
  const deferredAppointments = useDeferredValue(loadedAppointments);
  const appointments = loadedAppointments && deferredAppointments;
  return (
    <Section title={formats.formatLongDate(date)}>
      {appointments?.map((appointment) => (
        <AppointmentCard
          key={appointment.id}
          agenda={agenda}
          appointment={appointment}
          isDoubleBooked={appointments.some(
            (other) => listDoubleBookedWorkerIds(appointment, other).length > 0,
          )}
        />
      ))}
      {appointments?.length === 0 && (
        <Text color="secondaryText">{t('agenda.nothingPlanned')}</Text>
      )}
    </Section>
  );
}
