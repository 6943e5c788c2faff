import { isVatRegistered } from '../company/vat';
import { sumGross } from '../ledger/vat-split';
import { calculateTotals, type PricedContent } from '../money/totals';
import type { CompanyFields } from '../records/company';
import type { Deduction, DocumentContent, DocumentFields, DocumentKind } from '../records/document';
import { pickFields } from '../records/pick-fields';
import { addDays, countDaysBetween } from '../time/plain-date';
import { isEditable } from './document-status';

export type DraftContent = Partial<DocumentContent> & { kind: DocumentKind };

/** The values outside a document that it follows while it is editable. */
export interface DraftContext {
  company: CompanyFields;
  /** The on-account invoices that the document has to deduct. */
  deductions: Deduction[];
  today: string;
}

/** Returns `content` with the stored totals that match its lines. */
export function applyTotals<Content extends PricedContent>(
  content: Content,
): Content & Pick<DocumentContent, 'subtotal' | 'vatTotal' | 'total'> {
  const { subtotal, vatTotal, total } = calculateTotals(content);
  return { ...content, subtotal, vatTotal, total };
}

function getDefaultDueDate(
  company: CompanyFields,
  kind: DocumentKind,
  date: string,
): string | null {
  if (kind === 'creditNote') return null;
  return addDays(date, kind === 'quote' ? company.quoteValidityDays : company.paymentTermDays);
}

/** A `date` in `content` counts as chosen by the user. */
export function createDraftFields(
  company: CompanyFields,
  today: string,
  content: DraftContent,
): DocumentFields {
  return applyTotals({
    invoiceType: 'standard',
    customerId: null,
    projectId: null,
    title: '',
    date: today,
    hasCustomDate: content.date !== undefined,
    dueDate: getDefaultDueDate(company, content.kind, content.date ?? today),
    workStartDate: null,
    workEndDate: null,
    currency: company.currency,
    chargesVat: isVatRegistered(company),
    docDiscountPct: '0',
    lines: [],
    deductions: [],
    openingText: '',
    closingText: '',
    sourceQuoteId: null,
    workReportIds: [],
    creditedInvoiceId: null,
    replacedInvoiceId: null,
    ...content,
    reference: null,
    snapshot: null,
    signatureFileId: null,
    signerName: '',
    signedAt: null,
    number: null,
    numberPrefix: '',
    numberSequence: 0,
    previousNumbers: [],
    status: 'draft',
    settledAmount: '0.00',
    paidAt: null,
    cancelledAt: null,
    reminders: [],
    conflictOfId: null,
  });
}

/** Sets the date and moves the due date with it, so that the term keeps its length. */
export function moveDates(
  { date, dueDate }: DocumentContent,
  newDate: string,
): Pick<DocumentContent, 'date' | 'dueDate'> {
  if (newDate === date || dueDate === null) return { date: newDate, dueDate };
  return { date: newDate, dueDate: addDays(dueDate, countDaysBetween(date, newDate)) };
}

/** For a document that shows no VAT, although the on-account invoice may have charged some. */
function convertToGrossDeduction(deduction: Deduction): Deduction {
  return {
    ...deduction,
    amounts: [{ vatRate: '0', net: sumGross(deduction.amounts), vat: '0.00' }],
  };
}

/** Applies `context` to an editable document. The stored totals are left to `applyTotals`. */
export function refreshDraft<Fields extends DocumentFields>(
  draft: Fields,
  { company, deductions, today }: DraftContext,
): Fields {
  if (!isEditable(draft)) return draft;
  const followsToday = draft.status === 'draft' && !draft.hasCustomDate;
  const datedDraft = { ...draft, ...moveDates(draft, followsToday ? today : draft.date) };
  // A credit note mirrors the VAT and the deductions of its invoice, whatever has changed since.
  if (draft.kind === 'creditNote') return datedDraft;
  const chargesVat = isVatRegistered(company);
  return {
    ...datedDraft,
    chargesVat,
    deductions: chargesVat ? deductions : deductions.map(convertToGrossDeduction),
    invoiceType: deductions.length > 0 ? 'final' : draft.invoiceType,
  };
}

/** The description of the work, without dates, texts or links to other documents. */
export function copyWorkContent(source: DocumentContent): Partial<DocumentContent> {
  return pickFields(source, [
    'customerId',
    'projectId',
    'title',
    'currency',
    'docDiscountPct',
    'lines',
  ]);
}
