import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

export default async function startAppServer() {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, {
    root: fileURLToPath(new URL('../../apps/app/dist', import.meta.url)),
  });
  server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  process.env.E2E_BASE_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
