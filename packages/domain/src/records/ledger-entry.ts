import { type } from '../arktype';
import {
  currency,
  decimal,
  longText,
  optionalRecordId,
  plainDate,
  recordId,
  shortText,
  vatAmount,
} from './field-types';
import type { RecordDefinition, RecordMetadata, StoredRecord } from './record-definition';

/** Sources of the entries that a user books on an invoice. */
const ORIGINAL_SOURCES = ['markedPaid', 'payment', 'bank', 'refund', 'writeOff'] as const;
/** Sources of the entries that correct other entries. */
const CORRECTION_SOURCES = ['undo', 'reversal', 'transfer', 'vatCorrection'] as const;

const bookingFields = type({
  date: plainDate,
  /** A `writeOff` settles a part of an invoice without moving money. */
  kind: "'income' | 'expense' | 'writeOff'",
  source: type.enumerated('manual', ...ORIGINAL_SOURCES, ...CORRECTION_SOURCES),
  currency,
  /** The gross amount. A refund or a reversal is negative income. */
  amount: decimal,
  /** The part of `amount` that this leaves over has no rate: a rounding or an overpayment. */
  vatSplit: vatAmount.array(),
  documentId: optionalRecordId,
  /** The entry that an `undo`, a `reversal` or a `transfer` corrects. */
  originalEntryId: optionalRecordId,
});

export const ledgerEntryFields = bookingFields.merge({
  /**
   * Reveals concurrent bookings. An invoice's entry lists the invoice's original entries on its
   * device, and an undo or a deleted entry the `ledgerEntryId` of the lines that confirmed it.
   * It is outside `booking`, so that a concurrent edit cannot overwrite what a deletion recorded.
   */
  knownEntryIds: recordId.array(),
  category: shortText,
  /** The other party: the supplier of an expense, or the payer of income. */
  supplier: shortText,
  note: longText,
  projectId: optionalRecordId,
  receiptFileId: optionalRecordId,
});

export type LedgerEntryFields = typeof ledgerEntryFields.infer;
export type LedgerEntry = StoredRecord<LedgerEntryFields>;

export function isLedgerEntry(record: RecordMetadata): record is LedgerEntry {
  return 'vatSplit' in record;
}

export const ledgerEntryDefinition: RecordDefinition<LedgerEntryFields> = {
  fields: ledgerEntryFields,
  groups: { booking: bookingFields.props.map((property) => property.key) },
  isGroupLocked: (entry) => entry.source !== 'manual',
};
