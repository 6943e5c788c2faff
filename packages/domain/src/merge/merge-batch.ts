import type { CollectionName, RecordOf } from '../records/collections';
import type { Document } from '../records/document';
import type { RecordMetadata } from '../records/record-definition';
import type { Conflict } from './conflict';
import {
  CREATION,
  filterConcurrentDecisions,
  type IncomingVersion,
  type Sender,
  type StoredVersion,
} from './detect-concurrency';
import { listConflicts } from './list-conflicts';
import { mergeRecords } from './merge-records';
import { renumberDocuments, type NumberRegistry } from './renumber-documents';

/** Read access to the collection that a batch is merged into. */
export interface MergeTarget<Name extends CollectionName> extends NumberRegistry {
  loadVersions(ids: string[]): Promise<StoredVersion<Name>[]>;
}

export interface MergedBatch<Name extends CollectionName> {
  /** The resulting version of every incoming record and conflict copy, by id. */
  versions: Map<string, StoredVersion<Name>>;
  /** The versions that have to be written. */
  changedVersions: StoredVersion<Name>[];
  conflicts: Conflict[];
}

/** Merges `batch` with the records of `target`, and keeps document numbers unique. */
export async function mergeBatch<Name extends CollectionName>(
  collection: Name,
  batch: IncomingVersion<Name>[],
  sender: Sender,
  target: MergeTarget<Name>,
): Promise<MergedBatch<Name>> {
  const origin = { deviceId: sender.deviceId, timeMs: sender.timeMs };
  const versions = new Map<string, StoredVersion<Name>>();
  const changedVersions = new Map<string, StoredVersion<Name>>();
  const conflicts: Conflict[] = [];

  function writeRecord(record: RecordOf<Name>, writtenGroups: string[]): void {
    const origins = { ...versions.get(record.id)?.origins };
    for (const group of writtenGroups) origins[group] = origin;
    versions.set(record.id, { record, origins });
    changedVersions.set(record.id, { record, origins });
  }

  /** Returns the conflict copy, if the merge produces one. */
  function mergeVersion(incoming: IncomingVersion<Name>): RecordOf<Name> | null {
    const stored = versions.get(incoming.record.id);
    if (!stored) {
      writeRecord(incoming.record, [CREATION]);
      return null;
    }
    const merge = mergeRecords(collection, stored.record, incoming.record);
    const { record, decisions, conflictCopy } = merge;
    const concurrent = filterConcurrentDecisions(
      collection,
      { stored, incoming },
      sender,
      decisions,
    );
    const bothVersions = { existing: stored.record, incoming: incoming.record };
    conflicts.push(...listConflicts(collection, bothVersions, merge, concurrent));
    const wins = decisions.filter(({ winner }) => winner === 'incoming');
    if (record !== stored.record)
      writeRecord(
        record,
        wins.map(({ group }) => group),
      );
    return conflictCopy;
  }

  // A conflict copy may exist from an earlier push, so it is merged like an incoming record.
  let pending = batch;
  while (pending.length > 0) {
    const missingIds = pending.map(({ record }) => record.id).filter((id) => !versions.has(id));
    for (const stored of await target.loadVersions(missingIds))
      versions.set(stored.record.id, stored);
    const copies = pending.map(mergeVersion).filter((copy) => copy !== null);
    pending = copies.map((record) => ({ record, replacedValues: {} }));
  }

  if (collection === 'documents') {
    const documents = [...changedVersions.values()].map(({ record }) => record as Document);
    for (const renumbering of await renumberDocuments(documents, target)) {
      const renumbered: RecordMetadata = renumbering.kept;
      writeRecord(renumbered as RecordOf<Name>, ['number']);
      conflicts.push(renumbering);
    }
  }
  return { versions, changedVersions: [...changedVersions.values()], conflicts };
}
