import type { SyncResponse, SyncTransport } from '@craftsman/domain/services/sync-transport';

async function createResponse<Payload>(payload: Payload): Promise<SyncResponse<Payload>> {
  return { mark: '0', conflicts: [], payload };
}

/** Accepts every push and has nothing to pull. */
export const localSyncTransport: SyncTransport = {
  countChanges: () => createResponse({}),
  pull: () => createResponse({ records: [], revision: 0, hasMore: false }),
  push: (collection, { rows }) => createResponse(rows.map(() => ({ status: 'taken' as const }))),
  watchChanges: () => () => undefined,
};
