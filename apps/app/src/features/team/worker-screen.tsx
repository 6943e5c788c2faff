import type { Worker } from '@craftsman/domain/records/worker';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { listWorkers } from '../../data/team/workers';
import { useLocalization } from '../../ui/localization';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useListBackHref } from '../common/use-back-href';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { FormScreen } from '../forms/form-frame';
import { useWorkerForm, WorkerFormFields } from './worker-form';

function returnToList(): void {
  router.dismissTo('/team');
}

function WorkerEditor({ worker, team }: { worker?: Worker; team?: Worker[] }): ReactNode {
  const { t } = useLocalization();
  const backHref = useListBackHref('/team');
  const deleteWithUndo = useDeleteWithUndo('workers');
  const form = useWorkerForm({ worker, team }, returnToList);

  async function handleDelete({ id, name }: Worker): Promise<void> {
    if (await deleteWithUndo(id, name)) returnToList();
  }

  return (
    <FormScreen
      form={form}
      title={worker?.name ?? t('team.new')}
      backHref={backHref}
      actions={worker && <RecordActions onDelete={() => handleDelete(worker)} />}
    >
      <WorkerFormFields form={form} />
    </FormScreen>
  );
}

export function NewWorkerScreen(): ReactNode {
  const team = useQuery(listWorkers);
  return team && <WorkerEditor team={team} />;
}

export function WorkerScreen(): ReactNode {
  return (
    <RouteRecord collection="workers">{(worker) => <WorkerEditor worker={worker} />}</RouteRecord>
  );
}
