import { shiftDate, type CalendarView } from '@craftsman/domain/agenda/calendar-days';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';

interface DateStepperProps {
  date: string;
  step: CalendarView;
  /** Stands between the two buttons. */
  children: ReactNode;
}

/** Moves the route's `date` parameter back or forward by one `step`. */
export function DateStepper({ date, step, children }: DateStepperProps): ReactNode {
  const { t } = useLocalization();
  const moveDate = (stepCount: number): void =>
    router.setParams({ date: shiftDate(date, step, stepCount) });
  return (
    <Row justify="space-between" style={{ gap: 0 }}>
      <IconButton label={t('agenda.previous')} icon={ChevronLeft} onPress={() => moveDate(-1)} />
      {children}
      <IconButton label={t('agenda.next')} icon={ChevronRight} onPress={() => moveDate(1)} />
    </Row>
  );
}
