import { v5 as createUuidV5 } from 'uuid';

const ID_NAMESPACE = '6f1d3c5e-8a47-4b0c-9d52-c7a1e0b94f36';

/** Returns the same id for the same `parts` on every device, so a repeated step writes one record. */
export function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}
