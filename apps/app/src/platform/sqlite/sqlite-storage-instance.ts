import {
  categorizeBulkWriteRows,
  getProperty,
  getQueryMatcher,
  getSortComparator,
  now,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint as Checkpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';
import type { SqliteConnection } from './sqlite-connection';
import type { ExecuteSql, SqlValue } from './sqlite-driver';
import {
  convertToSqlValue,
  quoteIdentifier,
  WRITE_TIME_FIELD,
  type SqliteTable,
} from './sqlite-table';
import { translateQuery } from './translate-query';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 200;

type ChangeEvents<Doc> = EventBulk<RxStorageChangeEvent<RxDocumentData<Doc>>, Checkpoint>;

export class SqliteStorageInstance<Doc> implements RxStorageInstance<
  Doc,
  SqliteConnection,
  object,
  Checkpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Doc>>;
  readonly options: object;
  readonly internals: SqliteConnection;
  private readonly table: SqliteTable;
  private readonly changes = new Subject<ChangeEvents<Doc>>();
  private closePromise?: Promise<void>;

  constructor(
    params: RxStorageInstanceCreationParams<Doc, object>,
    connection: SqliteConnection,
    table: SqliteTable,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.options = params.options;
    this.internals = connection;
    this.table = table;
  }

  async bulkWrite(
    writes: BulkWriteRow<Doc>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Doc>> {
    const { errors, eventBulk, newestRow } = await this.internals.runTransaction(
      async (execute) => {
        const storedDocuments = await this.selectByIds(
          execute,
          writes.map((write) => this.getId(write.document)),
        );
        const documentsById = new Map(
          storedDocuments.map((document) => [this.getId(document), document]),
        );
        const categorized = categorizeBulkWriteRows(
          this,
          this.table.primaryField as StringKeys<Doc>,
          documentsById,
          writes,
          context,
        );
        const acceptedWrites = [...categorized.bulkInsertDocs, ...categorized.bulkUpdateDocs];
        await this.upsertDocuments(
          execute,
          acceptedWrites.map((write) => write.document),
        );
        return categorized;
      },
    );
    if (newestRow && eventBulk.events.length > 0) {
      this.changes.next({ ...eventBulk, checkpoint: this.getCheckpoint(newestRow.document) });
    }
    return { error: errors };
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.selectByIds(this.internals.execute, ids);
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const { whereClause, orderClause, params, isComplete } = translateQuery(this.table, query);
    const { execute } = this.internals;
    if (isComplete) {
      const clauses = `${whereClause} ${orderClause} LIMIT ? OFFSET ?`;
      return {
        documents: await this.selectDocuments(execute, clauses, [
          ...params,
          query.limit ?? -1,
          query.skip,
        ]),
      };
    }
    const candidates = await this.selectDocuments(execute, whereClause, params);
    const matches = candidates
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: matches.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(preparedQuery: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    const { whereClause, params, isComplete } = translateQuery(this.table, preparedQuery.query);
    if (!isComplete)
      return { count: (await this.query(preparedQuery)).documents.length, mode: 'slow' };

    const sql = `SELECT count(*) AS count FROM ${this.table.quotedName} ${whereClause}`;
    const [row] = await this.internals.execute<{ count: number }>(sql, params);
    return { count: row?.count ?? 0, mode: 'fast' };
  }

  async getChangedDocumentsSince(
    limit: number,
    previousCheckpoint?: Checkpoint | null,
  ): Promise<{ documents: RxDocumentData<Doc>[]; checkpoint: Checkpoint }> {
    const checkpoint = previousCheckpoint ?? { id: '', lwt: 0 };
    const columns = [WRITE_TIME_FIELD, this.table.primaryField].map(quoteIdentifier).join(', ');
    const clauses = `WHERE (${columns}) > (?, ?) ORDER BY ${columns} LIMIT ?`;
    const documents = await this.selectDocuments(this.internals.execute, clauses, [
      checkpoint.lwt,
      checkpoint.id,
      limit,
    ]);
    const lastDocument = documents.at(-1);
    return { documents, checkpoint: lastDocument ? this.getCheckpoint(lastDocument) : checkpoint };
  }

  changeStream(): Observable<ChangeEvents<Doc>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    const sql = `DELETE FROM ${this.table.quotedName} WHERE _deleted = 1 AND ${quoteIdentifier(WRITE_TIME_FIELD)} < ?`;
    await this.internals.execute(sql, [now() - minimumDeletedTime]);
    return true;
  }

  getAttachmentData(): Promise<never> {
    return Promise.reject(new Error('The SQLite storage does not support RxDB attachments'));
  }

  async remove(): Promise<void> {
    await this.internals.execute(`DROP TABLE IF EXISTS ${this.table.quotedName}`);
    await this.close();
  }

  close(): Promise<void> {
    this.changes.complete();
    this.closePromise ??= this.internals.release();
    return this.closePromise;
  }

  private getId(document: object): string {
    return getProperty(document, this.table.primaryField) as string;
  }

  private getCheckpoint(document: RxDocumentData<Doc>): Checkpoint {
    return { id: this.getId(document), lwt: document._meta.lwt };
  }

  private async selectDocuments(
    execute: ExecuteSql,
    clauses: string,
    params: SqlValue[],
  ): Promise<RxDocumentData<Doc>[]> {
    const rows = await execute<{ data: string }>(
      `SELECT data FROM ${this.table.quotedName} ${clauses}`,
      params,
    );
    return rows.map((row) => JSON.parse(row.data) as RxDocumentData<Doc>);
  }

  private selectByIds(execute: ExecuteSql, ids: string[]): Promise<RxDocumentData<Doc>[]> {
    const whereClause = `WHERE ${quoteIdentifier(this.table.primaryField)} IN (SELECT value FROM json_each(?))`;
    return this.selectDocuments(execute, whereClause, [JSON.stringify(ids)]);
  }

  private async upsertDocuments(
    execute: ExecuteSql,
    documents: RxDocumentData<Doc>[],
  ): Promise<void> {
    const { quotedName, columnFields } = this.table;
    const columns = [...columnFields, 'data'].map(quoteIdentifier);
    const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
    for (let offset = 0; offset < documents.length; offset += ROWS_PER_INSERT) {
      const batch = documents.slice(offset, offset + ROWS_PER_INSERT);
      const params = batch.flatMap((document) => [
        ...columnFields.map((field) => convertToSqlValue(getProperty(document, field))),
        JSON.stringify(document),
      ]);
      await execute(
        `INSERT OR REPLACE INTO ${quotedName} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
        params,
      );
    }
  }
}
