import { type } from '../arktype';
import { currency, decimal, longText, optionalRecordId, plainDate, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

export const ledgerEntryFields = type({
  date: plainDate,
  kind: "'income' | 'expense'",
  source: "'manual' | 'markedPaid' | 'payment' | 'writeOff' | 'reversal'",
  currency,
  /** The gross amount. A reversal is negative. */
  amount: decimal,
  vatSplit: type({ vatRate: decimal, gross: decimal, vat: decimal }).array(),
  category: shortText,
  supplier: shortText,
  note: longText,
  documentId: optionalRecordId,
  projectId: optionalRecordId,
  receiptFileId: optionalRecordId,
  reversedEntryId: optionalRecordId,
});

export type LedgerEntryFields = typeof ledgerEntryFields.infer;
export type LedgerEntry = StoredRecord<LedgerEntryFields>;

export const ledgerEntryDefinition: RecordDefinition<LedgerEntryFields> = {
  fields: ledgerEntryFields,
  groups: { amount: ['kind', 'currency', 'amount', 'vatSplit'] },
  isGroupLocked: (entry) => entry.source !== 'manual',
};
