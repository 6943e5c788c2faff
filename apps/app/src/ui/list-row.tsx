import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, SPACING, useTheme } from './theme';
import { Touchable, type PressTarget } from './touchable';

interface ListRowProps extends PressTarget {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Replaces the chevron. In a pressable row it must not contain a control: use `action`. */
  trailing?: ReactNode;
  /** A control beside the pressable area. */
  action?: ReactNode;
  /** Stands below the subtitle. */
  children?: ReactNode;
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  children,
  selected,
  destructive,
  ...pressProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const chevron = pressProps.href !== undefined && !action && <Icon glyph={ChevronRight} />;
  const content = (
    <>
      {icon ? <Icon glyph={icon} color={destructive ? colors.danger : colors.primary} /> : leading}
      <Row flex={1} wrap justify="flex-end">
        <Column style={styles.texts}>
          <Text numberOfLines={2} color={destructive ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="secondaryText" numberOfLines={4}>
              {subtitle}
            </Text>
          )}
          {children}
        </Column>
        {trailing}
      </Row>
      {trailing === undefined && chevron}
    </>
  );

  return (
    <View style={[styles.container, selected && styles.selected]}>
      {(pressProps.href ?? pressProps.onPress) ? (
        <Touchable {...pressProps} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.selected },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: controlHeight + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    outlineOffset: -3,
  },
  // With large text, `trailing` moves below the texts rather than squeezing them.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 132, minWidth: 'auto', maxWidth: '100%' },
  title: { fontWeight: '500' },
  action: { marginEnd: SPACING.sm },
}));
