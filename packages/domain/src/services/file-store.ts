/** The immutable file contents of one account. */
export interface FileStore {
  /** Returns those of `fileIds` whose content is not stored. */
  listMissing(fileIds: string[], signal: AbortSignal): Promise<string[]>;
  /** Resolves once the content is stored durably. */
  put(fileId: string, bytes: Uint8Array, signal: AbortSignal): Promise<void>;
  get(fileId: string, signal: AbortSignal): Promise<Uint8Array>;
}
