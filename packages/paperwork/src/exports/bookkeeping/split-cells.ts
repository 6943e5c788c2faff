import { sumGross, type SplitAmount } from '@craftsman/domain/ledger/vat-split';
import { isZero, subtractAmount } from '@craftsman/domain/money/decimal';
import type { Translate } from '@craftsman/i18n/translator';

export interface CsvOptions {
  t: Translate;
  /** False for a company that is not registered for VAT. */
  showsVat: boolean;
}

export function listVatHeadings({ t, showsVat }: CsvOptions): string[] {
  return showsVat ? [t('summary.rate'), t('documents.totals.net'), t('fields.vatRate')] : [];
}

/** Returns one row per rate, and one without a rate for a rounding or an overpayment. */
export function listSplitRows(
  { amount, vatSplit }: SplitAmount,
  { showsVat }: CsvOptions,
): { gross: string; vatCells: string[] }[] {
  if (!showsVat) return [{ gross: amount, vatCells: [] }];
  const rows = vatSplit.map((part) => ({
    gross: sumGross([part]),
    vatCells: [`${part.vatRate}%`, part.net, part.vat],
  }));
  const remainder = subtractAmount(amount, sumGross(vatSplit));
  if (isZero(remainder)) return rows;
  return [...rows, { gross: remainder, vatCells: ['', remainder, '0.00'] }];
}
