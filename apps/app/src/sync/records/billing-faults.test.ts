import { buildLine } from '@craftsman/domain/test/record-builders';
import { expect, it } from 'vitest';
import { addInvoice, createInvoice } from '../../../test/sync/device-commands';
import { listRecords } from '../../../test/sync/list-records';
import { closeActiveStore, setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { createDraft } from '../../data/documents/drafts';
import { issueDocument } from '../../data/documents/issue-document';
import { convertQuoteToInvoice } from '../../data/documents/quotes';
import { listNotices } from '../../data/notices/notices';
import { cancelDocument } from '../../data/payments/cancellation';
import { markInvoicePaid } from '../../data/payments/payments';
import { reconcileQueuedInvoices } from '../../data/payments/reconcile-invoice';

const { createFirm, createFirmWith } = setUpSyncTests();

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
