import type {
  CommitMark,
  SyncResponse,
  SyncTransport,
} from '@craftsman/domain/services/sync-transport';
import isDeepEqual from 'fast-deep-equal';
import { saveNotices } from '../../data/notices/notices';
import type { Store } from '../../data/store/store';
import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import { CURSOR_KEY, type SyncCursor } from './sync-cursor';

export interface SyncSession {
  store: Store;
  transport: SyncTransport;
  signal: AbortSignal;
  cursor: SyncCursor;
}

/** The server did not know this device's mark. The cursor now starts a refill. */
export class ServerRestoredError extends Error {}

export async function updateCursor(
  session: SyncSession,
  changes: Partial<SyncCursor>,
): Promise<void> {
  const cursor = { ...session.cursor, ...changes };
  if (isDeepEqual(cursor, session.cursor)) return;
  await session.store.setLocal(CURSOR_KEY, cursor);
  session.cursor = cursor;
}

/**
 * Sends one request, and stores the response's conflicts and mark before it returns the payload.
 * A losing version is therefore on the device before the winner replaces it. Calls must not overlap.
 */
export async function sendRequest<Payload>(
  session: SyncSession,
  send: (mark: CommitMark) => Promise<SyncResponse<Payload>>,
): Promise<Payload> {
  const { cursor } = session;
  const { mark, conflicts, payload } = await send(cursor.mark);
  await saveNotices(session.store, conflicts);
  if (payload === null) {
    const refill = {
      lostMark: cursor.refill?.lostMark ?? cursor.mark,
      collections: COLLECTION_NAMES,
    };
    await updateCursor(session, { mark, revisions: {}, refill });
    throw new ServerRestoredError(`The server does not know the mark ${cursor.mark}`);
  }
  await updateCursor(session, { mark });
  return payload;
}
