import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AppointmentDetails } from '../../data/agenda/appointment-details';
import { callPhoneNumber, openMap } from '../../platform/contact-links';
import { Icon, type IconGlyph } from '../../ui/icon';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING, useTheme } from '../../ui/theme';
import { Touchable, type PressTarget } from '../../ui/touchable';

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
  /** The day to write a work report for, or `null` to offer none. */
  reportDate: string | null;
}

/** Reaches the project, a call, the route or the day's work report with one press. */
export function AppointmentActions({
  appointment: { title, projectId, phone, address },
  reportDate,
}: AppointmentActionsProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  if (projectId === null && phone === '' && address === '') return null;
  return (
    <View role="group" aria-label={title} style={styles.bar}>
      {projectId !== null && (
        <ActionButton label={t('fields.project')} icon={HardHat} href={`/projects/${projectId}`} />
      )}
      {phone !== '' && (
        <ActionButton
          label={t('common.call')}
          icon={Phone}
          onPress={() => callPhoneNumber(phone)}
        />
      )}
      {address !== '' && (
        <ActionButton
          label={t('agenda.route')}
          icon={Navigation}
          onPress={() => openMap(address)}
        />
      )}
      {projectId !== null && reportDate !== null && (
        <ActionButton
          label={t('agenda.report')}
          icon={ClipboardList}
          href={`/reports/new?projectId=${projectId}&date=${reportDate}`}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderColor: colors.divider },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    outlineOffset: -3,
  },
}));
