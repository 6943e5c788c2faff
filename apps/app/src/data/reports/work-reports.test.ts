import { TEST_TIME_MS } from '@craftsman/domain/test/record-builders';
import { buildReportFields, buildTimeEntry } from '@craftsman/domain/test/site-builders';
import { describe, expect, it } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { buildSignatureInput } from '../../../test/signature-builders';
import { updateCompany } from '../company/company';
import { loadPrintableReport } from './load-printable-report';
import { listRunningTimers, startTimer, stopTimer } from './report-timers';
import { prepareSigning, signReport } from './sign-report';
import {
  createReport,
  deleteReport,
  findPreviousReport,
  resumeOrCreateReport,
  updateReport,
} from './work-reports';

const HOUR_MS = 3_600_000;
const SIGNATURE = buildSignatureInput();

async function openStoreWithReport(overrides = {}) {
  const clock = { timeMs: TEST_TIME_MS };
  const { store, project } = await openSeededStore({}, { getTime: () => clock.timeMs });
  const fields = buildReportFields({ projectId: project.id, ...overrides });
  return { store, project, clock, report: await store.insert('workReports', fields) };
}

async function signStoredReport(store, reportId) {
  return signReport(store, await prepareSigning(store, reportId), SIGNATURE);
}

describe('opening a report', () => {
  it('reuses an empty report of the same day', async () => {
    const { store, project } = await openSeededStore();
    const report = await createReport(store, project.id, '2027-01-08');
    expect(await createReport(store, project.id, '2027-01-08')).toEqual(report);
  });

  it("resumes the day's unsigned report", async () => {
    const { store, project, report } = await openStoreWithReport();
    expect(await resumeOrCreateReport(store, project.id, report.date)).toEqual(report);
  });

  it('does not resume a signed report', async () => {
    const { store, project, report } = await openStoreWithReport();
    await signStoredReport(store, report.id);
    expect((await resumeOrCreateReport(store, project.id, report.date)).id).not.toBe(report.id);
  });

  it('keeps prices hidden if the last report hid them', async () => {
    const { store, project } = await openStoreWithReport({ showsPrices: false });
    expect((await createReport(store, project.id, '2027-01-09')).showsPrices).toBe(false);
  });

  it('"last time" is the latest earlier report that has entries', async () => {
    const { store, project, report } = await openStoreWithReport({ date: '2027-01-05' });
    for (const date of ['2027-01-04', '2027-01-11'])
      await store.insert('workReports', buildReportFields({ projectId: project.id, date }));
    await createReport(store, project.id, '2027-01-07');
    const newReport = await createReport(store, project.id, '2027-01-08');
    expect(await findPreviousReport(store, newReport)).toEqual(report);
  });
});

describe('signing', () => {
  it('stores the name and the local time', async () => {
    const { store, report } = await openStoreWithReport();
    expect(await signStoredReport(store, report.id)).toMatchObject({
      signerName: 'Regula Müller',
      signedAt: '2027-01-08T10:00:00.000+01:00',
    });
  });

  it.each([
    ['an edit', (store, id) => updateReport(store, id, () => ({ timeEntries: [] }))],
    ['a deletion', deleteReport],
    ['a second signature', signStoredReport],
  ])('locks the report against %s', async (_name, runCommand) => {
    const { store, report } = await openStoreWithReport();
    await signStoredReport(store, report.id);
    await expect(runCommand(store, report.id)).rejects.toThrow('recordLocked');
  });

  it('freezes what the report prints from other records', async () => {
    const { store, project, report } = await openStoreWithReport();
    await signStoredReport(store, report.id);
    const expected = await loadPrintableReport(store, report.id);
    await updateCompany(store, { name: 'Aebi AG', vatMethod: 'notRegistered' });
    await store.update('projects', project.id, { title: 'Fassade' });
    expect(await loadPrintableReport(store, report.id)).toEqual(expected);
  });

  it('is refused if the report changed after the customer saw it', async () => {
    const { store, report } = await openStoreWithReport();
    const printable = await prepareSigning(store, report.id);
    await updateReport(store, report.id, () => ({ timeEntries: [buildTimeEntry({ hours: '9' })] }));
    await expect(signReport(store, printable, SIGNATURE)).rejects.toThrow('documentChanged');
  });

  it.each([
    ['emptyReport', { description: ' ', timeEntries: [], materials: [] }],
    ['hoursRequired', { timeEntries: [buildTimeEntry({ hours: '0' })] }],
  ])('is refused with %s', async (code, overrides) => {
    const { store, report } = await openStoreWithReport(overrides);
    await expect(signStoredReport(store, report.id)).rejects.toThrow(code);
  });
});

describe('timer', () => {
  async function runTimerForTwoHours() {
    const { store, report, clock } = await openStoreWithReport();
    await startTimer(store, report.id, report.timeEntries[0].id);
    clock.timeMs += 2 * HOUR_MS;
    return { store, report };
  }

  it('stopping twice counts the time once', async () => {
    const { store, report } = await runTimerForTwoHours();
    const [timer] = await listRunningTimers(store);
    await stopTimer(store, timer);
    await stopTimer(store, timer);
    expect((await store.get('workReports', report.id)).timeEntries).toMatchObject([{ hours: '6' }]);
  });

  it('signing includes the running time', async () => {
    const { store, report } = await runTimerForTwoHours();
    expect((await signStoredReport(store, report.id)).timeEntries).toMatchObject([{ hours: '6' }]);
  });

  async function stopAfterRemoteSigning(signedHours) {
    const { store, report } = await runTimerForTwoHours();
    await updateReport(store, report.id, ({ timeEntries: [entry] }) => ({
      locked: true,
      timeEntries: [{ ...entry, hours: signedHours }],
    }));
    for (const timer of await listRunningTimers(store)) await stopTimer(store, timer);
    return (await store.list('workReports', 'byDate')).filter(({ locked }) => !locked);
  }

  it('moves the hours beyond those signed on another device to a new report', async () => {
    expect(await stopAfterRemoteSigning('4.5')).toMatchObject([
      {
        date: '2027-01-08',
        timeEntries: [{ worker: 'Luca Bianchi', hours: '1.5' }],
        materials: [],
      },
    ]);
  });

  it('adds nothing if the hours signed on another device cover it', async () => {
    expect(await stopAfterRemoteSigning('6')).toEqual([]);
  });

  it('is not listed after its report was deleted', async () => {
    const { store, report } = await runTimerForTwoHours();
    await deleteReport(store, report.id);
    expect(await listRunningTimers(store)).toEqual([]);
  });
});
