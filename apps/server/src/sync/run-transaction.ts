import type pg from 'pg';

/** The sync queries use pg directly, because Kysely cannot send prepared statements. */
export async function runTransaction<Value>(
  pool: pg.Pool,
  task: (client: pg.PoolClient) => Promise<Value>,
): Promise<Value> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const value = await task(client);
    await client.query('commit');
    client.release();
    return value;
  } catch (error) {
    // Destroying the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
}
