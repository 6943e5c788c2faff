import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { listRunningTimers, stopTimer } from '../../data/reports/report-timers';
import { useQuery } from '../../data/store/use-query';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';
import { TimerText } from './timer-field';

/** Links to each report with a running timer, so that none is forgotten. */
export function RunningTimers(): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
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
          // A signed report has no editor in which the timer could be stopped.
          action={
            timer.isReportSigned ? (
              <IconButton
                label={t('reports.stopTimer')}
                icon={CircleStop}
                onPress={() => runCommand(stopTimer, timer)}
              />
            ) : undefined
          }
        />
      ))}
    </ListCard>
  );
}
