import { sanitizeFileName, type OutgoingFile } from './outgoing-file';

/** The browser reads the URL asynchronously, after the click. */
const REVOKE_DELAY_MS = 60_000;

export async function exportStream(
  { name, mime }: Omit<OutgoingFile, 'bytes'>,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const iterator =
    Symbol.asyncIterator in chunks ? chunks[Symbol.asyncIterator]() : chunks[Symbol.iterator]();
  let chunkError: unknown;
  const stream = new ReadableStream<Uint8Array>({
    async pull(controller) {
      try {
        const chunk = await iterator.next();
        if (chunk.done) controller.close();
        else controller.enqueue(chunk.value);
      } catch (error) {
        // `Response.blob` would replace the error with a generic network error.
        chunkError = error;
        controller.close();
      }
    },
  });

  // The browser builds a streamed blob outside the page's memory, and writes a large one to disk.
  const blob = await new Response(stream, { headers: { 'Content-Type': mime } }).blob();
  if (chunkError) throw chunkError;

  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {
    href: url,
    download: sanitizeFileName(name),
  }).click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
}
