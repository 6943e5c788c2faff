interface UriHandle {
  uri: string;
  release: () => void;
}

/** File contents on this device, by file id. */
export interface BlobStore {
  write(fileId: string, bytes: Uint8Array): Promise<void>;
  read(fileId: string): Promise<Uint8Array | undefined>;
  /** Returns a URI for displaying an image. */
  openUri(fileId: string): Promise<UriHandle | undefined>;
  remove(fileId: string): Promise<void>;
  clear(): Promise<void>;
}
