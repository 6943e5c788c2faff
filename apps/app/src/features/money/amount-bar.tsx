import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADIUS } from '../../ui/theme';

interface AmountBarProps {
  amount: string;
  /** All amounts of the chart. The largest one fills the track. */
  scaleAmounts: string[];
  color: string;
}

/** A bar of a chart. It is hidden from screen readers, so the amount must also stand beside it. */
export function AmountBar({ amount, scaleAmounts, color }: AmountBarProps): ReactNode {
  const styles = useStyles();
  const fraction = Math.max(0, Number(amount)) / Math.max(1, ...scaleAmounts.map(Number));
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.hover },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
