import type { FileStore } from '@craftsman/domain/services/file-store';
import type { HttpClient } from './http-client';

/** Long enough for the largest file on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 30 * 60 * 1000;

export function createFileStore(http: HttpClient): FileStore {
  return {
    async listMissing(fileIds, signal) {
      const response = await http.requestJson<{ fileIds: string[] }>('POST', '/files/missing', {
        json: { fileIds },
        signal,
      });
      return response.fileIds;
    },
    async put(fileId, bytes, signal) {
      await http.requestJson('PUT', `/files/${fileId}`, {
        bytes,
        signal,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
    },
    get: (fileId, signal) =>
      http.requestBytes('GET', `/files/${fileId}`, { signal, timeoutMs: TRANSFER_TIMEOUT_MS }),
  };
}
