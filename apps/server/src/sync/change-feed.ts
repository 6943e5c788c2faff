import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

export const CHANGE_CHANNEL = 'record_changes';
const RECONNECT_DELAY_MS = 1_000;
const CONNECTION_TIMEOUT_MS = 10_000;

interface Change {
  accountId: string;
  collection: string;
}

interface ChangeFeedListener {
  onChange: (change: Change) => void;
  /** Changes may have been missed before this call. */
  onListening: () => void;
  onError: (error: unknown) => void;
}

export function serializeChange({ accountId, collection }: Change): string {
  return `${accountId}/${collection}`;
}

async function listenUntilDisconnected(
  connectionString: string,
  listener: ChangeFeedListener,
  signal: AbortSignal,
): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  client.on('error', listener.onError);
  client.on('notification', ({ payload = '' }) => {
    const [accountId = '', collection = ''] = payload.split('/');
    listener.onChange({ accountId, collection });
  });
  try {
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    listener.onListening();
    await once(client, 'error', { signal });
  } catch (error) {
    if (!signal.aborted) listener.onError(error);
  } finally {
    await client.end();
  }
}

/** Reports the commits of all server processes, and reconnects. Returns the function that stops it. */
export function startChangeFeed(
  connectionString: string,
  listener: ChangeFeedListener,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected(connectionString, listener, signal);
      if (!signal.aborted) await sleep(RECONNECT_DELAY_MS);
    }
  }

  const completion = listenUntilStopped();
  return () => {
    controller.abort();
    return completion;
  };
}
