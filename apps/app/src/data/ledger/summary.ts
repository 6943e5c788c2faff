import type { Period } from '@craftsman/domain/ledger/period';
import {
  calculateSummaries,
  type Summary,
  type SummaryInput,
} from '@craftsman/domain/ledger/summary';
import { isPosted } from '@craftsman/domain/payments/invoice-account';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { getCompany } from '../company/company';
import type { StoreReader } from '../store/store';
import { getNewestFirstRange } from './ledger-entries';

export interface PeriodRecords extends SummaryInput {
  entries: LedgerEntry[];
}

/** Loads the entries of `period`, and the documents issued or cancelled in it, oldest first. */
export async function loadPeriodRecords(
  store: StoreReader,
  period: Period,
): Promise<PeriodRecords> {
  const range = getNewestFirstRange(period);
  const [company, entries, issued, cancelled] = await Promise.all([
    getCompany(store),
    store.list('ledgerEntries', 'byDate', range),
    store.list('documents', 'bySection', { ...range, prefix: ['invoices'] }),
    store.list('documents', 'byPaymentState', {
      prefix: ['cancelled'],
      from: period.startDate,
      to: period.endDate,
    }),
  ]);
  const issuedEarlier = cancelled.filter((document) => document.date < period.startDate);
  const documents = [...issuedEarlier, ...issued.reverse()].filter(isPosted);
  return { company, period, entries: entries.reverse(), documents };
}

export async function loadSummaries(store: StoreReader, period: Period): Promise<Summary[]> {
  return calculateSummaries(await loadPeriodRecords(store, period));
}
