import type { Worker } from '@craftsman/domain/records/worker';
import { createTimeEntry } from '@craftsman/domain/reports/report-entries';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { listPlannedCrew } from '../../data/reports/planned-crew';
import { listRunningTimers } from '../../data/reports/report-timers';
import { useStore } from '../../data/store/store-context';
import { useQuery } from '../../data/store/use-query';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { usePicker } from '../forms/record-picker';
import { WorkerPicker } from '../team/worker-picker';
import { formatHours } from './format-hours';
import { TimeEntryRow } from './time-entry-row';
import { useEntryList } from './use-entry-list';
import type { ReportEditorProps } from './use-report-editor';

export function TimeEntriesSection({ editor }: ReportEditorProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { createId } = useStore();
  const timers = useQuery(listRunningTimers);
  const { timeEntries, projectId, date } = editor.record;
  const plannedCrew = useQuery(listPlannedCrew, projectId, date) ?? [];
  const previousCrew = editor.previousReport?.timeEntries ?? [];
  const { addEntry, copyEntries } = useEntryList(editor, 'timeEntries');
  const { picker, openPicker } = usePicker(addWorker);
  const isPlannedCrewNew = plannedCrew.some(
    ({ id }) => !previousCrew.some(({ workerId }) => workerId === id),
  );

  function addWorker(worker: Worker): void {
    addEntry(createTimeEntry(createId(), worker, timeEntries));
  }

  function copyPreviousCrew(): void {
    copyEntries(previousCrew);
    if (editor.record.description === '')
      editor.editRecord({ description: editor.previousReport?.description ?? '' });
  }

  return (
    <Section title={t('reports.labor')}>
      <ListCard>
        {timeEntries.map((entry) => (
          <TimeEntryRow
            key={entry.id}
            editor={editor}
            entry={entry}
            timer={timers?.find((timer) => timer.entryId === entry.id)}
          />
        ))}
        {timeEntries.length === 0 && previousCrew.length > 0 && (
          <ListRow
            icon={Copy}
            title={t('reports.sameAsLastTime')}
            subtitle={joinNonEmpty(
              previousCrew.map(
                ({ worker, hours }) => `${worker} ${formatHours(hours, localization)}`,
              ),
            )}
            selected
            onPress={copyPreviousCrew}
          />
        )}
        {timeEntries.length === 0 && isPlannedCrewNew && (
          <ListRow
            icon={CalendarCheck}
            title={t('projects.status.planned')}
            subtitle={joinNonEmpty(plannedCrew.map(({ name }) => name))}
            onPress={() => plannedCrew.forEach(addWorker)}
          />
        )}
        <ListRow icon={Plus} title={t('reports.addWorker')} onPress={openPicker} />
      </ListCard>
      {picker && <WorkerPicker {...picker} />}
    </Section>
  );
}
