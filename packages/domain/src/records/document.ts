import { type } from '../arktype';
import {
  currency,
  decimal,
  entryFields,
  longText,
  MAX_LINE_COUNT,
  optionalPlainDate,
  optionalRecordId,
  plainDate,
  recordId,
  shortText,
  SIGNATURE_FIELDS,
  signatureFields,
  unit,
  vatAmount,
} from './field-types';
import { letterhead } from './letterhead';
import type { RecordDefinition, StoredRecord } from './record-definition';

const documentLine = type({
  id: recordId,
  /** A `lumpSum` has the quantity 1. A `heading` or `text` line uses `description` only. */
  type: "'item' | 'lumpSum' | 'heading' | 'text'",
  description: longText,
  qty: decimal,
  unit,
  unitPrice: decimal,
  discountPct: decimal,
  vatRate: decimal,
  /** An optional quote line shows its price and is excluded from all sums. */
  optional: 'boolean',
});

/** An on-account invoice, less its credit notes, as deducted by a final invoice. */
const deduction = type({
  invoiceId: recordId,
  number: shortText,
  date: plainDate,
  amounts: vatAmount.array(),
});

const reminder = entryFields.merge({ level: '1 | 2 | 3', date: plainDate, dueDate: plainDate });

const contentFields = type({
  kind: "'quote' | 'invoice' | 'creditNote'",
  invoiceType: "'standard' | 'onAccount' | 'final'",
  customerId: optionalRecordId,
  projectId: optionalRecordId,
  title: shortText,
  date: plainDate,
  /** True if the user chose `date`. Otherwise a draft is dated on the day of its issue. */
  hasCustomDate: 'boolean',
  /** An invoice's due date, or the last day on which a quote is valid. */
  dueDate: optionalPlainDate,
  workStartDate: optionalPlainDate,
  workEndDate: optionalPlainDate,
  currency,
  /** False if the company is not registered for VAT: the lines' rates are then ignored. */
  chargesVat: 'boolean',
  docDiscountPct: decimal,
  lines: documentLine.array().atMostLength(MAX_LINE_COUNT),
  deductions: deduction.array().atMostLength(MAX_LINE_COUNT),
  openingText: longText,
  closingText: longText,
  sourceQuoteId: optionalRecordId,
  workReportIds: recordId.array().atMostLength(MAX_LINE_COUNT),
  /** The invoice that a credit note corrects. A credit note's amounts are positive. */
  creditedInvoiceId: optionalRecordId,
  /** The invoice that "cancel and copy" replaced with this one. */
  replacedInvoiceId: optionalRecordId,
  subtotal: decimal,
  vatTotal: decimal,
  total: decimal,
  reference: shortText.or('null'),
  /** Set when the content is frozen: at issue for an invoice, at signing for a quote. */
  snapshot: letterhead.or('null'),
});

export const documentFields = contentFields.merge(signatureFields).merge({
  /** `numberPrefix` followed by the padded `numberSequence`. A draft has none. */
  number: shortText.or('null'),
  numberPrefix: shortText,
  numberSequence: 'number.integer >= 0',
  /** Numbers that this document had before a sync renumbered it. */
  previousNumbers: shortText.array(),
  status: "'draft' | 'sent' | 'signed' | 'accepted' | 'rejected' | 'paid' | 'cancelled'",
  /** The part of `total` that is paid, credited or written off. It mirrors the ledger. */
  settledAmount: decimal,
  paidAt: optionalPlainDate,
  cancelledAt: optionalPlainDate,
  reminders: reminder.array(),
  /** Marks the second of two versions that devices froze concurrently. It counts in no sum. */
  conflictOfId: optionalRecordId,
});

export type DocumentLine = typeof documentLine.infer;
export type VatAmount = typeof vatAmount.infer;
export type Deduction = typeof deduction.infer;
export type Reminder = typeof reminder.infer;
export type DocumentContent = typeof contentFields.infer;
export type DocumentFields = typeof documentFields.infer;
export type Document = StoredRecord<DocumentFields>;
export type DocumentKind = Document['kind'];

function isGroupLocked(document: Document, group: string): boolean {
  switch (group) {
    case 'content':
      return document.snapshot !== null;
    case 'signature':
      return document.signedAt !== null;
    case 'status':
      return document.status === 'cancelled';
    case 'deleted':
      return document.status !== 'draft';
    default:
      return false;
  }
}

export const documentDefinition: RecordDefinition<DocumentFields> = {
  fields: documentFields,
  groups: {
    content: contentFields.props.map((property) => property.key),
    number: ['number', 'numberPrefix', 'numberSequence', 'previousNumbers'],
    status: ['status', 'settledAmount', 'paidAt', 'cancelledAt'],
    signature: SIGNATURE_FIELDS,
  },
  entryLists: ['reminders'],
  isGroupLocked,
};
