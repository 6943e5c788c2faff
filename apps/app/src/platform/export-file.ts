import { exportStream } from './export-stream';
import type { OutgoingFile } from './outgoing-file';

/** Hands a file to the user: through the share sheet on a phone, and as a download in a browser. */
export function exportFile({ bytes, ...description }: OutgoingFile): Promise<void> {
  return exportStream(description, [bytes]);
}
