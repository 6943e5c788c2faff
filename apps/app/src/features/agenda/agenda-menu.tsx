import { getMonthRange } from '@craftsman/domain/agenda/calendar-days';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { MAX_DATE } from '@craftsman/domain/time/plain-date';
import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Download from 'lucide-react-native/icons/download';
import Funnel from 'lucide-react-native/icons/funnel';
import { useState, type ReactNode } from 'react';
import { listAppointmentDetails } from '../../data/agenda/appointment-details';
import type { Store } from '../../data/store/store';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/fields/date-field';
import { useLocalization } from '../../ui/localization';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { Sheet } from '../../ui/overlays/sheet';
import { useCommand } from '../common/use-command';
import { exportCalendar } from './export-calendar';
import type { AgendaProps } from './use-agenda-state';
import { WorkerFilter } from './worker-filter';

export function AgendaMenu({ agenda }: AgendaProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const [openSheet, setOpenSheet] = useState<'goToDate' | 'filterByWorker'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function exportAgenda(store: Store): Promise<void> {
    const range = { firstDay: getMonthRange(agenda.date).firstDay, lastDay: MAX_DATE };
    const worker = agenda.workers.find(({ id }) => id === agenda.workerId);
    await exportCalendar(
      joinNonEmpty([t('navigation.agenda'), worker?.name], ' '),
      await listAppointmentDetails(store, range, agenda.workerId),
    );
  }

  return (
    <>
      <ActionMenu
        actions={[
          agenda.workers.length > 0 && {
            label: t('agenda.filterByWorker'),
            icon: Funnel,
            onPress: () => setOpenSheet('filterByWorker'),
          },
          {
            label: t('agenda.goToDate'),
            icon: CalendarSearch,
            onPress: () => setOpenSheet('goToDate'),
          },
          { label: t('agenda.export'), icon: Download, onPress: () => runCommand(exportAgenda) },
        ]}
      />
      {openSheet === 'filterByWorker' && (
        <Sheet title={t('agenda.filterByWorker')} onClose={closeSheet}>
          <WorkerFilter
            workers={agenda.workers}
            workerId={agenda.workerId}
            wrap
            onChange={closeSheet}
          />
        </Sheet>
      )}
      {openSheet === 'goToDate' && (
        <Sheet
          title={t('agenda.goToDate')}
          onClose={closeSheet}
          footer={<Button variant="primary" label={t('common.done')} onPress={closeSheet} />}
        >
          <DateField
            label={t('fields.date')}
            value={agenda.date}
            onChange={(date) => router.setParams({ date })}
          />
        </Sheet>
      )}
    </>
  );
}
