const MAX_BASE_NAME_LENGTH = 60;

export interface OutgoingFile {
  /** Includes the extension. May contain any text: it is sanitised before use. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** Replaces the characters that are illegal in a file name or a file URI, and limits the length. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[\\/:*?"<>|%#^[\]\p{C}\s]+/gu, ' ').replace(/^[. ]+/, '');
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const baseName = Array.from(safeName.slice(0, safeName.length - extension.length))
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('');
  return (baseName.trim() || '_') + extension;
}
