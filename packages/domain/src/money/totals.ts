import Big from 'big.js';
import { groupBy } from '../lists/group-by';
import type { DocumentContent, DocumentLine, VatAmount } from '../records/document';
import {
  calculatePercentage,
  compareDecimals,
  negateAmount,
  normalizeDecimal,
  roundTotal,
  subtractAmount,
  sumAmounts,
} from './decimal';

export type PricedContent = Pick<
  DocumentContent,
  'currency' | 'chargesVat' | 'docDiscountPct' | 'lines' | 'deductions'
>;

export interface Totals {
  /** Per line: its total, a heading's section subtotal, or `0.00` for a text line. */
  lineTotals: string[];
  /** The sum of the billable lines, before the document discount. */
  linesTotal: string;
  discount: string;
  /** Net and VAT per rate for the whole work, before deducting on-account invoices. */
  workAmounts: VatAmount[];
  /** Net and VAT per rate that this document charges, highest rate first. */
  amounts: VatAmount[];
  subtotal: string;
  vatTotal: string;
  rounding: string;
  total: string;
}

export function isPricedLine(line: Pick<DocumentLine, 'type'>): boolean {
  return line.type === 'item' || line.type === 'lumpSum';
}

export function isBillableLine(line: DocumentLine): boolean {
  return isPricedLine(line) && !line.optional;
}

function applyDiscount(value: Big.BigSource, discountPct: string): string {
  return calculatePercentage(value, Big(100).minus(discountPct));
}

export function calculateLineTotal(line: DocumentLine): string {
  if (!isPricedLine(line)) return '0.00';
  const quantity = line.type === 'lumpSum' ? 1 : line.qty;
  return applyDiscount(Big(quantity).times(line.unitPrice), line.discountPct);
}

function calculateLineTotals(lines: DocumentLine[]): { line: DocumentLine; total: string }[] {
  const rows = lines.map((line) => ({ line, total: calculateLineTotal(line) }));
  let headingRow: { total: string } | undefined;
  for (const row of rows) {
    if (row.line.type === 'heading') {
      headingRow = row;
    } else if (headingRow && isBillableLine(row.line)) {
      headingRow.total = sumAmounts([headingRow.total, row.total]);
    }
  }
  return rows;
}

/** Adds the `amounts` that have the same rate. The highest rate comes first. */
export function sumByVatRate(amounts: VatAmount[]): VatAmount[] {
  const amountsByRate = groupBy(amounts, ({ vatRate }) => [normalizeDecimal(vatRate)]);
  const sums = Array.from(amountsByRate, ([vatRate, rateAmounts]) => ({
    vatRate,
    net: sumAmounts(rateAmounts.map((amount) => amount.net)),
    vat: sumAmounts(rateAmounts.map((amount) => amount.vat)),
  }));
  return sums.sort((left, right) => compareDecimals(right.vatRate, left.vatRate));
}

export function negateVatAmount({ vatRate, net, vat }: VatAmount): VatAmount {
  return { vatRate, net: negateAmount(net), vat: negateAmount(vat) };
}

/** The one calculation behind the editor, the PDF, the payment slip and the ledger. */
export function calculateTotals(content: PricedContent): Totals {
  const rows = calculateLineTotals(content.lines);
  const lineSums = sumByVatRate(
    rows
      .filter((row) => isBillableLine(row.line))
      .map((row) => ({
        vatRate: content.chargesVat ? row.line.vatRate : '0',
        net: row.total,
        vat: '0',
      })),
  );
  const workAmounts = lineSums.map(({ vatRate, net: lineSum }) => {
    const net = applyDiscount(lineSum, content.docDiscountPct);
    return { vatRate, net, vat: calculatePercentage(net, vatRate) };
  });
  const deductedAmounts = content.deductions.flatMap((deduction) => deduction.amounts);
  const amounts = sumByVatRate([...workAmounts, ...deductedAmounts.map(negateVatAmount)]);

  const linesTotal = sumAmounts(lineSums.map((amount) => amount.net));
  const subtotal = sumAmounts(amounts.map((amount) => amount.net));
  const vatTotal = sumAmounts(amounts.map((amount) => amount.vat));
  const unroundedTotal = sumAmounts([subtotal, vatTotal]);
  const total = roundTotal(unroundedTotal, content.currency);
  return {
    lineTotals: rows.map((row) => row.total),
    linesTotal,
    discount: subtractAmount(linesTotal, sumAmounts(workAmounts.map((amount) => amount.net))),
    workAmounts,
    amounts,
    subtotal,
    vatTotal,
    rounding: subtractAmount(total, unroundedTotal),
    total,
  };
}
