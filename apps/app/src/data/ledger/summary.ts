import { splitByVatSetting, type VatHistory } from '@craftsman/domain/company/vat-history';
import { getPeriodBefore, splitIntoMonths, type Period } from '@craftsman/domain/ledger/period';
import {
  subtotalEntries,
  subtotalReceivables,
  subtotalTurnovers,
} from '@craftsman/domain/ledger/subtotals';
import {
  calculateSummaries,
  listTurnoverEvents,
  type Summary,
  type TurnoverEvent,
} from '@craftsman/domain/ledger/summary';
import type {
  CurrencySplit,
  SummaryEntry,
  SummaryInput,
  Turnover,
} from '@craftsman/domain/ledger/summary-input';
import { negateSplit } from '@craftsman/domain/ledger/vat-split';
import { listBasisChangeDates } from '@craftsman/domain/ledger/vat-summary';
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

const ISSUED_TURNOVERS: Aggregate<'documents', CurrencySplit[]> = {
  name: 'issuedTurnovers/1',
  collection: 'documents',
  index: 'bySection',
  reduce: subtotalTurnovers,
};

const CANCELLED_TURNOVERS: Aggregate<'documents', CurrencySplit[]> = {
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

/** Loads the cached subtotals of each of `periods`. A turnover is dated on its period's first day. */
async function loadSubtotals(
  store: StoreReader,
  periods: Period[],
): Promise<Pick<SummaryInput, 'entries' | 'turnovers'>> {
  const [entries, issued, cancelled] = await Promise.all([
    store.aggregate(ENTRY_SUBTOTALS, periods.map(getNewestFirstRange)),
    store.aggregate(ISSUED_TURNOVERS, periods.map(getIssuedRange)),
    store.aggregate(CANCELLED_TURNOVERS, periods.map(getCancelledRange)),
  ]);
  const turnovers = periods.flatMap(({ startDate }, index) => {
    const subtotals = [...(issued[index] ?? []), ...(cancelled[index] ?? [])];
    return subtotals.map((subtotal) => ({ ...subtotal, date: startDate }));
  });
  return { entries: entries.flat(), turnovers };
}

async function loadReceivables(
  store: StoreReader,
  company: VatHistory,
  period: Period,
): Promise<Turnover[]> {
  const receivables = await Promise.all(
    listBasisChangeDates(company, period).map(async (date) => {
      const { turnovers, entries } = await loadSubtotals(store, [getPeriodBefore(date)]);
      return subtotalReceivables(turnovers, entries).map((subtotal) => ({ ...subtotal, date }));
    }),
  );
  return receivables.flat();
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
  const receivables = await loadReceivables(store, company, period);
  return { company, period, entries: entries.reverse(), documents, turnovers, receivables };
}

/** A month, quarter or year is added up from cached subtotals. Any other period reads its records. */
export async function loadSummaries(store: StoreReader, period: Period): Promise<Summary[]> {
  const months = splitIntoMonths(period);
  if (!months) return calculateSummaries(await loadPeriodRecords(store, period));

  const company = await getCompany(store);
  const subtotalPeriods = months.flatMap((month) => splitByVatSetting(company, month));
  const [subtotals, receivables] = await Promise.all([
    loadSubtotals(store, subtotalPeriods),
    loadReceivables(store, company, period),
  ]);
  return calculateSummaries({ company, period, ...subtotals, receivables });
}
