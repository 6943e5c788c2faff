import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import type { IndexDefinition } from '../store/index-definition';

export const bankTransactionIndexes = {
  indexes: {
    byDate: ({ date }) => [date],
    byDocument: ({ documentId }) => (documentId === null ? null : [documentId]),
  },
} satisfies IndexDefinition<BankTransaction>;
