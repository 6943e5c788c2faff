import { type } from '../arktype';
import { currency, decimal, optionalRecordId, plainDate, shortText } from './field-types';
import type { RecordDefinition, StoredRecord } from './record-definition';

/** An imported statement line. Its id derives from the bank's identifier, so it exists once. */
export const bankTransactionFields = type({
  date: plainDate,
  direction: "'credit' | 'debit'",
  currency,
  amount: decimal,
  reference: shortText,
  counterparty: shortText,
  documentId: optionalRecordId,
});

export type BankTransactionFields = typeof bankTransactionFields.infer;
export type BankTransaction = StoredRecord<BankTransactionFields>;

export const bankTransactionDefinition: RecordDefinition<BankTransactionFields> = {
  fields: bankTransactionFields,
  groups: {},
};
