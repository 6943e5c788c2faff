import { createAppointmentDefaults } from '@craftsman/domain/agenda/appointment-form';
import type { AppointmentFields } from '@craftsman/domain/records/appointment';
import type { Worker } from '@craftsman/domain/records/worker';
import { createTimeEntry } from '@craftsman/domain/reports/report-entries';
import { suggestWorkerColor } from '@craftsman/domain/team/worker-form';
import { addDays } from '@craftsman/domain/time/plain-date';
import { prepareSigning, signReport } from '../../src/data/reports/sign-report';
import { createReport, updateReport } from '../../src/data/reports/work-reports';
import { getToday } from '../../src/data/store/record-commands';
import type { Store } from '../../src/data/store/store';
import { buildSignatureInput } from '../../test/signature-builders';
import type { SampleDirectory } from './sample-directory';
import { shiftClock } from './shift-clock';

const PETER = 'Peter Aebi';
const LUCA = 'Luca Bianchi';
const ARTA = 'Arta Krasniqi';
const NOAH = 'Noah Gerber';
const HOURLY_RATES = { [PETER]: '110', [LUCA]: '95', [ARTA]: '95', [NOAH]: '45' };

type ProjectKey = keyof SampleDirectory['projects'];

/** Days count from today. Without `times`, the appointment lasts all day. */
interface SampleAppointment extends Pick<AppointmentFields, 'title' | 'type'> {
  project?: ProjectKey;
  days: [first: number, last?: number];
  times?: [start: string, end: string];
  crew?: string[];
}

interface SampleReport {
  project: ProjectKey;
  day: number;
  description: string;
  hoursByWorker: Record<string, string>;
  material?: [item: keyof SampleDirectory['catalogItems'], quantity: string];
  signerName?: string;
  isExtraWork?: boolean;
}

// prettier-ignore
const APPOINTMENTS: SampleAppointment[] = [
  { title: 'Treppenhaus Aare', type: 'job', project: 'staircase', days: [-4, -2], crew: [PETER, ARTA] },
  { title: 'Wohnung Müller', type: 'job', project: 'apartment', days: [-3, 4], crew: [LUCA, NOAH] },
  { title: 'Geländer lackieren', type: 'site', project: 'staircase', days: [0], times: ['07:30', '12:00'], crew: [ARTA] },
  { title: 'Fassade ausmessen', type: 'quoteVisit', project: 'facade', days: [0], times: ['10:00', '11:30'], crew: [PETER] },
  { title: 'Tapeten auswählen', type: 'quoteVisit', project: 'nursery', days: [0], times: ['16:00', '17:00'], crew: [PETER] },
  { title: 'Wohnungsabgabe', type: 'deadline', project: 'apartment', days: [5] },
  { title: 'Türen 3. OG', type: 'site', project: 'staircase', days: [6], times: ['07:30', '16:30'], crew: [LUCA, ARTA] },
  { title: 'Abnahme', type: 'site', project: 'staircase', days: [7], times: ['14:00', '15:00'], crew: [PETER] },
  { title: 'Kinderzimmer Walker', type: 'job', project: 'nursery', days: [11, 12], crew: [ARTA] },
  { title: 'Gerüst bestellen', type: 'deadline', project: 'facade', days: [13] },
  { title: 'Fassade Gasthof Bären', type: 'job', project: 'facade', days: [17, 31], crew: [LUCA, ARTA, NOAH] },
  { title: 'MWST-Abrechnung', type: 'deadline', days: [21] },
];

const REPORTS: SampleReport[] = [
  {
    project: 'staircase',
    day: -4,
    description: 'Wände EG bis 2. OG gewaschen und grundiert.',
    hoursByWorker: { [PETER]: '4', [ARTA]: '8.5' },
    signerName: 'Marc Stettler',
  },
  {
    project: 'staircase',
    day: -2,
    description: 'Erster Anstrich EG bis 2. OG.',
    hoursByWorker: { [PETER]: '6', [ARTA]: '8' },
    material: ['paint', '20'],
  },
  {
    project: 'apartment',
    day: -3,
    description: 'Böden abgedeckt, Dübellöcher gespachtelt.',
    hoursByWorker: { [LUCA]: '8', [NOAH]: '8' },
    material: ['filler', '3'],
    signerName: 'Regula Müller',
  },
  {
    project: 'apartment',
    day: -2,
    description: 'Wasserfleck an der Badezimmerdecke isoliert.',
    hoursByWorker: { [LUCA]: '2.5' },
    signerName: 'Regula Müller',
    isExtraWork: true,
  },
  {
    project: 'apartment',
    day: -1,
    description: 'Decken und Wände gestrichen.',
    hoursByWorker: { [LUCA]: '8.5', [NOAH]: '8' },
    material: ['paint', '15'],
    signerName: 'Regula Müller',
  },
];

interface SampleContext extends SampleDirectory {
  team: Worker[];
}

async function insertAppointment(
  store: Store,
  { team, projects }: SampleContext,
  { title, type, project, days, times, crew = [] }: SampleAppointment,
): Promise<void> {
  const today = getToday(store);
  const [firstDay, lastDay = firstDay] = days;
  const [startTime, endTime] = times ?? ['08:00', '17:00'];
  await store.insert('appointments', {
    ...createAppointmentDefaults(`${addDays(today, firstDay)}T${startTime}`),
    ...(project && { projectId: projects[project].id, customerId: projects[project].customerId }),
    title,
    type,
    end: `${addDays(today, lastDay)}T${endTime}`,
    allDay: times === undefined,
    workerIds: team.filter(({ name }) => crew.includes(name)).map(({ id }) => id),
  });
}

async function insertReport(
  store: Store,
  { team, projects, catalogItems }: SampleContext,
  { project, description, hoursByWorker, material, signerName, isExtraWork = false }: SampleReport,
): Promise<void> {
  const timeEntries = team.flatMap((worker, position) => {
    const hours = hoursByWorker[worker.name];
    return hours ? [{ ...createTimeEntry(store.createId(), worker, []), position, hours }] : [];
  });
  const materials = (material ? [material] : []).map(([item, qty], position) => {
    const { name, unit, unitPrice, vatRate } = catalogItems[item];
    return { id: store.createId(), position, description: name, qty, unit, unitPrice, vatRate };
  });
  const { id } = await createReport(store, projects[project].id, getToday(store));
  await updateReport(store, id, () => ({ description, isExtraWork, timeEntries, materials }));
  if (signerName)
    await signReport(store, await prepareSigning(store, id), buildSignatureInput(signerName));
}

/** Inserts the team, its appointments and its work reports. */
export async function insertSampleSite(store: Store, directory: SampleDirectory): Promise<void> {
  const team: Worker[] = [];
  for (const [name, hourlyRate] of Object.entries(HOURLY_RATES)) {
    team.push(await store.insert('workers', { name, hourlyRate, color: suggestWorkerColor(team) }));
  }
  const context = { ...directory, team };
  for (const appointment of APPOINTMENTS) await insertAppointment(store, context, appointment);
  for (const report of REPORTS) await insertReport(shiftClock(store, report.day), context, report);
}
