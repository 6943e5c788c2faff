import { sumAmounts } from '@craftsman/domain/money/decimal';
import { buildLine } from '@craftsman/domain/test/record-builders';
import { buildPayment } from '@craftsman/paperwork/test/build-statement';
import { describe, expect, it } from 'vitest';
import { assignEntry } from '../../../test/bookkeeping-helpers';
import { addDraft, createInvoice } from '../../../test/sync/device-commands';
import { listRecords } from '../../../test/sync/list-records';
import { setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { updateDraft } from '../../data/documents/drafts';
import { issueDocument } from '../../data/documents/issue-document';
import { cancelAndCopyInvoice, cancelDocument } from '../../data/payments/cancellation';
import { markInvoicePaid, undoEntry } from '../../data/payments/payments';

const { createFirm, createFirmWith } = setUpSyncTests();

async function sumIncome(store, invoiceId) {
  const entries = await store.list('ledgerEntries', 'byDocument', { prefix: [invoiceId] });
  return sumAmounts(entries.map((entry) => entry.amount));
}

describe('a statement line that two devices assign to different invoices', () => {
  const credit = buildPayment({ id: 'credit', date: '2027-01-08', amount: '108.10' });

  async function assignOnBothDevices() {
    const { phone, office, customerId } = await createFirm();
    const officeInvoice = await office.run(createInvoice, customerId);
    const phoneInvoice = await office.run(createInvoice, customerId);
    await syncInOrder(office, phone);
    await office.run(assignEntry, credit, officeInvoice);
    await phone.run(assignEntry, credit, phoneInvoice);
    return { phone, office, officeInvoice, phoneInvoice };
  }

  it('leaves no reversal on the invoice that the later device cancelled', async () => {
    const { phone, office, officeInvoice, phoneInvoice } = await assignOnBothDevices();
    await phone.run(cancelDocument, phoneInvoice.id);
    await syncInOrder(office, phone);

    expect(await phone.run(sumIncome, phoneInvoice.id)).toBe('0.00');
    expect(await phone.run(sumIncome, officeInvoice.id)).toBe('108.10');
  });

  it('counts once if the later device corrected its assignment', async () => {
    const { phone, office, officeInvoice, phoneInvoice } = await assignOnBothDevices();
    const [entry] = await phone.run(listRecords, 'ledgerEntries');
    await phone.run(undoEntry, phoneInvoice.id, entry.id);
    await phone.run(assignEntry, credit, officeInvoice);
    await syncInOrder(office, phone);

    expect(await phone.run(sumIncome, phoneInvoice.id)).toBe('0.00');
    expect(await phone.run(sumIncome, officeInvoice.id)).toBe('108.10');
  });
});

it('takes a payment back from the replacement if the cancelled version becomes a conflict copy', async () => {
  const { phone, office, id } = await createFirmWith(addDraft);
  await office.run(issueDocument, id);
  await phone.run(updateDraft, id, { lines: [buildLine({ description: 'Second version' })] });
  await phone.run(issueDocument, id);
  await phone.run(markInvoicePaid, id);
  const replacement = await phone.run(cancelAndCopyInvoice, id);
  await phone.run(issueDocument, replacement.id);
  await syncInOrder(office, phone);

  expect(await phone.run(sumIncome, id)).toBe('108.10');
  expect(await phone.run(sumIncome, replacement.id)).toBe('0.00');
});
