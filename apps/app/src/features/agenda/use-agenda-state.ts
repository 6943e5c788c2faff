import { parseCalendarDate, type CalendarView } from '@craftsman/domain/agenda/calendar-days';
import type { Worker } from '@craftsman/domain/records/worker';
import { useLocalSearchParams } from 'expo-router';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { listWorkers } from '../../data/team/workers';
import { useTheme } from '../../ui/theme';

export interface AgendaState {
  view: CalendarView;
  /** The views that fit the screen. */
  views: CalendarView[];
  /** The selected day. */
  date: string;
  today: string;
  workers: Worker[];
  /** The worker filter, or `null` for all appointments. */
  workerId: string | null;
}

export interface AgendaProps {
  agenda: AgendaState;
}

/** Reads the route parameters `view`, `date` and `workerId`. An invalid one counts as absent. */
export function useAgendaState(): AgendaState {
  const params = useLocalSearchParams<{ view?: string; date?: string; workerId?: string }>();
  const today = useToday();
  const workers = useQuery(listWorkers);
  const views: CalendarView[] = useTheme().hasSidebar ? ['month', 'week', 'day'] : ['month', 'day'];
  const isWorkerMissing = workers?.every((worker) => worker.id !== params.workerId);
  return {
    view: views.find((view) => view === params.view) ?? 'month',
    views,
    date: parseCalendarDate(params.date, today),
    today,
    workers: workers ?? [],
    workerId: isWorkerMissing ? null : (params.workerId ?? null),
  };
}
