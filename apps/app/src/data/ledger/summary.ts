import { splitIntoMonths, type Period } from '@craftsman/domain/ledger/period';
import { subtotalEntries, subtotalTurnovers } from '@craftsman/domain/ledger/subtotals';
import {
  calculateSummaries,
  listTurnoverEvents,
  type Summary,
  type SummaryEntry,
  type SummaryInput,
  type Turnover,
  type TurnoverEvent,
} from '@craftsman/domain/ledger/summary';
import { negateSplit } from '@craftsman/domain/ledger/vat-split';
import { isPosted } from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { getCompany } from '../company/company';
import type { KeyRange } from '../store/index-keys';
import type { Aggregate, StoreReader } from '../store/store';
import { getNewestFirstRange } from './ledger-entries';

const ENTRY_SUBTOTALS: Aggregate<'ledgerEntries', SummaryEntry[]> = {
  name: 'entrySubtotals/1',
  collection: 'ledgerEntries',
  index: 'byDate',
  reduce: (entries) => subtotalEntries(entries.reverse()),
};

const ISSUED_TURNOVERS: Aggregate<'documents', Turnover[]> = {
  name: 'issuedTurnovers/1',
  collection: 'documents',
  index: 'bySection',
  reduce: subtotalTurnovers,
};

const CANCELLED_TURNOVERS: Aggregate<'documents', Turnover[]> = {
  name: 'cancelledTurnovers/1',
  collection: 'documents',
  index: 'byPaymentState',
  reduce: (documents) =>
    subtotalTurnovers(documents).map((turnover) => ({ ...turnover, ...negateSplit(turnover) })),
};

export interface PeriodRecords extends SummaryInput {
  period: Period;
  entries: LedgerEntry[];
  documents: Document[];
  turnovers: TurnoverEvent[];
}

function getIssuedRange(period: Period): KeyRange {
  return { ...getNewestFirstRange(period), prefix: ['invoices'] };
}

function getCancelledRange({ startDate, endDate }: Period): KeyRange {
  return { prefix: ['cancelled'], from: startDate, to: endDate };
}

/** Loads the entries of `period`, and the documents issued or cancelled in it, oldest first. */
export async function loadPeriodRecords(
  store: StoreReader,
  period: Period,
): Promise<PeriodRecords> {
  const [company, entries, issued, cancelled] = await Promise.all([
    getCompany(store),
    store.list('ledgerEntries', 'byDate', getNewestFirstRange(period)),
    store.list('documents', 'bySection', getIssuedRange(period)),
    store.list('documents', 'byPaymentState', getCancelledRange(period)),
  ]);
  const issuedEarlier = cancelled.filter((document) => document.date < period.startDate);
  const documents = [...issuedEarlier, ...issued.reverse()].filter(isPosted);
  const turnovers = listTurnoverEvents(documents, period);
  return { company, period, entries: entries.reverse(), documents, turnovers };
}

async function loadMonthlySubtotals(store: StoreReader, months: Period[]): Promise<SummaryInput> {
  const [company, entries, issued, cancelled] = await Promise.all([
    getCompany(store),
    store.aggregate(ENTRY_SUBTOTALS, months.map(getNewestFirstRange)),
    store.aggregate(ISSUED_TURNOVERS, months.map(getIssuedRange)),
    store.aggregate(CANCELLED_TURNOVERS, months.map(getCancelledRange)),
  ]);
  return { company, entries: entries.flat(), turnovers: [...issued, ...cancelled].flat() };
}

/** A month, quarter or year is added up from cached subtotals. Any other period reads its records. */
export async function loadSummaries(store: StoreReader, period: Period): Promise<Summary[]> {
  const months = splitIntoMonths(period);
  return calculateSummaries(
    await (months ? loadMonthlySubtotals(store, months) : loadPeriodRecords(store, period)),
  );
}
