import { toggleId } from '@craftsman/domain/lists/toggle-id';
import type { Worker } from '@craftsman/domain/records/worker';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { listWorkers } from '../../data/team/workers';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/fields/field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { usePicker } from '../forms/record-picker';
import { NewWorkerSheet } from './worker-form';

interface WorkersFieldProps {
  /** The ids of the chosen workers. */
  value: string[];
  onChange: (workerIds: string[]) => void;
}

export function WorkersField({ value, onChange }: WorkersFieldProps): ReactNode {
  const { t } = useLocalization();
  const workers = useQuery(listWorkers) ?? [];
  const { picker, openPicker } = usePicker(toggleWorker);

  function toggleWorker({ id }: Worker): void {
    onChange(toggleId(value, id));
  }

  return (
    <>
      <Field label={t('navigation.team')}>
        {(ariaProps) => (
          <Row role="group" aria-label={ariaProps['aria-label']} wrap>
            {workers.map((worker) => (
              <Chip
                key={worker.id}
                role="checkbox"
                label={worker.name}
                color={worker.color}
                selected={value.includes(worker.id)}
                onPress={() => toggleWorker(worker)}
              />
            ))}
            <Button variant="plain" icon={Plus} label={t('team.new')} onPress={openPicker} />
          </Row>
        )}
      </Field>
      {picker && <NewWorkerSheet {...picker} team={workers} />}
    </>
  );
}
