import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import type { IndexDefinition } from '../store/index-definition';

export const bankTransactionIndexes = {
  indexes: {
    byDate: ({ date }) => [date],
    byDocument: ({ documentId, isSuperseded }) =>
      documentId === null || isSuperseded ? null : [documentId],
  },
} satisfies IndexDefinition<BankTransaction>;
