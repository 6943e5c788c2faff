import type { CollectionName } from '@craftsman/domain/records/collections';
import type { SyncTransport } from '@craftsman/domain/services/sync-transport';
import type { HttpClient } from './http-client';

/** Every retry starts with the count, so it must time out soon on a lost connection. */
const COUNT_TIMEOUT_MS = 10_000;

function createQuery(parameters: Record<string, string | number | null>): string {
  return Object.entries(parameters)
    .flatMap(([name, value]) => (value === null ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}

export function createSyncTransport(
  http: HttpClient,
  openSocket = (url: string): WebSocket => new WebSocket(url),
): SyncTransport {
  return {
    countChanges: ({ mark, revisions }, signal) =>
      http.requestJson('GET', `/sync?${createQuery({ mark, ...revisions })}`, {
        signal,
        timeoutMs: COUNT_TIMEOUT_MS,
      }),
    pull: (collection, request, signal) =>
      http.requestJson('GET', `/sync/${collection}?${createQuery({ ...request })}`, { signal }),
    push: (collection, request, signal) =>
      http.requestJson('POST', `/sync/${collection}`, { json: request, signal }),
    watchChanges({ onChange, onClose }) {
      const socket = openSocket(`${http.serverUrl.replace(/^http/, 'ws')}/sync/changes`);
      // A browser cannot set headers on a WebSocket, and a token in the URL would reach proxy logs.
      socket.onopen = () => socket.send(http.token ?? '');
      socket.onmessage = (event: MessageEvent<string>) =>
        onChange(event.data.split(',').filter((name) => name !== '') as CollectionName[]);
      socket.onclose = onClose;
      // Every error event is followed by a close event.
      socket.onerror = () => undefined;
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
