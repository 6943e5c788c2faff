import { randomUUID } from 'node:crypto';
import type { AppointmentFields } from '../src/records/appointment';
import type { MaterialEntry, TimeEntry, WorkReportFields } from '../src/records/work-report';
import type { WorkerFields } from '../src/records/worker';
import { createReportFields } from '../src/reports/create-report-fields';

export function buildWorkerFields(overrides: Partial<WorkerFields> = {}): WorkerFields {
  return { name: 'Luca Bianchi', color: '#2563EB', hourlyRate: '95', ...overrides };
}

export function buildAppointmentFields(
  overrides: Partial<AppointmentFields> = {},
): AppointmentFields {
  return {
    title: 'Wände streichen',
    type: 'site',
    projectId: null,
    customerId: null,
    workerIds: [],
    start: '2027-01-08T08:00',
    end: '2027-01-08T12:00',
    allDay: false,
    notes: '',
    ...overrides,
  };
}

export function buildTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: randomUUID(),
    position: 1,
    workerId: null,
    worker: 'Luca Bianchi',
    hours: '4',
    rate: '95',
    ...overrides,
  };
}

export function buildMaterialEntry(overrides: Partial<MaterialEntry> = {}): MaterialEntry {
  return {
    id: randomUUID(),
    position: 1,
    description: 'Dispersion weiss',
    qty: '5',
    unit: 'l',
    unitPrice: '12.4',
    vatRate: '8.1',
    ...overrides,
  };
}

/** An unsigned report of 4 h at 95.00 and 5 l at 12.40, which total 442.00. */
export function buildReportFields(overrides: Partial<WorkReportFields> = {}): WorkReportFields {
  return createReportFields({
    projectId: randomUUID(),
    date: '2027-01-08',
    currency: 'CHF',
    description: 'Wohnzimmer gestrichen',
    timeEntries: [buildTimeEntry()],
    materials: [buildMaterialEntry()],
    ...overrides,
  });
}
