import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { createStyles, SPACING, useTheme, type Tone } from './theme';

export interface BadgeAppearance {
  tone: Tone;
  icon: IconGlyph;
}

/** A status, always as icon plus word. */
export function Badge({ label, tone, icon }: BadgeAppearance & { label: string }): ReactNode {
  const { tones, fontSizes } = useTheme();
  const toneStyles = useToneStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, toneStyles[tone]]}>
        <Icon glyph={icon} color={tones[tone].text} size={fontSizes.caption} />
        <Text variant="caption" tone={tone} bold>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useToneStyles = createStyles(({ tones }) =>
  Object.fromEntries(
    Object.entries(tones).map(([name, { background }]) => [name, { backgroundColor: background }]),
  ),
);

const styles = StyleSheet.create({
  // Keeps the badge as wide as its content in both a row and a column.
  container: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
});
