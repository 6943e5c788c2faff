import { isZero, negateAmount, sumAmounts } from '@craftsman/domain/money/decimal';
import type { PricedContent, Totals } from '@craftsman/domain/money/totals';
import type { VatAmount } from '@craftsman/domain/records/document';
import type { Localization } from '@craftsman/i18n/localization';
import { createSummary, type SummaryRow } from '../blocks';
import { isolateText } from '../isolate-text';
import type { Block } from '../layout';
import type { RowStyle } from '../row-styles';

function sumNetAmounts(amounts: VatAmount[]): string {
  return sumAmounts(amounts.map((amount) => amount.net));
}

/** Every step from the sum of the lines to the total, so that it adds up with a pocket calculator. */
export function createTotalsSummary(
  content: PricedContent,
  totals: Totals,
  { t, formats, direction }: Localization,
): Block {
  const { chargesVat, deductions, docDiscountPct, currency } = content;
  const rows: SummaryRow[] = [];

  function formatRate(rate: string): string {
    return isolateText(formats.formatPercent(rate), direction);
  }

  function appendRow(label: string, amount: string, style?: RowStyle): void {
    rows.push({ label, value: formats.formatAmount(amount), style });
  }

  function appendVatRows(
    amounts: VatAmount[],
    { isDeducted, style }: { isDeducted?: boolean; style?: RowStyle } = {},
  ): void {
    if (!chargesVat) return;
    for (const { vatRate, net, vat } of amounts) {
      const params = { rate: formatRate(vatRate), net: formats.formatAmount(net) };
      appendRow(t('pdf.vatOn', params), isDeducted ? negateAmount(vat) : vat, style);
    }
  }

  const hasDiscount = !isZero(docDiscountPct);
  const hasRounding = !isZero(totals.rounding);
  const isRoundingOnlyStep = hasRounding && !chargesVat && deductions.length === 0;
  if (hasDiscount || isRoundingOnlyStep) appendRow(t('pdf.subtotal'), totals.linesTotal);
  if (hasDiscount) {
    const rate = formatRate(docDiscountPct);
    appendRow(t('pdf.discountOf', { rate }), negateAmount(totals.discount));
  }
  if (chargesVat) appendRow(t('pdf.netTotal'), sumNetAmounts(totals.workAmounts));
  appendVatRows(totals.workAmounts);

  if (deductions.length > 0) {
    const workTotal = sumAmounts(totals.workAmounts.flatMap(({ net, vat }) => [net, vat]));
    appendRow(t('pdf.workTotal'), workTotal, 'subtotal');
    for (const { number, date, amounts } of deductions) {
      const label = t('pdf.deduction', {
        number: isolateText(number, direction),
        date: formats.formatDate(date),
      });
      appendRow(label, negateAmount(sumNetAmounts(amounts)));
      appendVatRows(amounts, { isDeducted: true });
    }
  }

  if (hasRounding) appendRow(t('pdf.rounding'), totals.rounding);
  appendRow(t('pdf.totalIn', { currency }), totals.total, 'total');
  if (deductions.length > 0 && chargesVat) {
    appendRow(t('pdf.netRemainder'), totals.subtotal, 'muted');
    appendVatRows(totals.amounts, { style: 'muted' });
  }
  return createSummary(rows);
}
