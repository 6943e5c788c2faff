import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, RADIUS } from '../../ui/theme';

export interface DayNumberProps {
  date: string;
  isToday: boolean;
  isSelected?: boolean;
  isOutsideMonth?: boolean;
}

export function DayNumber({
  date,
  isToday,
  isSelected,
  isOutsideMonth,
}: DayNumberProps): ReactNode {
  const styles = useStyles();
  const color = isOutsideMonth ? 'placeholder' : 'text';
  return (
    <View style={[styles.frame, isToday && styles.today, isSelected && styles.selected]}>
      <Text
        variant="caption"
        color={isToday ? 'onPrimary' : color}
        bold={!isOutsideMonth}
        numeric
        maxFontSizeMultiplier={1.4}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  today: { backgroundColor: colors.primary },
}));
