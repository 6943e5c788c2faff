export interface SearchEntry {
  /** The record's own searchable texts. */
  texts: (string | null)[];
  /** Customers and projects whose texts also match this record. */
  parentIds?: (string | null)[];
  /** Values that a search can filter by, such as a status. */
  tags?: string[];
  /** Key parts that define the order of the results. */
  sortKey: string[];
  /** Per column, the value by which `SearchOptions.order` sorts. */
  sortValues?: Record<string, string | number>;
}

export interface IndexDefinition<Value> {
  /**
   * Per index, the key parts in sort order. `null` excludes the record from that index.
   * Deleted records are in no index.
   */
  indexes: Record<string, (record: Value) => string[] | null>;
  /** Entries are cached on the device: after a change, increment `SNAPSHOT_VERSION` in search-snapshot.ts. */
  getSearchEntry?: (record: Value) => SearchEntry;
}
