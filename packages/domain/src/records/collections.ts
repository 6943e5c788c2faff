import { appointmentDefinition } from './appointment';
import { bankTransactionDefinition } from './bank-transaction';
import { catalogItemDefinition } from './catalog-item';
import { companyDefinition } from './company';
import { customerDefinition } from './customer';
import { documentDefinition } from './document';
import { fileAssetDefinition } from './file-asset';
import { ledgerEntryDefinition } from './ledger-entry';
import { photoDefinition } from './photo';
import { projectDefinition } from './project';
import type { RecordDefinition, StoredRecord } from './record-definition';
import { takeOffDefinition } from './take-off';
import { workReportDefinition } from './work-report';
import { workerDefinition } from './worker';

const definitions = {
  company: companyDefinition,
  workers: workerDefinition,
  customers: customerDefinition,
  projects: projectDefinition,
  appointments: appointmentDefinition,
  catalogItems: catalogItemDefinition,
  files: fileAssetDefinition,
  documents: documentDefinition,
  workReports: workReportDefinition,
  photos: photoDefinition,
  takeOffs: takeOffDefinition,
  ledgerEntries: ledgerEntryDefinition,
  bankTransactions: bankTransactionDefinition,
};

export type CollectionName = keyof typeof definitions;
type FieldsByCollection = {
  [Name in CollectionName]: (typeof definitions)[Name]['fields']['infer'];
};
export type FieldsOf<Name extends CollectionName> = FieldsByCollection[Name];
export type RecordOf<Name extends CollectionName> = StoredRecord<FieldsOf<Name>>;

/** All collections, with parents before the records that refer to them. */
export const COLLECTION_NAMES = Object.keys(definitions) as CollectionName[];

export function getRecordDefinition<Name extends CollectionName>(
  collection: Name,
): RecordDefinition<FieldsOf<Name>> {
  const typedDefinitions: { [Key in CollectionName]: RecordDefinition<FieldsOf<Key>> } =
    definitions;
  return typedDefinitions[collection];
}
