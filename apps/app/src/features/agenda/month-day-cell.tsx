import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DayNumber, type DayNumberProps } from './day-number';

interface MonthDayCellProps extends DayNumberProps {
  appointmentCount: number;
  hiddenCount: number;
}

export const MonthDayCell = memo(function MonthDayCell({
  appointmentCount,
  hiddenCount,
  ...day
}: MonthDayCellProps): ReactNode {
  const { t, formats } = useLocalization();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={day.isSelected}
      aria-current={day.isToday ? 'date' : undefined}
      aria-label={joinNonEmpty([
        formats.formatLongDate(day.date),
        appointmentCount > 0 && t('agenda.appointmentCount', { number: appointmentCount }),
      ])}
      onPress={() => router.setParams({ date: day.date })}
      style={[styles.day, day.isSelected && styles.selectedDay]}
    >
      <DayNumber {...day} />
      {hiddenCount > 0 && (
        <Text color="primary" bold numeric maxFontSizeMultiplier={1.4} style={styles.hiddenCount}>
          {isolateLeftToRight(`+${hiddenCount}`)}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, hasSplitView }) => ({
  day: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: hasSplitView ? 4 : 2,
    paddingEnd: hasSplitView ? SPACING.sm : 4,
    borderStartWidth: 1,
    borderColor: colors.divider,
    outlineOffset: -3,
  },
  selectedDay: { backgroundColor: colors.hover },
  hiddenCount: { marginTop: SPACING.xs, fontSize: hasSplitView ? 12 : 11, lineHeight: 16 },
}));
