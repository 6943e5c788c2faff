import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDocumentFields } from '../../test/document-builders';
import { buildMaterialEntry, buildReportFields, buildTimeEntry } from '../../test/site-builders';
import { calculateTotals } from '../money/totals';
import { convertReportsToLines } from './convert-reports-to-lines';
import { calculateReportTotals } from './report-totals';

it('sums hours and materials', () => {
  expect(calculateReportTotals(buildReportFields())).toEqual({
    hours: '4',
    laborTotal: '380.00',
    materialTotal: '62.00',
    total: '442.00',
  });
});

it('the net of the invoice equals the total that the customer signed', () => {
  const decimal = fc.nat(2_000_000).map((value) => (value / 10_000).toFixed(4));
  const entries = fc.record({
    timeEntries: fc.array(fc.record({ hours: decimal, rate: decimal }).map(buildTimeEntry)),
    materials: fc.array(fc.record({ qty: decimal, unitPrice: decimal }).map(buildMaterialEntry)),
  });
  const property = fc.property(entries.map(buildReportFields), (report) => {
    const lines = convertReportsToLines([report], {
      vatRate: '8.1',
      createId: randomUUID,
      formatHeading: ({ date }) => date,
      formatTimeEntry: ({ worker }) => worker,
    });
    const { subtotal } = calculateTotals(buildDocumentFields({ lines }));
    expect(subtotal).toBe(calculateReportTotals(report).total);
  });
  fc.assert(property, { seed: 1 });
});
