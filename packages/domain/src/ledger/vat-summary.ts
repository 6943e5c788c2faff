import { deductsInputVat, isVatRegistered } from '../company/vat';
import {
  getVatSettingOn,
  splitByVatSetting,
  type VatHistory,
  type VatPeriod,
  type VatSetting,
} from '../company/vat-history';
import { calculatePercentage, subtractAmount, sumAmounts } from '../money/decimal';
import type { VatAmount } from '../records/document';
import { addDays } from '../time/plain-date';
import { isInPeriod, type Period } from './period';
import type { SummaryInput, Turnover } from './summary-input';
import { negateSplit, sumSplits, sumVat, type SplitAmount } from './vat-split';

interface VatFigures {
  /** What is taxable under the method. */
  turnover: SplitAmount;
  purchases: VatAmount[];
  collected: string;
  input: string;
  owed: string;
}

export interface VatPart extends VatPeriod, VatFigures {
  /** True for the invoices that were open at a change of basis, false for the days of one method. */
  isTransition: boolean;
}

export interface VatSummary {
  /** Oldest first. There are several only if the method changed in the period. */
  parts: VatPart[];
  owed: string;
}

function usesPaymentBasis({ vatMethod }: VatSetting): boolean {
  return vatMethod === 'onPayment';
}

/** Lists the days of `period` from which VAT starts or ceases to count on payment. */
export function listBasisChangeDates(history: VatHistory, period: Period): string[] {
  return history.earlierVatMethods.flatMap((previous) => {
    const date = addDays(previous.endDate, 1);
    const changesBasis =
      usesPaymentBasis(previous) !== usesPaymentBasis(getVatSettingOn(history, date));
    return changesBasis && isInPeriod(date, period) ? [date] : [];
  });
}

function calculateFigures(
  setting: VatSetting,
  turnover: SplitAmount,
  expenses: SplitAmount[],
): VatFigures {
  const collected = sumVat(turnover.vatSplit);
  if (!deductsInputVat(setting)) {
    const owed = calculatePercentage(turnover.amount, setting.netTaxRate);
    return { turnover, purchases: [], collected, input: '0.00', owed };
  }
  const purchases = sumSplits(expenses).vatSplit;
  const input = sumVat(purchases);
  return { turnover, purchases, collected, input, owed: subtractAmount(collected, input) };
}

function calculateMethodPart(input: SummaryInput, vatPeriod: VatPeriod): VatPart {
  const entries = input.entries.filter(({ date }) => isInPeriod(date, vatPeriod));
  const income = entries.filter((entry) => entry.kind === 'income');
  const expenses = entries.filter((entry) => entry.kind === 'expense');
  const taxableAmounts = usesPaymentBasis(vatPeriod)
    ? income
    : [
        ...input.turnovers.filter(({ date }) => isInPeriod(date, vatPeriod)),
        ...income.filter((entry) => entry.documentId === null),
        ...entries.filter((entry) => entry.kind === 'writeOff').map(negateSplit),
      ];
  const figures = calculateFigures(vatPeriod, sumSplits(taxableAmounts), expenses);
  return { ...vatPeriod, ...figures, isTransition: false };
}

/**
 * Leaving the payment basis taxes the open invoices. Entering it takes their tax back, because their
 * payments will be taxed. Both use the previous method, unless the company was not registered.
 */
function calculateTransitionPart(
  history: VatHistory,
  { date, amount, vatSplit }: Turnover,
): VatPart {
  const previous = getVatSettingOn(history, addDays(date, -1));
  const { vatMethod, netTaxRate } = isVatRegistered(previous)
    ? previous
    : getVatSettingOn(history, date);
  const vatPeriod = { vatMethod, netTaxRate, startDate: date, endDate: date };
  const open = { amount, vatSplit };
  const turnover = usesPaymentBasis(previous) ? open : negateSplit(open);
  return { ...vatPeriod, ...calculateFigures(vatPeriod, turnover, []), isTransition: true };
}

/** `input` holds one currency. Returns `null` if the company is not registered in the period. */
export function calculateVat(input: SummaryInput): VatSummary | null {
  const { company, period, receivables } = input;
  const parts = splitByVatSetting(company, period).flatMap((vatPeriod) => [
    ...receivables
      .filter(({ date }) => date === vatPeriod.startDate)
      .map((receivable) => calculateTransitionPart(company, receivable)),
    ...(isVatRegistered(vatPeriod) ? [calculateMethodPart(input, vatPeriod)] : []),
  ]);
  if (parts.length === 0) return null;
  return { parts, owed: sumAmounts(parts.map((part) => part.owed)) };
}
