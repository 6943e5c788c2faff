import { buildLine } from '@craftsman/domain/test/record-builders';
import { describe, expect, it } from 'vitest';
import { issueCreditNote } from '../../../test/bookkeeping-helpers';
import { buildSignatureInput } from '../../../test/signature-builders';
import { addDraft, addInvoice, addReport } from '../../../test/sync/device-commands';
import { setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { listBillingWarnings } from '../../data/documents/billing-warnings';
import { createDraft, updateDraft } from '../../data/documents/drafts';
import { issueDocument, signDocument } from '../../data/documents/issue-document';
import { convertQuoteToInvoice } from '../../data/documents/quotes';
import { listNotices } from '../../data/notices/notices';
import { restoreVersion } from '../../data/notices/restore-version';
import { cancelAndCopyInvoice, cancelDocument } from '../../data/payments/cancellation';
import { markInvoicePaid, recordRefund } from '../../data/payments/payments';
import { createOnAccountInvoice } from '../../data/payments/quote-billing';
import { addReportsToInvoice } from '../../data/reports/invoice-reports';
import { listUnbilledReports } from '../../data/reports/unbilled-reports';

const { createFirm, createFirmWith } = setUpSyncTests();

it('warns on both an invoice and its copy if the cancellation lost', async () => {
  const { phone, office, id } = await createFirmWith(addDraft);
  await office.run(issueDocument, id);
  await phone.run(updateDraft, id, { title: 'Second version' });
  await phone.run(issueDocument, id);
  const copy = await phone.run(cancelAndCopyInvoice, id);
  await phone.run(issueDocument, copy.id);
  await syncInOrder(office, phone);

  const expected = [{ code: 'workAlreadyBilled' }];
  expect(await phone.run(listBillingWarnings, id)).toMatchObject(expected);
  expect(await phone.run(listBillingWarnings, copy.id)).toMatchObject(expected);
});

describe('credit notes of two devices that exceed their invoice', () => {
  async function creditOnBothDevices() {
    const { phone, office, id } = await createFirmWith(addInvoice);
    await office.run(issueCreditNote, id, '108.10');
    const creditNote = await phone.run(issueCreditNote, id, '108.10');
    await syncInOrder(office, phone);
    return { phone, id, creditNote };
  }

  it('give a warning until one is cancelled', async () => {
    const { phone, id, creditNote } = await creditOnBothDevices();
    expect(await phone.run(listBillingWarnings, id)).toMatchObject([
      { code: 'invoiceOvercredited' },
    ]);

    await phone.run(cancelDocument, creditNote.id);
    expect(await phone.run(listBillingWarnings, id)).toEqual([]);
  });

  it('allow no refund of money that was never received', async () => {
    const { phone, id } = await creditOnBothDevices();
    const refund = { date: '2027-01-10', amount: '108.10' };

    await expect(phone.run(recordRefund, id, refund)).rejects.toThrow('refundTooHigh');
  });
});

it('lists a report as unbilled if only the losing version of an invoice bills it', async () => {
  const { phone, office, id: reportId, projectId } = await createFirmWith(addReport);
  const { id } = await office.run(createDraft, {
    kind: 'invoice',
    projectId,
    lines: [buildLine()],
  });
  await syncInOrder(office, phone);
  await office.run(issueDocument, id);
  await phone.run(addReportsToInvoice, projectId, [reportId], id);
  await phone.run(issueDocument, id);
  await syncInOrder(office, phone, office);

  expect(await office.run(listUnbilledReports, null)).toMatchObject([{ id: reportId }]);
});

describe('a final invoice', () => {
  async function createFinalDraft() {
    const { phone, office, customerId } = await createFirm();
    const quote = await office.run(createDraft, {
      kind: 'quote',
      customerId,
      lines: [buildLine()],
    });
    await office.run(issueDocument, quote.id);
    const share = await office.run(createOnAccountInvoice, quote.id, {
      mode: 'percent',
      share: '50',
    });
    await office.run(issueDocument, share.id);
    const creditNote = await office.run(issueCreditNote, share.id, '20.00');
    const { id } = await office.run(convertQuoteToInvoice, quote.id);
    await syncInOrder(office, phone);
    return { phone, office, id, quote, share, creditNote };
  }

  it('has no warning while its deductions are current', async () => {
    const { office, id } = await createFinalDraft();
    await office.run(issueDocument, id);

    expect(await office.run(listBillingWarnings, id)).toEqual([]);
  });

  it('warns if a credit note of a deducted invoice was cancelled', async () => {
    const { phone, office, id, creditNote } = await createFinalDraft();
    await office.run(issueDocument, id);
    await phone.run(cancelDocument, creditNote.id);
    await syncInOrder(office, phone);

    expect(await phone.run(listBillingWarnings, id)).toMatchObject([{ code: 'deductionOutdated' }]);
  });

  it('warns if a deducted invoice was cancelled', async () => {
    const { phone, office, id, share } = await createFinalDraft();
    await office.run(issueDocument, id);
    await phone.run(cancelDocument, share.id);
    await syncInOrder(office, phone);

    expect(await phone.run(listBillingWarnings, id)).toMatchObject([
      { code: 'deductionCancelled' },
    ]);
  });

  it('keeps its quote and deductions when it is restored as a new draft', async () => {
    const { phone, office, id, quote, share } = await createFinalDraft();
    await office.run(issueDocument, id);
    await phone.run(updateDraft, id, { title: 'Second version' });
    await syncInOrder(office, phone);
    const [notice] = await phone.run(listNotices);

    expect(await phone.run(restoreVersion, notice)).toMatchObject({
      invoiceType: 'final',
      sourceQuoteId: quote.id,
      deductions: [{ invoiceId: share.id }],
    });
  });
});

it.each([
  ['an issued invoice', addInvoice],
  ['a draft', addDraft],
])('reports "paid and cancelled" if both devices also signed %s', async (_, addDocument) => {
  const { phone, office, id } = await createFirmWith(addDocument);
  await office.run(signDocument, id, buildSignatureInput('First'));
  await office.run(markInvoicePaid, id);
  await phone.update('customers', (await phone.get('documents', id)).customerId, { town: 'Thun' });
  await phone.run(signDocument, id, buildSignatureInput('Second'));
  await phone.run(cancelDocument, id);
  await syncInOrder(phone, office);

  const notices = await office.run(listNotices);
  expect(notices.filter(({ type }) => type === 'overwritten')).toMatchObject([
    { kept: { status: 'cancelled' }, lost: { status: 'paid' } },
  ]);
});
