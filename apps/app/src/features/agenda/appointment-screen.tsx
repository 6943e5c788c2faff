import {
  appointmentForm,
  checkAppointment,
  createAppointmentDefaults,
} from '@craftsman/domain/agenda/appointment-form';
import { getDatePart } from '@craftsman/domain/agenda/appointment-time';
import { parseCalendarDate } from '@craftsman/domain/agenda/calendar-days';
import type { Appointment, AppointmentFields } from '@craftsman/domain/records/appointment';
import { plainDateTime } from '@craftsman/domain/records/field-types';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { loadAppointmentDetails } from '../../data/agenda/appointment-details';
import type { Store } from '../../data/store/store';
import { useQuery } from '../../data/store/use-query';
import { useRecord } from '../../data/store/use-record';
import { useToday } from '../../data/store/use-today';
import { IconButton } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { useToast } from '../../ui/overlays/toast';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useCommand } from '../common/use-command';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { FormScreen } from '../forms/form-frame';
import { useRecordForm } from '../forms/use-record-form';
import { AppointmentActions } from './appointment-actions';
import { AppointmentFormFields } from './appointment-form-fields';
import { exportCalendar } from './export-calendar';
import { formatPeriod } from './format-appointment';
import type { NewAppointmentParams } from './new-appointment-href';

const DEFAULT_START_TIME = '08:00';

function getAgendaHref({ start }: AppointmentFields): string {
  return `/?date=${getDatePart(start)}`;
}

async function exportAppointment(store: Store, appointment: Appointment): Promise<void> {
  await exportCalendar(appointment.title, await loadAppointmentDetails(store, [appointment]));
}

function HeaderActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const deleteWithUndo = useDeleteWithUndo('appointments');

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(appointment.id, appointment.title)) goBack(getAgendaHref(appointment));
  }

  return (
    <>
      <IconButton
        label={t('agenda.export')}
        icon={Download}
        onPress={() => runCommand(exportAppointment, appointment)}
      />
      <RecordActions onDelete={handleDelete} />
    </>
  );
}

function SavedAppointmentActions({ appointment }: { appointment: Appointment }): ReactNode {
  const today = useToday();
  const details = useQuery(loadAppointmentDetails, [appointment])?.[0];
  return details && <AppointmentActions appointment={details} date={today} />;
}

function AppointmentEditor({ values }: { values: AppointmentFields | Appointment }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const showToast = useToast();
  const appointment = 'id' in values ? values : undefined;
  const appointmentId = appointment?.id ?? null;
  const form = useRecordForm('appointments', {
    recordId: appointmentId,
    definition: appointmentForm,
    checkFields: checkAppointment,
    initialValues: values,
    onSaved(savedAppointment) {
      // The previous screen may show another month, in which nothing visibly changes.
      showToast({
        message: joinNonEmpty([t('common.saved'), formatPeriod(savedAppointment, localization)]),
      });
      goBack(getAgendaHref(savedAppointment));
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(appointment ? 'agenda.appointment' : 'agenda.new')}
      backHref={getAgendaHref(values)}
      actions={appointment && <HeaderActions appointment={appointment} />}
    >
      {appointment && <SavedAppointmentActions appointment={appointment} />}
      <AppointmentFormFields form={form} appointmentId={appointmentId} />
    </FormScreen>
  );
}

export function NewAppointmentScreen(): ReactNode {
  const params = useLocalSearchParams<NewAppointmentParams>();
  const date = parseCalendarDate(params.date, useToday());
  const project = useRecord('projects', params.projectId);
  const worker = useRecord('workers', params.workerId);
  if (project === undefined || worker === undefined) return null;

  const time = plainDateTime.allows(`${date}T${params.time}`) ? params.time : DEFAULT_START_TIME;
  const values = {
    ...createAppointmentDefaults(`${date}T${time}`),
    ...(project && { title: project.title, projectId: project.id, customerId: project.customerId }),
    ...(worker && { workerIds: [worker.id] }),
  };
  return <AppointmentEditor values={values} />;
}

export function AppointmentScreen(): ReactNode {
  return (
    <RouteRecord collection="appointments">
      {(appointment) => <AppointmentEditor values={appointment} />}
    </RouteRecord>
  );
}
