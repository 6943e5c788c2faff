import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Makes `server.close` wait for running requests only, and for at most `SHUTDOWN_TIMEOUT_MS`. */
export function registerGracefulShutdown(server: FastifyInstance): void {
  const httpServer = server.server;
  const sockets = new Set<Socket>();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  server.addHook('preClose', async () => {
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    // Otherwise a connection with a running request would stay open after its response.
    httpServer.keepAliveTimeout = 1;
    timeout = setTimeout(() => sockets.forEach((socket) => socket.destroy()), SHUTDOWN_TIMEOUT_MS);
  });
  server.addHook('onClose', async () => clearTimeout(timeout));
}
