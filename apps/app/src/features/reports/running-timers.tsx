import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { listRunningTimers } from '../../data/reports/report-timers';
import { useQuery } from '../../data/store/use-query';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { TimerText } from './timer-field';

/** Links to each report with a running timer, so that none is forgotten. */
export function RunningTimers(): ReactNode {
  const timers = useQuery(listRunningTimers);
  return (
    <ListCard>
      {timers?.map((timer) => (
        <ListRow
          key={timer.entryId}
          icon={Timer}
          title={timer.workerName}
          trailing={<TimerText timer={timer} />}
          href={`/reports/${timer.reportId}`}
        />
      ))}
    </ListCard>
  );
}
