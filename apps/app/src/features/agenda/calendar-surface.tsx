import { shiftDate } from '@craftsman/domain/agenda/calendar-days';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { PanResponder, StyleSheet, type ViewProps } from 'react-native';
import { Card } from '../../ui/card';
import { useTheme } from '../../ui/theme';
import type { AgendaProps } from './use-agenda-state';

const SWIPE_START_DISTANCE = 24;

/** The card around a calendar grid. A horizontal swipe turns to the previous or the next period. */
export function CalendarSurface({
  agenda: { date, view },
  style,
  children,
}: AgendaProps & Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { direction } = useTheme();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease(_event, { dx }) {
          const stepCount = Math.sign(direction === 'rtl' ? dx : -dx);
          router.setParams({ date: shiftDate(date, view, stepCount) });
        },
      }),
    [date, view, direction],
  );

  return (
    <Card {...panHandlers} style={[styles.surface, style]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  surface: { padding: 0, gap: 0, overflow: 'hidden', userSelect: 'none' },
});
