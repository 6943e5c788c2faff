import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import type { AgendaState } from './use-agenda-state';

interface WorkerFilterProps extends Pick<AgendaState, 'workers' | 'workerId'> {
  wrap?: boolean;
  onChange?: () => void;
}

export const WorkerFilter = memo(function WorkerFilter({
  workers,
  workerId,
  wrap,
  onChange,
}: WorkerFilterProps): ReactNode {
  const { t } = useLocalization();

  function selectWorker(id: string | undefined): void {
    router.setParams({ workerId: id });
    onChange?.();
  }

  return (
    <Row role="radiogroup" aria-label={t('agenda.filterByWorker')} wrap={wrap}>
      <Chip
        role="radio"
        label={t('team.wholeTeam')}
        selected={workerId === null}
        onPress={() => selectWorker(undefined)}
      />
      {workers.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          color={color}
          selected={id === workerId}
          onPress={() => selectWorker(id)}
        />
      ))}
    </Row>
  );
});
