import { toBase64 } from '@exodus/bytes/base64.js';
import { randomUUID } from 'expo-crypto';
import { CHUNK_SIZE_BYTES, type ReadChunk } from './bridge-chunks';
import { loadAsset } from './load-asset';

const bytesByKey = new Map<string, Uint8Array>();

/** Returns the key under which a web view can read `bytes`, until `releaseBytes` is called. */
export function exposeBytes(bytes: Uint8Array): string {
  const key = randomUUID();
  bytesByKey.set(key, bytes);
  return key;
}

export function releaseBytes(key: string): void {
  bytesByKey.delete(key);
}

/** A web view loads from `file://`, where `fetch` fails, so the native side reads for it. */
export const readChunk: ReadChunk = async (key, offset) => {
  const bytes = bytesByKey.get(key) ?? (await loadAsset(key));
  const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
  return { base64: toBase64(chunk), totalSizeBytes: bytes.length };
};
