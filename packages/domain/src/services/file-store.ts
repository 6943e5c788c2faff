/** The immutable file contents of one account. */
export interface FileStore {
  has(fileId: string, signal: AbortSignal): Promise<boolean>;
  /** Resolves once the content is stored durably. */
  put(fileId: string, bytes: Uint8Array, signal: AbortSignal): Promise<void>;
  /** Resolves to `null` if no device has uploaded the content yet. */
  get(fileId: string, signal: AbortSignal): Promise<Uint8Array | null>;
}
