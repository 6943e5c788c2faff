import { createHmac } from 'node:crypto';
import type { Settings } from '../settings';

/** A keyed hash, so that a database dump does not allow guessing short codes or IP addresses. */
export function hashWithSecret({ JWT_SECRET }: Settings, ...parts: string[]): string {
  return createHmac('sha256', JWT_SECRET).update(JSON.stringify(parts)).digest('base64url');
}
