import { once } from 'node:events';
import { createServer } from 'node:http';
import { API_VERSION, API_VERSION_HEADER } from '@craftsman/domain/services/api-protocol';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createHttpClient } from './http-client';

async function connectTo(handleRequest, options = {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'token',
    ...options,
  });
}

it.each([
  [200, '<h1>Hotel Wi-Fi</h1>'],
  [200, '{}'],
  [401, '{"code":"login","message":"Log in"}'],
  [403, '<h1>Forbidden</h1>'],
])(
  "fault 27: a captive portal's status %i with the body %s counts as offline",
  async (status, body) => {
    const onUnauthorized = vi.fn();
    const http = await connectTo((request, response) => response.writeHead(status).end(body), {
      onUnauthorized,
    });
    await expect(http.requestJson('GET', '/sync')).rejects.toMatchObject({ kind: 'offline' });
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

it('treats a truncated download as offline', async () => {
  const http = await connectTo((request, response) => {
    response.writeHead(200, { [API_VERSION_HEADER]: API_VERSION, 'content-length': 8 });
    response.write('1234', () => response.destroy());
  });
  await expect(http.requestBytes('GET', '/files/id')).rejects.toMatchObject({ kind: 'offline' });
});

it('treats a timeout as offline', async () => {
  const http = await connectTo(() => undefined);
  await expect(http.requestJson('GET', '/sync', { timeoutMs: 10 })).rejects.toMatchObject({
    kind: 'offline',
  });
});
