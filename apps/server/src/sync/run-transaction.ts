import type pg from 'pg';

/** A lost connection also rejects the running query, which is where it is handled. */
function ignoreConnectionError(): void {}

/** The sync queries use pg directly, because Kysely cannot send prepared statements. */
export async function runTransaction<Value>(
  pool: pg.Pool,
  task: (client: pg.PoolClient) => Promise<Value>,
): Promise<Value> {
  const client = await pool.connect();
  client.on('error', ignoreConnectionError);
  try {
    await client.query('begin');
    const value = await task(client);
    await client.query('commit');
    client.off('error', ignoreConnectionError);
    client.release();
    return value;
  } catch (error) {
    // Destroying the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
}
