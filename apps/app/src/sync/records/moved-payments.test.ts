import { buildLine } from '@craftsman/domain/test/record-builders';
import { describe, expect, it } from 'vitest';
import { assignEntry } from '../../../test/bookkeeping-helpers';
import {
  addSyncedInvoices,
  AMOUNT,
  CREDIT,
  getBlocker,
  sumEntries,
  undoPayment,
} from '../../../test/sync/bank-helpers';
import { addDraft } from '../../../test/sync/device-commands';
import { listRecords } from '../../../test/sync/list-records';
import { setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { updateDraft } from '../../data/documents/drafts';
import { issueDocument } from '../../data/documents/issue-document';
import { listNotices } from '../../data/notices/notices';
import { restoreVersion } from '../../data/notices/restore-version';
import { cancelAndCopyInvoice, cancelDocument } from '../../data/payments/cancellation';
import { markInvoicePaid, undoEntry } from '../../data/payments/payments';

const { createFirm, createFirmWith } = setUpSyncTests();

const createFirmWithInvoices = () => createFirm().then(addSyncedInvoices);

describe('a credit that two devices assign to different invoices', () => {
  async function assignOnBothDevices() {
    const firm = await createFirmWithInvoices();
    await firm.office.run(assignEntry, CREDIT, firm.invoice);
    await firm.phone.run(assignEntry, CREDIT, firm.otherInvoice);
    return firm;
  }

  it('is not affected by the undo of the losing assignment', async () => {
    const { phone, office, invoice, otherInvoice } = await assignOnBothDevices();
    await phone.run(undoPayment, otherInvoice, 'bank');
    await syncInOrder(office, phone, office);

    expect(await office.run(sumEntries, invoice)).toBe(AMOUNT);
    expect(await office.run(sumEntries, otherInvoice)).toBe('0.00');
  });

  it('can still be undone after the losing assignment was', async () => {
    const { phone, office, invoice, otherInvoice } = await assignOnBothDevices();
    await phone.run(undoPayment, otherInvoice, 'bank');
    await syncInOrder(office, phone);
    await phone.run(undoPayment, invoice, 'bank');

    expect(await phone.run(sumEntries)).toBe('0.00');
  });

  it('can be booked again if the winning invoice is cancelled', async () => {
    const { phone, office, invoice, otherInvoice } = await assignOnBothDevices();
    await phone.run(cancelDocument, otherInvoice.id);
    await syncInOrder(phone, office);
    await office.run(assignEntry, CREDIT, invoice);

    expect(await office.run(sumEntries, invoice)).toBe(AMOUNT);
  });

  it('stays booked while the cancelled invoice has a copy', async () => {
    const { phone, office, otherInvoice } = await assignOnBothDevices();
    await phone.run(cancelAndCopyInvoice, otherInvoice.id);
    await syncInOrder(phone, office);

    expect(await office.run(getBlocker, CREDIT)).toBe('imported');
  });

  it('moves to the other invoice when its notice is restored', async () => {
    const { phone, office, invoice, otherInvoice } = await assignOnBothDevices();
    await syncInOrder(phone, office, phone);
    await office.run(restoreVersion, (await office.run(listNotices))[0]);
    await syncInOrder(office, phone);

    expect(await phone.run(sumEntries, invoice)).toBe(AMOUNT);
    expect(await phone.run(sumEntries, otherInvoice)).toBe('0.00');
    expect(await phone.run(listNotices)).toEqual([]);
  });
});

describe('the corrections of a losing assignment', () => {
  async function assignOnBothDevices() {
    const {
      phone,
      office,
      invoice: officeInvoice,
      otherInvoice: phoneInvoice,
    } = await createFirmWithInvoices();
    await office.run(assignEntry, CREDIT, officeInvoice);
    await phone.run(assignEntry, CREDIT, phoneInvoice);
    return { phone, office, officeInvoice, phoneInvoice };
  }

  it('leave no reversal on the invoice that the later device cancelled', async () => {
    const { phone, office, officeInvoice, phoneInvoice } = await assignOnBothDevices();
    await phone.run(cancelDocument, phoneInvoice.id);
    await syncInOrder(office, phone);

    expect(await phone.run(sumEntries, phoneInvoice)).toBe('0.00');
    expect(await phone.run(sumEntries, officeInvoice)).toBe('108.10');
  });

  it('let the credit count once if the later device corrected its assignment', async () => {
    const { phone, office, officeInvoice, phoneInvoice } = await assignOnBothDevices();
    const [entry] = await phone.run(listRecords, 'ledgerEntries');
    await phone.run(undoEntry, phoneInvoice.id, entry.id);
    await phone.run(assignEntry, CREDIT, officeInvoice);
    await syncInOrder(office, phone);

    expect(await phone.run(sumEntries, phoneInvoice)).toBe('0.00');
    expect(await phone.run(sumEntries, officeInvoice)).toBe('108.10');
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

  expect(await phone.run(sumEntries, { id })).toBe('108.10');
  expect(await phone.run(sumEntries, replacement)).toBe('0.00');
});
