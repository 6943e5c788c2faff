import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { createStyles, FIXED_COLORS, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  selected: boolean;
  /** The colour of a dot before the label. */
  color?: string;
  onPress: () => void;
}

/** One option of a choice whose options are all visible. */
export function Chip({ label, role, selected, color, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {color !== undefined && (
        <View style={[styles.dot, { backgroundColor: color }]}>
          {selected && <Icon glyph={Check} color={FIXED_COLORS.paper} size={13} />}
        </View>
      )}
      <Text variant="caption" bold color={selected ? 'primary' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: 64,
    maxWidth: 280,
    minHeight: controlHeight,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    outlineOffset: -3,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  dot: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
}));
