import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import type { AgendaProps } from './use-agenda-state';

interface WorkerFilterProps extends AgendaProps {
  wrap?: boolean;
  onChange?: () => void;
}

export function WorkerFilter({ agenda, wrap, onChange }: WorkerFilterProps): ReactNode {
  const { t } = useLocalization();

  function selectWorker(workerId: string | undefined): void {
    router.setParams({ workerId });
    onChange?.();
  }

  return (
    <Row role="radiogroup" aria-label={t('agenda.filterByWorker')} wrap={wrap}>
      <Chip
        role="radio"
        label={t('team.wholeTeam')}
        selected={agenda.workerId === null}
        onPress={() => selectWorker(undefined)}
      />
      {agenda.workers.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          color={color}
          selected={id === agenda.workerId}
          onPress={() => selectWorker(id)}
        />
      ))}
    </Row>
  );
}
