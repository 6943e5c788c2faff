import { sumSplits } from '@craftsman/domain/ledger/vat-split';
import { calculatePercentage } from '@craftsman/domain/money/decimal';
import { calculateTurnover } from '@craftsman/domain/payments/invoice-account';
import { buildLine } from '@craftsman/domain/test/record-builders';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { issueInvoice } from '../../../test/bookkeeping-helpers';
import { openSeededStore } from '../../../test/open-test-store';
import { issueDocument } from '../documents/issue-document';
import { convertQuoteToInvoice } from '../documents/quotes';
import { createOnAccountInvoice, listBillingDocuments } from './quote-billing';

const COMPLETE_SCHEDULES = [[100], [50, 50], [30, 30, 40], [33.33, 33.33, 33.34], [25, 25, 25, 25]];
const PARTIAL_SCHEDULES = [[40], [30, 30, 30], [33.33, 33.33]];

const lineArbitrary = fc.record({
  qty: fc.constantFrom('1', '2.5', '3.33'),
  unitPrice: fc.integer({ min: 2_000, max: 999_999 }).map((cents) => (cents / 100).toFixed(2)),
  discountPct: fc.constantFrom('0', '10'),
  vatRate: fc.constantFrom('19', '8.1', '2.6', '0'),
});
const quoteArbitrary = fc.record({
  docDiscountPct: fc.constantFrom('0', '3'),
  lines: fc.array(lineArbitrary.map(buildLine), { minLength: 1, maxLength: 4 }),
});

/** Bills random quotes in the shares of one of `schedules`, and runs `check` on each. */
async function checkRandomBillings(currency, schedules, check) {
  const { store } = await openSeededStore();
  const property = fc.asyncProperty(
    quoteArbitrary,
    fc.constantFrom(...schedules),
    fc.constantFrom('percent', 'amount'),
    async (content, percents, mode) => {
      const quote = await issueInvoice(store, { ...content, kind: 'quote', currency });
      for (const percent of percents) {
        const share = mode === 'percent' ? `${percent}` : calculatePercentage(quote.total, percent);
        const draft = await createOnAccountInvoice(store, quote.id, { mode, share });
        await issueDocument(store, draft.id);
      }
      await check(store, quote);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25, unbiased: true });
}

async function expectExactlyBilled(store, quote) {
  const invoices = await listBillingDocuments(store, quote.id);
  expect(sumSplits(invoices.map(calculateTurnover))).toEqual(calculateTurnover(quote));
}

describe.each(['CHF', 'EUR'])('totals, net and VAT add up to a quote in %s', (currency) => {
  test('after shares of 100% in all', () =>
    checkRandomBillings(currency, COMPLETE_SCHEDULES, expectExactlyBilled));

  test('after the final invoice', () =>
    checkRandomBillings(
      currency,
      [...PARTIAL_SCHEDULES, ...COMPLETE_SCHEDULES],
      async (store, quote) => {
        await issueDocument(store, (await convertQuoteToInvoice(store, quote.id)).id);
        await expectExactlyBilled(store, quote);
      },
    ));
});
