import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  /** Uses `/` between directories. User text in it must be sanitised. */
  path: string;
  bytes: Uint8Array;
  /** Deflates the entry, which is worthwhile for text but not for images or PDFs. */
  compress?: boolean;
}

/** Yields a ZIP archive in chunks, with only one entry in memory at a time. */
export async function* streamZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  for await (const { path, bytes, compress } of entries) {
    const file = compress ? new ZipDeflate(path) : new ZipPassThrough(path);
    zip.add(file);
    file.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}
