import type { VatHistory } from '../company/vat-history';
import type { Currency } from '../records/field-types';
import type { LedgerEntryFields } from '../records/ledger-entry';
import type { Period } from './period';
import type { SplitAmount } from './vat-split';

/** A ledger entry, or the sum of several that a summary need not tell apart. */
export type SummaryEntry = Pick<
  LedgerEntryFields,
  'date' | 'currency' | 'kind' | 'category' | 'documentId' | 'amount' | 'vatSplit'
>;

export interface CurrencySplit extends SplitAmount {
  currency: Currency;
}

export interface Turnover extends CurrencySplit {
  date: string;
}

export interface SummaryInput {
  company: VatHistory & { currency: Currency };
  period: Period;
  /** The entries dated in the period. */
  entries: SummaryEntry[];
  /** What was invoiced, credited and cancelled in the period. */
  turnovers: Turnover[];
  /** Per currency, what was open at the start of each day that `listBasisChangeDates` returns. */
  receivables: Turnover[];
}
