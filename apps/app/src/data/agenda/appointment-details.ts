import type { DateRange } from '@craftsman/domain/agenda/calendar-days';
import { formatAddressLine, getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Appointment } from '@craftsman/domain/records/appointment';
import type { StoreReader } from '../store/store';
import { listAppointments } from './appointments';

/** `projectId` is `null` and the texts are empty where the linked record is missing. */
export interface AppointmentDetails extends Appointment {
  projectTitle: string;
  customerName: string;
  phone: string;
  /** The project's site address, or else the customer's address. */
  address: string;
}

export async function loadAppointmentDetails(
  store: StoreReader,
  appointments: Appointment[],
): Promise<AppointmentDetails[]> {
  const projects = await store.getMany(
    'projects',
    appointments.map((appointment) => appointment.projectId),
  );
  const customers = await store.getMany(
    'customers',
    [...appointments, ...projects.values()].map((record) => record.customerId),
  );
  return appointments.map((appointment) => {
    const storedProject = projects.get(appointment.projectId);
    const project = storedProject?.deleted ? undefined : storedProject;
    const customer = customers.get(appointment.customerId ?? project?.customerId ?? null);
    return {
      ...appointment,
      projectId: project?.id ?? null,
      projectTitle: project?.title ?? '',
      customerName: customer ? getCustomerName(customer) : '',
      phone: customer?.phone ?? '',
      address: project?.siteAddress || (customer ? formatAddressLine(customer) : ''),
    };
  });
}

export async function listAppointmentDetails(
  store: StoreReader,
  range: DateRange,
  workerId: string | null,
): Promise<AppointmentDetails[]> {
  return loadAppointmentDetails(store, await listAppointments(store, range, workerId));
}
