import type { CollectionName, FieldsOf, RecordOf } from '@craftsman/domain/records/collections';
import type { RecordChanges } from '@craftsman/domain/records/write-record';
import type { BlobStore } from '../../platform/blob-store';
import type { IndexName } from './collection-indexes';
import type { Database } from './database';
import type { KeyRange } from './index-keys';

export interface SearchOrder {
  /** A key of `SearchEntry.sortValues`, or `customer.<key>` for that of the customer in `parentIds[0]`. */
  column: string;
  descending: boolean;
  locale: string;
}

export interface SearchOptions {
  /** Only records whose search entry has all of these tags. */
  tags?: string[];
  /** Defaults to the order of `SearchEntry.sortKey`, which also breaks ties. */
  order?: SearchOrder;
  limit: number;
}

export interface Aggregate<Name extends CollectionName, Value> {
  /** Identifies the cached values. It must change whenever the result of `reduce` does. */
  name: string;
  collection: Name;
  index: IndexName<Name>;
  /** Must be pure, and return a JSON value. */
  reduce: (records: RecordOf<Name>[]) => Value;
}

/** What a query receives. `useQuery` runs the query again when something that it read changes. */
export interface StoreReader {
  /** Also returns a deleted record. */
  get<Name extends CollectionName>(
    collection: Name,
    id: string | null,
  ): Promise<RecordOf<Name> | undefined>;
  /** Also returns deleted records. A missing id has no entry. */
  getMany<Name extends CollectionName>(
    collection: Name,
    ids: (string | null)[],
  ): Promise<Map<string | null, RecordOf<Name>>>;
  list<Name extends CollectionName>(
    collection: Name,
    index: IndexName<Name>,
    range?: KeyRange & { limit?: number },
  ): Promise<RecordOf<Name>[]>;
  count<Name extends CollectionName>(
    collection: Name,
    index: IndexName<Name>,
    range?: KeyRange,
  ): Promise<number>;
  /** Returns one value per range, and reads the records of a range only if one of them has changed. */
  aggregate<Name extends CollectionName, Value>(
    aggregate: Aggregate<Name, Value>,
    ranges: KeyRange[],
  ): Promise<Value[]>;
  /** Finds the records that contain every word of `query`, ignoring case and accents. */
  search<Name extends CollectionName>(
    collection: Name,
    query: string,
    options: SearchOptions,
  ): Promise<RecordOf<Name>[]>;
  /** Reads device state, which is never synced. */
  getLocal<Value>(key: string): Promise<Value | undefined>;
  /** Lists device state in key order. */
  listLocal<Value>(keyPrefix: string, limit?: number): Promise<Value[]>;
  countLocal(keyPrefix: string): Promise<number>;
}

/** Methods reject with a `ProblemError` if a record is invalid, locked or missing. */
export interface StoreWriter {
  /** If a record with `id` exists, it is returned unchanged, so a derived id makes this idempotent. */
  insert<Name extends CollectionName>(
    collection: Name,
    fields: FieldsOf<Name>,
    id?: string,
  ): Promise<RecordOf<Name>>;
  /** A `changes` function receives the stored record, and runs again after a write conflict. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: RecordChanges<Name> | ((record: RecordOf<Name>) => RecordChanges<Name>),
  ): Promise<RecordOf<Name>>;
  /**
   * Stores what `modify` returns in one transaction, without stamping or validating it.
   * Returning `current` or `undefined` skips that id.
   */
  modifyMany<Name extends CollectionName>(
    collection: Name,
    ids: string[],
    modify: (current: RecordOf<Name> | undefined, id: string) => RecordOf<Name> | undefined,
  ): Promise<void>;
  setLocal(key: string, value: unknown): Promise<void>;
  removeLocal(key: string): Promise<void>;
}

/** The device capabilities that commands use. Tests pass their own. */
export interface StoreEnvironment {
  blobs: BlobStore;
  /** Returns the time in epoch milliseconds. */
  getTime: () => number;
  createId: () => string;
  /** Runs `task` while no other task with the same `lockName` runs, in any tab. Not reentrant. */
  runExclusive: <Value>(lockName: string, task: () => Promise<Value>) => Promise<Value>;
}

export interface StoreChange {
  /** A `CollectionName`, or `local` for device state. */
  recordType: string;
  id: string;
}

export interface Store extends StoreReader, StoreWriter, StoreEnvironment {
  /** For replication only. */
  database: Database;
  name: string;
  /** Updates the stored search index, so that a later search loads it quickly. It keeps nothing in memory. */
  prepareSearch(collection: CollectionName): Promise<void>;
  /** Pages through a collection in id order, including deleted records. */
  scan<Name extends CollectionName>(
    collection: Name,
    pageSize: number,
  ): AsyncGenerator<RecordOf<Name>[]>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (changes: StoreChange[]) => void): () => void;
  close(): Promise<void>;
}
