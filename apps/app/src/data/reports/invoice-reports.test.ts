import { randomUUID } from 'node:crypto';
import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { describe, expect, it } from 'vitest';
import { issueInvoice } from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { issueDocument } from '../documents/issue-document';
import { convertQuoteToInvoice } from '../documents/quotes';
import { cancelDocument } from '../payments/cancellation';
import { deleteRecord } from '../store/record-commands';
import { addReportsToInvoice, invoiceReports } from './invoice-reports';
import { listUnbilledReports } from './unbilled-reports';
import { deleteReport, updateReport } from './work-reports';

async function openStoreWithReports(...overridesPerReport) {
  const { store, project } = await openSeededStore();
  const reports = await Promise.all(
    overridesPerReport.map((overrides) =>
      store.insert('workReports', buildReportFields({ projectId: project.id, ...overrides })),
    ),
  );
  return { store, projectId: project.id, reportIds: reports.map((report) => report.id) };
}

async function openStoreWithInvoice() {
  const { store, projectId, reportIds } = await openStoreWithReports({});
  const invoice = await invoiceReports(store, projectId, reportIds);
  return { store, projectId, reportIds, invoice };
}

describe('invoiceReports', () => {
  it("writes a report as a section in the customer's language", async () => {
    const { invoice } = await openStoreWithInvoice();
    expect(invoice.lines).toMatchObject([
      { type: 'heading', description: 'Rapport vom 08.01.2027' },
      { type: 'text', description: 'Wohnzimmer gestrichen' },
      { description: 'Arbeit: Luca Bianchi', qty: '4', unit: 'h', unitPrice: '95' },
      { description: 'Dispersion weiss', qty: '5', unit: 'l', unitPrice: '12.4' },
    ]);
  });

  it('sets the period of the work from the reports', async () => {
    const { store, projectId, reportIds } = await openStoreWithReports(
      { date: '2027-01-07' },
      { date: '2027-01-04' },
    );
    expect(await invoiceReports(store, projectId, reportIds)).toMatchObject({
      workStartDate: '2027-01-04',
      workEndDate: '2027-01-07',
    });
  });

  it('bills a report once', async () => {
    const { store, projectId, reportIds } = await openStoreWithInvoice();
    await expect(invoiceReports(store, projectId, reportIds)).rejects.toThrow('reportNotBillable');
  });

  it('refuses reports in different currencies', async () => {
    const { store, projectId, reportIds } = await openStoreWithReports({}, { currency: 'EUR' });
    await expect(invoiceReports(store, projectId, reportIds)).rejects.toThrow(
      'mixedReportCurrencies',
    );
  });

  it('prevents the deletion of the report', async () => {
    const { store, reportIds } = await openStoreWithInvoice();
    await expect(deleteReport(store, reportIds[0])).rejects.toThrow('billedReportNotDeletable');
  });
});

it('addReportsToInvoice appends to what the draft already bills', async () => {
  const { store, projectId, reportIds } = await openStoreWithReports({}, {});
  const draft = await invoiceReports(store, projectId, [reportIds[0]]);
  expect(await addReportsToInvoice(store, projectId, [reportIds[1]], draft.id)).toMatchObject({
    workReportIds: reportIds,
    subtotal: '884.00',
  });
});

describe.each(['project', 'company'])('the unbilled reports of the %s', (scope) => {
  const listUnbilled = ({ store, projectId }) =>
    listUnbilledReports(store, scope === 'project' ? projectId : null);

  it('exclude a report on a draft invoice', async () => {
    expect(await listUnbilled(await openStoreWithInvoice())).toEqual([]);
  });

  it('exclude a conflict copy', async () => {
    const firm = await openStoreWithReports({ conflictOfId: randomUUID() });
    expect(await listUnbilled(firm)).toEqual([]);
  });

  it('include a report whose draft invoice was deleted', async () => {
    const firm = await openStoreWithInvoice();
    await deleteRecord(firm.store, 'documents', firm.invoice.id);
    expect(await listUnbilled(firm)).toHaveLength(1);
  });

  it('include a report whose invoice was cancelled', async () => {
    const firm = await openStoreWithInvoice();
    await issueDocument(firm.store, firm.invoice.id);
    await cancelDocument(firm.store, firm.invoice.id);
    expect(await listUnbilled(firm)).toHaveLength(1);
  });
});

it('issuing removes the reports from the index that the company-wide query reads', async () => {
  const { store, invoice } = await openStoreWithInvoice();
  await issueDocument(store, invoice.id);
  expect(await store.count('workReports', 'withoutInvoice')).toBe(0);
});

it('the company-wide query skips archived projects', async () => {
  const { store, projectId } = await openStoreWithReports({});
  await store.update('projects', projectId, { status: 'archived' });
  expect(await listUnbilledReports(store, null)).toEqual([]);
});

it('the company-wide query lists more than 500 reports', async () => {
  const { store } = await openStoreWithReports(...Array(501).fill({}));
  expect((await listUnbilledReports(store, null)).length).toBe(501);
});

describe("a report that a quote's invoice covers", () => {
  async function openStoreWithQuoteInvoice() {
    const { store, projectId, reportIds } = await openStoreWithReports({});
    const quote = await issueInvoice(store, { kind: 'quote', projectId });
    await issueDocument(store, (await convertQuoteToInvoice(store, quote.id)).id);
    return { store, reportId: reportIds[0] };
  }

  it('leaves the index that the company-wide query reads', async () => {
    const { store } = await openStoreWithQuoteInvoice();
    expect(await store.count('workReports', 'withoutInvoice')).toBe(0);
  });

  it('is unbilled again once it is marked as extra work', async () => {
    const { store, reportId } = await openStoreWithQuoteInvoice();
    await updateReport(store, reportId, () => ({ isExtraWork: true }));
    expect(await listUnbilledReports(store, null)).toHaveLength(1);
  });
});
