import { buildLine } from '@craftsman/domain/test/record-builders';
import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { buildPayment, buildStatement } from '@craftsman/paperwork/test/build-statement';
import { decodePdfQrCode } from '@craftsman/paperwork/test/read-pdf';
import { answerQuote } from '../apps/app/src/data/documents/quotes';
import { prepareSigning, signReport } from '../apps/app/src/data/reports/sign-report';
import { issueInvoice } from '../apps/app/test/bookkeeping-helpers';
import { buildSignatureInput } from '../apps/app/test/signature-builders';
import {
  captureDownload,
  fillFields,
  getControl,
  goOffline,
  pressControl,
} from './support/actions';
import {
  chooseStatement,
  expectAmount,
  pressInDialogs,
  seedInvoice,
  submitSheet,
} from './support/bookkeeping';
import { expect, offlineTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

async function downloadSlip(page) {
  const { bytes } = await captureDownload(page, () => pressControl(page, 'Download PDF'));
  const payload = await decodePdfQrCode(bytes);
  return { amount: payload[18], reference: payload[28] };
}

async function issueOpenDraft(page) {
  await expect(page.getByText('Draft', { exact: true }).first()).toBeVisible();
  await pressControl(page, 'Export');
  await pressControl(page, 'Mark as sent');
  await expect(getControl(page, 'Mark as sent')).toBeHidden();
}

offlineTest(
  'acceptance 10: paying and cancelling add an income entry and its reversal',
  async ({ page }) => {
    const invoice = await seedInvoice(page);
    await goOffline(page, `/invoices/${invoice.id}`);
    await submitSheet(page, 'Mark paid');
    await expectAmount(page, 'Open amount', '0.00');
    await page.goto('/ledger');
    await expect(getControl(page, /Regula Müller/)).toHaveText([/Payment.*CHF\s1.081\.00/]);

    await page.goto(`/invoices/${invoice.id}`);
    await pressControl(page, 'Correct');
    await pressInDialogs(page, 'Cancel invoice', 'Cancel invoice');
    await expect(page.getByText('Reversal')).toBeVisible();
    await page.goto('/ledger');
    await expect(getControl(page, /Regula Müller/)).toHaveText([
      /Reversal.*-1.081\.00/,
      /Payment.*CHF\s1.081\.00/,
    ]);
  },
);

test('from the quote over a payment on account to the reminder @desktop', async ({ page }) => {
  test.slow();
  const quote = await seedDevice(page, async (store) => {
    const projectId = (await insertMinimalFirm(store)).project.id;
    const report = await store.insert(
      'workReports',
      buildReportFields({ projectId, isExtraWork: true, materials: [] }),
    );
    await signReport(store, await prepareSigning(store, report.id), buildSignatureInput());
    const lines = [buildLine({ unitPrice: '10000' })];
    const { id } = await issueInvoice(store, { kind: 'quote', projectId, lines });
    return answerQuote(store, id, 'accepted');
  });

  await page.goto(`/quotes/${quote.id}`);
  await submitSheet(page, 'Create on-account invoice', { Percent: '40' }, 'Continue');
  await page.waitForURL(/invoices/);
  await pressControl(page, 'Export');
  const onAccountSlip = await downloadSlip(page);
  expect(onAccountSlip.amount).toBe('4324.00');

  await page.goto('/money/bank');
  await chooseStatement(page, buildStatement([buildPayment(onAccountSlip)]));
  await pressControl(page, 'Book (1)');
  await expect(page.getByText('Lines booked: 1')).toBeVisible();

  await page.goto(`/quotes/${quote.id}`);
  await expect(getControl(page, /On-account invoice.*Paid/)).toBeVisible();
  await pressControl(page, 'Create invoice');
  await pressControl(page, 'Add reports');
  await pressInDialogs(page, 'Add');
  await pressControl(page, 'Export');
  const finalSlip = await downloadSlip(page);
  expect(finalSlip.amount).toBe('6896.80');

  await pressControl(page, 'Back');
  await submitSheet(page, 'Record payment', { Amount: "6'000.–" });
  await expectAmount(page, 'Open amount', '896.80');
  await submitSheet(page, 'Create reminder', {}, 'Continue');
  expect(await downloadSlip(page)).toEqual({ amount: '896.80', reference: finalSlip.reference });

  await pressControl(page, 'Profit and VAT');
  await expectAmount(page, 'VAT collected', '840.78');
});

test('a payment with a cash discount settles the invoice until it is undone @phone', async ({
  page,
}) => {
  await page.goto(`/invoices/${(await seedInvoice(page)).id}`);
  await pressControl(page, 'Record payment');
  await fillFields(page, { Amount: '1059,40' });
  await page.getByRole('checkbox', { name: 'Write off the rest' }).click();
  await pressInDialogs(page, 'Save');
  await expectAmount(page, 'Open amount', '0.00');

  await getControl(page, 'Undo').first().click();
  await pressInDialogs(page, 'Undo');
  await expectAmount(page, 'Open amount', '1059.40');
});

test('a credit note on a paid invoice is refunded @phone', async ({ page }) => {
  const invoice = await seedInvoice(page);
  await page.goto(`/invoices/${invoice.id}`);
  await submitSheet(page, 'Mark paid');
  await pressControl(page, 'Correct');
  await pressInDialogs(page, 'Create credit note');
  await fillFields(page.getByRole('dialog'), { Total: '200' });
  await pressInDialogs(page, 'Continue');
  await page.waitForURL((url) => !url.pathname.includes(invoice.id));
  await issueOpenDraft(page);

  await page.goto('/money/open-items');
  await pressControl(page, /Regula Müller/);
  await expectAmount(page, 'Overpaid', '200.00');
  await submitSheet(page, 'Record refund');
  await expectAmount(page, 'Open amount', '0.00');
});

test('"cancel and copy" moves a payment to the copy @phone', async ({ page }) => {
  await page.goto(`/invoices/${(await seedInvoice(page)).id}`);
  await submitSheet(page, 'Record payment', { Amount: '81' });
  await pressControl(page, 'Correct');
  await pressInDialogs(page, 'Cancel and copy', 'Cancel and copy');
  await issueOpenDraft(page);
  await page.goto('/money');
  await expect(getControl(page, /Open invoices/)).toContainText(/1.000\.00/);
});
