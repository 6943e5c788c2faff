import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, RADIUS } from '../../ui/theme';

interface DayNumberProps {
  date: string;
  isToday: boolean;
  isOutsideMonth?: boolean;
}

export function DayNumber({ date, isToday, isOutsideMonth }: DayNumberProps): ReactNode {
  const styles = useStyles();
  const color = isOutsideMonth ? 'placeholder' : 'text';
  return (
    <View style={[styles.frame, isToday && styles.today]}>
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
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  today: { backgroundColor: colors.primary },
}));
