import type { Worker } from '@craftsman/domain/records/worker';
import { useState, type ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { listWorkers } from '../../data/team/workers';
import { useLocalization } from '../../ui/localization';
import { PickerSheet } from '../../ui/overlays/picker-sheet';
import { formatUnitPrice } from '../catalog/format-unit-price';
import type { PickerCallbacks } from '../forms/record-picker';
import { NewWorkerSheet } from './worker-form';

/** If the team is empty, it opens with the form for the first worker. */
export function WorkerPicker(callbacks: PickerCallbacks<Worker>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const workers = useQuery(listWorkers);
  const [isCreating, setIsCreating] = useState(false);
  if (!workers) return null;
  if (isCreating || workers.length === 0) return <NewWorkerSheet {...callbacks} team={workers} />;
  return (
    <PickerSheet
      {...callbacks}
      title={t('team.worker')}
      items={workers}
      describeItem={({ name, hourlyRate }) => ({
        title: name,
        subtitle: formatUnitPrice({ unitPrice: hourlyRate, unit: 'h' }, localization),
      })}
      createAction={{ label: t('team.new'), onPress: () => setIsCreating(true) }}
    />
  );
}
