import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import type { Session } from '@craftsman/domain/services/auth-session';
import { expect } from 'vitest';
import { getTemporaryDirectory } from '../src/files/file-paths';
import type { Settings } from '../src/settings';

function createHeaders({ token }: Session) {
  return { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' };
}

export function putFile(session: Session, fileId: string, body) {
  return fetch(`${session.serverUrl}/files/${fileId}`, {
    method: 'PUT',
    headers: createHeaders(session),
    body,
    duplex: 'half',
  });
}

export function getFile(session: Session, fileId: string) {
  return fetch(`${session.serverUrl}/files/${fileId}`, { headers: createHeaders(session) });
}

export function listTemporaryFiles(settings: Settings) {
  return readdir(getTemporaryDirectory(settings));
}

/** Sends the first four of eight bytes, and resolves to the open request once the server is writing them. */
export async function startPartialUpload(settings: Settings, session: Session, fileId: string) {
  const { length: fileCount } = await listTemporaryFiles(settings);
  const request = createRequest(`${session.serverUrl}/files/${fileId}`, {
    method: 'PUT',
    headers: { ...createHeaders(session), 'content-length': 8 },
  });
  request.on('error', () => undefined).write('1234');
  await expect
    .poll(() => listTemporaryFiles(settings), { timeout: 20_000 })
    .toHaveLength(fileCount + 1);
  return request;
}
