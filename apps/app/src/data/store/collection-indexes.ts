import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { appointmentIndexes } from '../agenda/appointment-indexes';
import { bankTransactionIndexes } from '../bank/bank-transaction-indexes';
import { catalogItemIndexes } from '../catalog/catalog-item-indexes';
import { customerIndexes } from '../customers/customer-indexes';
import { documentIndexes } from '../documents/document-indexes';
import { fileIndexes } from '../files/file-indexes';
import { ledgerEntryIndexes } from '../ledger/ledger-entry-indexes';
import { photoIndexes } from '../photos/photo-indexes';
import { projectIndexes } from '../projects/project-indexes';
import { workReportIndexes } from '../reports/work-report-indexes';
import { takeOffIndexes } from '../take-offs/take-off-indexes';
import { workerIndexes } from '../team/worker-indexes';
import type { IndexDefinition } from './index-definition';

const definitions = {
  company: { indexes: {} },
  workers: workerIndexes,
  customers: customerIndexes,
  projects: projectIndexes,
  appointments: appointmentIndexes,
  catalogItems: catalogItemIndexes,
  files: fileIndexes,
  documents: documentIndexes,
  workReports: workReportIndexes,
  photos: photoIndexes,
  takeOffs: takeOffIndexes,
  ledgerEntries: ledgerEntryIndexes,
  bankTransactions: bankTransactionIndexes,
};

export type IndexName<Name extends CollectionName> = keyof (typeof definitions)[Name]['indexes'] &
  string;

export function getIndexDefinition<Name extends CollectionName>(
  collection: Name,
): IndexDefinition<RecordOf<Name>> {
  const typedDefinitions: { [Key in CollectionName]: IndexDefinition<RecordOf<Key>> } = definitions;
  return typedDefinitions[collection];
}
