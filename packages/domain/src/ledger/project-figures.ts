import type { VatHistory } from '../company/vat-history';
import { canBeInvoiced, isEffective } from '../documents/document-status';
import { negateAmount, subtractAmount, sumAmounts, sumDecimals } from '../money/decimal';
import type { Document } from '../records/document';
import type { Currency } from '../records/field-types';
import type { LedgerEntryFields } from '../records/ledger-entry';
import type { WorkReport } from '../records/work-report';
import { calculateReportTotals } from '../reports/report-totals';
import { calculateCashTotals } from './summary';
import { sumVat } from './vat-split';

interface ProjectRecords {
  company: VatHistory;
  documents: Document[];
  reports: WorkReport[];
  entries: LedgerEntryFields[];
}

/** All amounts exclude VAT, so they can be compared. `spent` includes VAT that is not deductible. */
export interface ProjectFigures {
  currency: Currency;
  hours: string;
  quoted: string;
  worked: string;
  spent: string;
  /** Less credit notes and write-offs. */
  invoiced: string;
  paid: string;
}

function calculateInvoicedAmount(documents: Document[], entries: LedgerEntryFields[]): string {
  return sumAmounts([
    ...documents
      .filter((document) => document.kind !== 'quote')
      .map(({ kind, subtotal }) => (kind === 'creditNote' ? negateAmount(subtotal) : subtotal)),
    ...entries
      .filter((entry) => entry.kind === 'writeOff')
      .flatMap((entry) => entry.vatSplit)
      .map((part) => negateAmount(part.net)),
  ]);
}

/** Uses the split instead of the gross amount, so a paid invoice adds exactly its subtotal. */
function calculatePaidAmount(entries: LedgerEntryFields[]): string {
  const income = entries.filter((entry) => entry.kind === 'income');
  const payments = income.filter((entry) => entry.documentId !== null);
  const otherIncome = income.filter((entry) => entry.documentId === null);
  return sumAmounts([
    ...payments.flatMap((entry) => entry.vatSplit).map((part) => part.net),
    ...otherIncome.map((entry) => subtractAmount(entry.amount, sumVat(entry.vatSplit))),
  ]);
}

/** Returns the figures for each currency that the project uses. */
export function calculateProjectFigures(records: ProjectRecords): ProjectFigures[] {
  const allDocuments = records.documents.filter(isEffective);
  const allReports = records.reports.filter((report) => report.conflictOfId === null);
  const currencies = [...allDocuments, ...allReports, ...records.entries].map(
    (record) => record.currency,
  );

  return [...new Set(currencies)].sort().map((currency) => {
    const hasCurrency = (record: { currency: Currency }): boolean => record.currency === currency;
    const documents = allDocuments.filter(hasCurrency);
    const entries = records.entries.filter(hasCurrency);
    const reportTotals = allReports.filter(hasCurrency).map(calculateReportTotals);
    return {
      currency,
      hours: sumDecimals(reportTotals.map((totals) => totals.hours)),
      quoted: sumAmounts(documents.filter(canBeInvoiced).map((quote) => quote.subtotal)),
      worked: sumAmounts(reportTotals.map((totals) => totals.total)),
      spent: calculateCashTotals(entries, records.company).expenses,
      invoiced: calculateInvoicedAmount(documents, entries),
      paid: calculatePaidAmount(entries),
    };
  });
}
