import { APPOINTMENT_TYPES, type Appointment } from '@craftsman/domain/records/appointment';
import type { ReactNode } from 'react';
import { Field } from '../../ui/fields/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { APPOINTMENT_APPEARANCES } from './appointment-appearances';

interface AppointmentTypeFieldProps {
  value: Appointment['type'];
  onChange: (type: Appointment['type']) => void;
}

/** Shows each type with the icon and the colour that it has in the calendar. */
export function AppointmentTypeField({ value, onChange }: AppointmentTypeFieldProps): ReactNode {
  const { t } = useLocalization();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Field label={t('agenda.type')}>
      {(ariaProps) => (
        <Row {...ariaProps} role="radiogroup" align="stretch" wrap>
          {APPOINTMENT_TYPES.map((type) => {
            const { tone, icon } = APPOINTMENT_APPEARANCES[type];
            const { text, background } = tones[tone];
            const selectedStyle = { borderColor: text, backgroundColor: background };
            return (
              <Touchable
                key={type}
                role="radio"
                aria-checked={type === value}
                onPress={() => onChange(type)}
                style={[styles.option, type === value && selectedStyle]}
              >
                <Icon glyph={icon} color={text} size={18} />
                <Text variant="caption" bold>
                  {t(`agenda.types.${type}`)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, controlHeight, hasSidebar }) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: hasSidebar ? '23.5%' : '48.5%',
    maxWidth: '100%',
    minHeight: controlHeight,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    borderColor: colors.divider,
  },
}));
