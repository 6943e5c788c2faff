import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { BarViewProps } from './bar-view-props';

const BAR_MARGIN = 2;
const BAR_RADIUS = 5;

export function BarView({ bar, tone, frame, link, icon, time }: BarViewProps): ReactNode {
  const { tones } = useTheme();
  const barStyle = [
    styles.bar,
    !bar.continuesBefore && styles.roundedStart,
    !bar.continuesAfter && styles.roundedEnd,
    { ...frame, backgroundColor: tones[tone].background },
  ];

  if (!link) {
    return (
      <View aria-hidden style={[barStyle, styles.compactBar]}>
        {icon}
        <Text tone={tone} bold style={styles.compactTitle}>
          {bar.appointment.title}
        </Text>
      </View>
    );
  }
  return (
    <Touchable {...link} style={barStyle}>
      {icon}
      {!!time && (
        <Text variant="caption" tone={tone} numeric>
          {time}
        </Text>
      )}
      <Text variant="caption" tone={tone} bold numberOfLines={1}>
        {bar.appointment.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    overflow: 'hidden',
    outlineOffset: -2,
  },
  roundedStart: {
    marginStart: BAR_MARGIN,
    borderTopStartRadius: BAR_RADIUS,
    borderBottomStartRadius: BAR_RADIUS,
  },
  roundedEnd: {
    marginEnd: BAR_MARGIN,
    borderTopEndRadius: BAR_RADIUS,
    borderBottomEndRadius: BAR_RADIUS,
  },
  compactBar: { gap: 2, paddingHorizontal: 3, pointerEvents: 'none' },
  // The bar clips the title after its first line. An ellipsis would take a third of a day's width.
  compactTitle: { alignSelf: 'flex-start', minWidth: 0, fontSize: 11, lineHeight: 15 },
});
