import { type } from '../arktype';
import { decimal, optionalRecordId, plainDate, recordId, shortText } from './field-types';
import type { RecordDefinition, RecordMetadata, StoredRecord } from './record-definition';

const bookingFields = type({
  date: plainDate,
  direction: "'credit' | 'debit'",
  amount: decimal,
  /** The bank's reference of this line, or empty. */
  transactionReference: shortText,
  /** The amount and the bank's reference of the statement entry that contains this line. */
  entryAmount: decimal,
  entryReference: shortText,
  /** The index within that statement entry. `null` if the entry has no transaction details. */
  position: 'number.integer >= 0 | null',
  documentId: optionalRecordId,
  /** The id of this line's own ledger entry, which does not exist if the line only confirms one. */
  ledgerEntryId: recordId,
  /** The ledger entry that had already booked this money by hand. */
  confirmedEntryId: optionalRecordId,
  /** How often this line's own entry was undone before the current booking. */
  undoCount: 'number.integer >= 0',
});

/** A booked statement line. Its id derives from the bank's identifier, so it exists once. */
const bankTransactionFields = bookingFields.merge({
  /** The ledger entries that the user declared to be other payments than this line. */
  distinctEntryIds: recordId.array(),
  /** True if more detailed lines report the same money. `confirmedEntryId` then does not count. */
  isSuperseded: 'boolean',
});

export type BankTransactionFields = typeof bankTransactionFields.infer;
export type BankTransaction = StoredRecord<BankTransactionFields>;

export function isBankTransaction(record: RecordMetadata): record is BankTransaction {
  return 'confirmedEntryId' in record;
}

export const bankTransactionDefinition: RecordDefinition<BankTransactionFields> = {
  fields: bankTransactionFields,
  groups: { booking: bookingFields.props.map((property) => property.key) },
};
