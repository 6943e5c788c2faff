import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildLine } from '../../test/record-builders';
import { negateAmount, roundAmount, sumAmounts } from './decimal';
import { calculateTotals } from './totals';

function calculateForLines(lines, overrides = {}) {
  return calculateTotals({
    currency: 'CHF',
    chargesVat: true,
    docDiscountPct: '0',
    deductions: [],
    lines: lines.map(buildLine),
    ...overrides,
  });
}

describe('calculateTotals', () => {
  it('keeps five-centime rounding out of the VAT', () => {
    expect(calculateForLines([{ unitPrice: '123' }])).toMatchObject({
      vatTotal: '9.96',
      rounding: '-0.01',
      total: '132.95',
    });
  });

  it.each([
    ['47.62', '47.60'],
    ['47.63', '47.65'],
    ['-47.63', '-47.65'],
  ])('rounds CHF %s to %s', (unitPrice, expected) => {
    expect(calculateForLines([{ unitPrice, vatRate: '0' }]).total).toBe(expected);
  });

  it('calculates VAT per rate, not per line', () => {
    const line = { unitPrice: '10.50', vatRate: '19' };
    expect(calculateForLines([line, line, line], { currency: 'EUR' })).toMatchObject({
      vatTotal: '5.99',
      total: '37.49',
    });
  });

  it('rounds each line before summing', () => {
    const line = { qty: '1.5', unitPrice: '33.33' };
    expect(calculateForLines([line, line])).toMatchObject({
      lineTotals: ['50.00', '50.00'],
      subtotal: '100.00',
    });
  });

  it('applies the document discount before VAT', () => {
    expect(calculateForLines([{ unitPrice: '1000' }], { docDiscountPct: '10' })).toMatchObject({
      vatTotal: '72.90',
      total: '972.90',
    });
  });

  it('applies the document discount to each rate', () => {
    const lines = [{ unitPrice: '1000' }, { unitPrice: '500', vatRate: '2.6' }];
    expect(calculateForLines(lines, { docDiscountPct: '10' })).toMatchObject({
      amounts: [{ vat: '72.90' }, { vat: '11.70' }],
      total: '1434.60',
    });
  });

  it('treats 8.1 and 8.10 as one rate', () => {
    expect(calculateForLines([{ vatRate: '8.1' }, { vatRate: '8.10' }]).amounts).toEqual([
      { vatRate: '8.1', net: '200.00', vat: '16.20' },
    ]);
  });

  it('excludes an optional line from its section and from the total', () => {
    const lines = [
      { type: 'heading' },
      {},
      { optional: true },
      { type: 'text' },
      { type: 'heading' },
      { type: 'lumpSum', qty: '7', unitPrice: '50' },
    ];
    expect(calculateForLines(lines)).toMatchObject({
      lineTotals: ['100.00', '100.00', '100.00', '0.00', '50.00', '50.00'],
      subtotal: '150.00',
    });
  });

  it('charges no VAT for a company that is not registered', () => {
    expect(calculateForLines([{}], { chargesVat: false })).toMatchObject({
      vatTotal: '0.00',
      total: '100.00',
    });
  });

  it('deducts on-account invoices per rate', () => {
    const deductions = [{ amounts: [{ vatRate: '8.1', net: '4000.00', vat: '324.00' }] }];
    expect(calculateForLines([{ unitPrice: '10380' }], { deductions })).toMatchObject({
      vatTotal: '516.78',
      total: '6896.80',
    });
  });

  it('produces printed figures that add up to the total', () => {
    const createDecimals = (min, max, scale) =>
      fc.integer({ min, max }).map((value) => String(value / scale));
    const lineArbitrary = fc.record({
      qty: createDecimals(-5000, 99999, 1000),
      unitPrice: createDecimals(0, 999999, 100),
      discountPct: createDecimals(0, 10000, 100),
      vatRate: fc.constantFrom('0', '2.6', '8.1'),
    });
    const property = fc.property(
      fc.array(lineArbitrary),
      createDecimals(0, 10000, 100),
      (lines, docDiscountPct) => {
        const totals = calculateForLines(lines, { docDiscountPct });
        const printedFigures = [
          ...totals.lineTotals,
          negateAmount(totals.discount),
          ...totals.amounts.map((amount) => amount.vat),
          totals.rounding,
        ];
        expect(sumAmounts(printedFigures)).toBe(totals.total);
      },
    );
    fc.assert(property, { seed: 2027 });
  });
});

describe('roundAmount', () => {
  it.each([
    ['1.005', '1.01'],
    ['-1.005', '-1.01'],
    ['-0.001', '0.00'],
  ])('rounds %s to %s', (value, expected) => {
    expect(roundAmount(value)).toBe(expected);
  });
});
