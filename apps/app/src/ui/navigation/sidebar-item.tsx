import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from '../icon';
import { Text } from '../text';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { Touchable, type PressTarget } from '../touchable';

interface SidebarItemProps extends PressTarget {
  label: string;
  icon: IconGlyph;
  selected?: boolean;
}

export function SidebarItem({
  label,
  icon,
  selected,
  ...pressTarget
}: SidebarItemProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = selected ? 'sidebarSelectedText' : 'sidebarText';
  return (
    <Touchable
      {...pressTarget}
      aria-current={selected ? 'page' : undefined}
      style={[styles.item, selected && styles.selected]}
    >
      <Icon glyph={icon} color={colors[color]} />
      <Text color={color} bold={selected}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: controlHeight,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.sidebarSelected },
}));
