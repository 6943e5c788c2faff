import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

export const ledgerEntryIndexes = {
  indexes: { byDate: (entry) => [invertKeyPart(entry.date)] },
} satisfies IndexDefinition<LedgerEntry>;
