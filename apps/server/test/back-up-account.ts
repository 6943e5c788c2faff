import type pg from 'pg';

const SYNC_TABLES = ['records', 'commits', 'conflicts'];

/**
 * Copies one account's sync data. The returned function puts it back, as restoring a dump would,
 * without disturbing tests that use other accounts.
 */
export async function backUpAccount(pool: pg.Pool, accountId: string) {
  const accounts = await pool.query('select sync_revision, sync_mark from accounts where id = $1', [
    accountId,
  ]);
  const rowsByTable = new Map<string, string[]>();
  for (const table of SYNC_TABLES) {
    const { rows } = await pool.query(
      `select ${table}::text as text from ${table} where account_id = $1`,
      [accountId],
    );
    rowsByTable.set(
      table,
      rows.map((row) => row.text),
    );
  }

  return async function restoreAccount() {
    const [{ sync_revision, sync_mark }] = accounts.rows;
    await pool.query('update accounts set sync_revision = $2, sync_mark = $3 where id = $1', [
      accountId,
      sync_revision,
      sync_mark,
    ]);
    for (const [table, rows] of rowsByTable) {
      await pool.query(`delete from ${table} where account_id = $1`, [accountId]);
      await pool.query(`insert into ${table} select * from unnest($1::${table}[])`, [rows]);
    }
  };
}
