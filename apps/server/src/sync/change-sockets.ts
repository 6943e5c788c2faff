import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import { HEARTBEAT_INTERVAL_MS } from '@craftsman/domain/services/sync-transport';
import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../server-dependencies';
import { startChangeFeed } from './change-feed';

const MAX_MESSAGE_BYTES = 4_096;
const TOKEN_TIMEOUT_MS = 10_000;
const POLICY_VIOLATION_CODE = 1008;

/**
 * `GET /sync/changes` is a WebSocket. The client's first message is its token. Every message of the
 * server is a comma-separated list of changed collections, which is empty in a heartbeat.
 */
export async function registerChangeSockets(
  server: FastifyInstance,
  { settings }: ServerDependencies,
): Promise<void> {
  const socketsByAccount = new Map<string, Set<WebSocket>>();

  function sendChanges(sockets: Iterable<WebSocket>, collections: string[]): void {
    for (const socket of sockets) socket.send(collections.join(','));
  }

  /** Closes `socket` and returns `null` if `token` is invalid or its sign-in was revoked. */
  async function authenticateSocket(socket: WebSocket, token: string): Promise<string | null> {
    try {
      return (await server.verifySignIn(token)).accountId;
    } catch {
      socket.close(POLICY_VIOLATION_CODE);
      return null;
    }
  }

  async function subscribeSocket(socket: WebSocket, token: string): Promise<void> {
    const accountId = await authenticateSocket(socket, token);
    if (accountId === null || socket.readyState !== socket.OPEN) return;

    const sockets = socketsByAccount.get(accountId) ?? new Set();
    socketsByAccount.set(accountId, sockets.add(socket));
    const heartbeat = setInterval(async () => {
      if (await authenticateSocket(socket, token)) sendChanges([socket], []);
    }, HEARTBEAT_INTERVAL_MS);
    socket.once('close', () => {
      clearInterval(heartbeat);
      sockets.delete(socket);
      if (sockets.size === 0) socketsByAccount.delete(accountId);
    });
    sendChanges([socket], []);
  }

  await server.register(fastifyWebsocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (error, socket) => socket.terminate(),
    // A closing handshake with an unreachable phone would delay the shutdown.
    preClose: async () => server.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  server.get('/sync/changes', { websocket: true }, (socket) => {
    const timeout = setTimeout(() => socket.terminate(), TOKEN_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (token: Buffer) => {
      clearTimeout(timeout);
      void subscribeSocket(socket, token.toString());
    });
  });

  const stopChangeFeed = startChangeFeed(settings.DATABASE_URL, {
    onChange: ({ accountId, collection }) =>
      sendChanges(socketsByAccount.get(accountId) ?? [], [collection]),
    onListening: () =>
      socketsByAccount.forEach((sockets) => sendChanges(sockets, COLLECTION_NAMES)),
    onError: (error) => server.log.warn({ err: error }, 'change feed disconnected'),
  });
  server.addHook('onClose', stopChangeFeed);
}
