import { getCoveredRange } from '@craftsman/domain/agenda/appointment-time';
import { isInRange } from '@craftsman/domain/agenda/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { AppointmentDetails } from '../../data/agenda/appointment-details';
import { useToday } from '../../data/store/use-today';
import { callPhoneNumber } from '../../platform/contact-links';
import { openRoute } from '../../platform/open-route';
import { Icon, type IconGlyph } from '../../ui/icon';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable, type PressTarget } from '../../ui/touchable';
import { useCommand } from '../common/use-command';

function ActionButton({
  label,
  icon,
  ...pressTarget
}: PressTarget & { label: string; icon: IconGlyph }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable {...pressTarget} style={styles.button}>
      <Icon glyph={icon} color={colors.primary} size={18} />
      <Text variant="caption" color="primary" align="center" bold>
        {label}
      </Text>
    </Touchable>
  );
}

interface AppointmentActionsProps {
  appointment: AppointmentDetails;
  /** The day that a work report would be for. */
  date: string;
  style?: StyleProp<ViewStyle>;
}

/** Reaches the project, a call, the route or the day's work report with one press. */
export function AppointmentActions({
  appointment,
  date,
  style,
}: AppointmentActionsProps): ReactNode {
  const runCommand = useCommand();
  const { t } = useLocalization();
  const styles = useStyles();
  const today = useToday();
  const { title, type, projectId, phone, address } = appointment;
  const isWorkDay =
    (type === 'site' || type === 'job') && isInRange(date, getCoveredRange(appointment));
  if (projectId === null && phone === '' && address === '') return null;
  return (
    <View role="group" aria-label={title} style={[styles.bar, style]}>
      {projectId !== null && (
        <ActionButton label={t('fields.project')} icon={HardHat} href={`/projects/${projectId}`} />
      )}
      {phone !== '' && (
        <ActionButton
          label={t('common.call')}
          icon={Phone}
          onPress={() => runCommand(() => callPhoneNumber(phone))}
        />
      )}
      {address !== '' && (
        <ActionButton
          label={t('agenda.route')}
          icon={Navigation}
          onPress={() => runCommand(() => openRoute(address))}
        />
      )}
      {projectId !== null && isWorkDay && date <= today && (
        <ActionButton
          label={t('agenda.report')}
          icon={ClipboardList}
          href={`/reports/new?projectId=${projectId}&date=${date}`}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
    outlineOffset: -3,
  },
}));
