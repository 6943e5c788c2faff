import { COMPANY_ID } from '@craftsman/domain/records/company';
import {
  buildCompanyFields,
  buildCustomerFields,
  buildLine,
} from '@craftsman/domain/test/record-builders';
import { buildReportFields, buildTimeEntry } from '@craftsman/domain/test/site-builders';
import { expect, it } from 'vitest';
import { buildSignatureInput } from '../../../test/signature-builders';
import { listRecords } from '../../../test/sync/list-records';
import {
  closeActiveStore,
  createDevice,
  setUpSyncTests,
  syncInOrder,
} from '../../../test/sync/test-devices';
import { deleteCustomer } from '../../data/customers/customers';
import { createDraft, updateDraft } from '../../data/documents/drafts';
import { issueDocument } from '../../data/documents/issue-document';
import { convertQuoteToInvoice } from '../../data/documents/quotes';
import { discardConflictCopy, keepConflictCopy } from '../../data/notices/conflict-copies';
import { listRecordNotices } from '../../data/notices/list-record-notices';
import { listNotices } from '../../data/notices/notices';
import { restoreVersion } from '../../data/notices/restore-version';
import { cancelDocument } from '../../data/payments/cancellation';
import { markInvoicePaid } from '../../data/payments/payments';
import { reconcileQueuedInvoices } from '../../data/payments/reconcile-invoice';
import { prepareSigning, signReport } from '../../data/reports/sign-report';
import { deleteRecord } from '../../data/store/record-commands';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const { createFirm } = setUpSyncTests();

function createInvoiceDraft(store, customerId) {
  return createDraft(store, { kind: 'invoice', customerId, lines: [buildLine()] });
}

async function createInvoice(store, customerId) {
  return issueDocument(store, (await createInvoiceDraft(store, customerId)).id);
}

async function signReportAs(store, reportId, signerName) {
  return signReport(store, await prepareSigning(store, reportId), buildSignatureInput(signerName));
}

/** Adds the record that `createRecord(store, firm)` returns to both devices of a new firm. */
async function createFirmWith(createRecord) {
  const firm = await createFirm();
  const { id } = await firm.phone.run(createRecord, firm);
  await syncInOrder(firm.phone, firm.office);
  return { ...firm, id };
}

const addDraft = (store, { customerId }) => createInvoiceDraft(store, customerId);
const addInvoice = (store, { customerId }) => createInvoice(store, customerId);
const addReport = (store, { projectId }) =>
  store.insert('workReports', buildReportFields({ projectId }));

function addHours(store, reportId, worker) {
  return store.update('workReports', reportId, ({ timeEntries }) => ({
    timeEntries: [...timeEntries, buildTimeEntry({ worker, position: 2 })],
  }));
}

async function issueTwoVersions() {
  const firm = await createFirmWith(addDraft);
  const { phone, office, id } = firm;
  await office.run(issueDocument, id);
  await phone.run(updateDraft, id, { title: 'Phone' });
  await phone.run(issueDocument, id);
  await syncInOrder(office, phone);
  const [notice] = await phone.run(listNotices);
  return { ...firm, notice };
}

it('fault 2: a correction wins over a value from a clock that is years ahead', async () => {
  const { phone, office, customerId } = await createFirm();
  phone.clockErrorMs = 5 * YEAR_MS;
  await phone.update('customers', customerId, { phone: '079 000' });
  await syncInOrder(phone, office);

  await office.update('customers', customerId, { phone: '079 111' });
  await syncInOrder(office, phone);

  expect(await phone.get('customers', customerId)).toMatchObject({ phone: '079 111' });
  expect(await phone.run(listNotices)).toEqual([]);
});

it('fault 5: edits of different fields both stay', async () => {
  const { phone, office, customerId } = await createFirm();
  await phone.update('customers', customerId, { phone: '079 111' });
  await office.update('customers', customerId, { email: 'regula@example.org' });
  await syncInOrder(office, phone, office);

  for (const device of [office, phone]) {
    expect(await device.get('customers', customerId)).toMatchObject({
      phone: '079 111',
      email: 'regula@example.org',
    });
    expect(await device.run(listNotices)).toEqual([]);
  }
});

it.each(['first', 'last'])(
  'fault 6: the later edit wins, and a loser that synced %s can be restored',
  async (order) => {
    const { phone, office, customerId } = await createFirm();
    await phone.update('customers', customerId, { notes: 'earlier' });
    await office.update('customers', customerId, { notes: 'later' });
    if (order === 'first') await phone.sync();
    await syncInOrder(office, phone);

    const notices = await phone.run(listNotices);
    expect(await phone.get('customers', customerId)).toMatchObject({ notes: 'later' });
    expect(notices).toMatchObject([{ kept: { notes: 'later' }, lost: { notes: 'earlier' } }]);

    await phone.run(restoreVersion, notices[0]);
    await syncInOrder(phone, office);
    expect(await office.get('customers', customerId)).toMatchObject({ notes: 'earlier' });
  },
);

it('fault 8: an issued invoice ignores a later edit, which is recovered as a draft', async () => {
  const { phone, office, id } = await createFirmWith(addDraft);
  const issued = await office.run(issueDocument, id);
  await phone.run(updateDraft, id, { title: 'Stale edit' });
  await syncInOrder(phone, office, phone);

  expect(await phone.get('documents', id)).toEqual(issued);
  const [notice] = await phone.run(listNotices);
  expect(await phone.run(restoreVersion, notice)).toMatchObject({
    status: 'draft',
    title: 'Stale edit',
  });
});

it('fault 8: a signed report ignores a later delete and later hours, which are recovered', async () => {
  const { phone, office, id } = await createFirmWith(addReport);
  const signed = await office.run(signReportAs, id, 'Regula Müller');
  await office.sync();
  await phone.run(addHours, id, 'Ana');
  await phone.run(deleteRecord, 'workReports', id);
  await phone.sync();

  expect(await phone.get('workReports', id)).toEqual(signed);
  const [notice] = await phone.run(listNotices);
  expect(await phone.run(restoreVersion, notice)).toMatchObject({
    locked: false,
    timeEntries: [{ worker: 'Ana' }],
  });
});

it('fault 9: two signed versions of a report are both kept', async () => {
  const { phone, office, id } = await createFirmWith(addReport);
  await office.run(signReportAs, id, 'First');
  await phone.run(addHours, id, 'Ana');
  await phone.run(signReportAs, id, 'Second');
  await syncInOrder(office, phone, office);

  const [notice] = await office.run(listNotices);
  expect(await office.get('workReports', id)).toMatchObject({
    signerName: 'First',
    timeEntries: [{}],
  });
  expect(await office.get('workReports', notice.lost.id)).toMatchObject({
    signerName: 'Second',
    timeEntries: [{}, { worker: 'Ana' }],
    locked: true,
    conflictOfId: id,
  });
});

it('fault 9: keeping the second issued version gives it a number of its own', async () => {
  const { phone, office, id, notice } = await issueTwoVersions();
  await phone.run(keepConflictCopy, notice);
  await syncInOrder(phone, office);

  expect(await office.get('documents', id)).toMatchObject({ number: 'R-2027-0001', title: '' });
  expect(await office.get('documents', notice.lost.id)).toMatchObject({
    number: 'R-2027-0002',
    title: 'Phone',
    conflictOfId: null,
  });
});

it('lets a device that joins later discard a conflict copy', async () => {
  const { session, phone, notice } = await issueTwoVersions();
  const tablet = createDevice(session);
  await tablet.sync();
  const [copyNotice] = await tablet.run(listRecordNotices, notice.lost.id);
  await tablet.run(discardConflictCopy, copyNotice);
  await syncInOrder(tablet, phone);

  expect(await phone.get('documents', notice.lost.id)).toMatchObject({ deleted: true });
});

it('fault 10: marking one invoice paid on two devices books one income', async () => {
  const { phone, office, id } = await createFirmWith(addInvoice);
  await office.run(markInvoicePaid, id, '2027-01-09');
  await phone.run(markInvoicePaid, id, '2027-01-08');
  await syncInOrder(phone, office);

  expect(await office.run(listRecords, 'ledgerEntries')).toMatchObject([{ amount: '108.10' }]);
  expect(await office.get('documents', id)).toMatchObject({ status: 'paid', paidAt: '2027-01-08' });
});

it('fault 11: an invoice that is paid here and cancelled there is cancelled and reversed', async () => {
  const { phone, office, id } = await createFirmWith(addInvoice);
  await office.run(cancelDocument, id);
  await phone.run(markInvoicePaid, id);
  await syncInOrder(phone, office, phone);

  const entries = await phone.run(listRecords, 'ledgerEntries');
  expect(entries.map((entry) => entry.amount).sort()).toEqual(['-108.10', '108.10']);
  expect(await phone.get('documents', id)).toMatchObject({ status: 'cancelled' });
  expect(await phone.run(listNotices)).toMatchObject([{ lost: { status: 'paid' } }]);
});

it('fault 12: status and ledger agree after a crash between their writes', async () => {
  const { phone, customerId } = await createFirm();
  const { id } = await phone.run(createInvoice, customerId);
  const update = () => Promise.reject(new Error('crash'));
  await expect(phone.run((store) => markInvoicePaid({ ...store, update }, id))).rejects.toThrow(
    'crash',
  );

  await closeActiveStore();
  await phone.run(reconcileQueuedInvoices);

  expect(await phone.run(listRecords, 'ledgerEntries')).toHaveLength(1);
  expect(await phone.get('documents', id)).toMatchObject({ status: 'paid' });
});

it('fault 13: converting one quote on two devices creates one invoice', async () => {
  const { phone, office, id } = await createFirmWith(async (store, { customerId }) => {
    const quote = await createDraft(store, { kind: 'quote', customerId, lines: [buildLine()] });
    return issueDocument(store, quote.id);
  });
  await office.run(convertQuoteToInvoice, id);
  await phone.run(convertQuoteToInvoice, id);
  await syncInOrder(phone, office);

  const documents = await office.run(listRecords, 'documents');
  expect(documents.map(({ kind }) => kind).sort()).toEqual(['invoice', 'quote']);
  expect(await office.run(listNotices)).toEqual([]);
});

it('fault 14: of two invoices with one number, the later moves past every known number', async () => {
  const { phone, office, customerId } = await createFirm();
  const colliding = await phone.run(createInvoice, customerId);
  const following = await phone.run(createInvoice, customerId);
  const first = await office.run(createInvoice, customerId);
  await syncInOrder(office, phone);

  expect(await phone.get('documents', first.id)).toEqual(first);
  expect(await phone.get('documents', following.id)).toEqual(following);
  expect(await phone.get('documents', colliding.id)).toMatchObject({
    number: 'R-2027-0003',
    previousNumbers: ['R-2027-0001'],
    reference: colliding.reference,
  });
  expect(await phone.run(listNotices)).toMatchObject([{ type: 'renumbered' }]);
});

it("fault 15: a second onboarded device keeps its records and yields to the account's company", async () => {
  const { session, office } = await createFirm();
  const tablet = createDevice(session);
  await tablet.insert('company', buildCompanyFields({ name: 'Zweite Eingabe' }), COMPANY_ID);
  await tablet.insert('customers', buildCustomerFields({ name: 'Beat Keller' }));
  await tablet.sync();

  expect(await tablet.run(listRecords, 'company')).toMatchObject([{ name: 'Malerei Aebi GmbH' }]);
  expect(await tablet.run(listNotices)).toMatchObject([{ lost: { name: 'Zweite Eingabe' } }]);
  await office.sync();
  expect(await office.run(listRecords, 'customers')).toHaveLength(2);
});

it('fault 19: an edit keeps the fields of a newer version of the app', async () => {
  const { phone, office, customerId } = await createFirm();
  await phone.update('customers', customerId, { loyalty: { level: 3 } });
  await syncInOrder(phone, office);
  await office.update('customers', customerId, { notes: 'edited' });
  await syncInOrder(office, phone);

  expect(await phone.get('customers', customerId)).toMatchObject({
    notes: 'edited',
    loyalty: { level: 3 },
  });
});

it.each(['first', 'last'])(
  'fault 21: an invoice revives a customer whose delete synced %s',
  async (order) => {
    const { phone, office, customerId } = await createFirm();
    await phone.run(deleteCustomer, customerId);
    if (order === 'first') await phone.sync();
    await office.run(createInvoice, customerId);
    await syncInOrder(office, phone);

    expect(await phone.get('customers', customerId)).toMatchObject({ deleted: false });
  },
);

it('fault 28: hours that two workers add to one report both stay', async () => {
  const { phone, office, id } = await createFirmWith(addReport);
  await office.run(addHours, id, 'Beat');
  await phone.run(addHours, id, 'Ana');
  await syncInOrder(phone, office);

  const { timeEntries } = await office.get('workReports', id);
  expect(timeEntries.map(({ worker }) => worker).sort()).toEqual(['Ana', 'Beat', 'Luca Bianchi']);
  expect(await office.run(listNotices)).toEqual([]);
});

it('restores a record that was edited here and deleted there', async () => {
  const { phone, office, projectId } = await createFirm();
  await phone.update('projects', projectId, { notes: 'Key under the mat' });
  await office.run(deleteRecord, 'projects', projectId);
  await syncInOrder(office, phone);

  const [notice] = await phone.run(listNotices);
  expect(await phone.run(restoreVersion, notice)).toMatchObject({
    deleted: false,
    notes: 'Key under the mat',
  });
});
