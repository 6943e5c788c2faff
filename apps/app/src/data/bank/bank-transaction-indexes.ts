import type { BankTransaction } from '@craftsman/domain/records/bank-transaction';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

export const bankTransactionIndexes = {
  indexes: { byDate: (transaction) => [invertKeyPart(transaction.date)] },
} satisfies IndexDefinition<BankTransaction>;
