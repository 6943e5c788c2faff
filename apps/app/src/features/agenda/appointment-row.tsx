import type { Appointment } from '@craftsman/domain/records/appointment';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { RejectionBadge } from '../sync/rejection-badge';
import { APPOINTMENT_APPEARANCES } from './appointment-appearances';
import { formatPeriod } from './format-appointment';

interface AppointmentRowProps {
  appointment: Appointment;
  /** Replaces the full dates and times. */
  periodText?: string;
  children?: ReactNode;
}

export function AppointmentRow({
  appointment,
  periodText,
  children,
}: AppointmentRowProps): ReactNode {
  const localization = useLocalization();
  const { tone, icon } = APPOINTMENT_APPEARANCES[appointment.type];
  const { background, text } = useTheme().tones[tone];
  return (
    <ListRow
      href={`/appointments/${appointment.id}`}
      leading={
        <View style={[styles.iconTile, { backgroundColor: background }]}>
          <Icon glyph={icon} color={text} />
        </View>
      }
      title={appointment.title}
      subtitle={joinNonEmpty([
        periodText ?? formatPeriod(appointment, localization),
        localization.t(`agenda.types.${appointment.type}`),
      ])}
      trailing={false}
    >
      {children}
      <RejectionBadge recordId={appointment.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  iconTile: { alignSelf: 'flex-start', padding: SPACING.sm, borderRadius: RADIUS.control },
});
