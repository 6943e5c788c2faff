import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import { unzipSync, type UnzipFileInfo } from 'fflate';

const MAX_UNPACKED_SIZE_MB = 100;

export function isZip(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

/** Checks the sizes in the archive's directory, without inflating anything. */
function checkUnpackedSize(bytes: Uint8Array): Result<null> {
  let unpackedSize = 0;
  function addEntrySize({ size, originalSize }: UnzipFileInfo): false {
    unpackedSize += Math.max(size, originalSize);
    return false;
  }

  try {
    unzipSync(bytes, { filter: addEntrySize });
  } catch {
    return createFailure('unreadableFile');
  }
  return unpackedSize > MAX_UNPACKED_SIZE_MB * 1024 * 1024
    ? createFailure('unpackedTooLarge', { params: { max: MAX_UNPACKED_SIZE_MB } })
    : createSuccess(null);
}

/** Returns the content, by path, of the entries that `isIncluded` accepts. */
export function unzipFiles(
  bytes: Uint8Array,
  isIncluded: (path: string) => boolean,
): Result<Record<string, Uint8Array>> {
  const sizeCheck = checkUnpackedSize(bytes);
  if (!sizeCheck.ok) return sizeCheck;
  try {
    return createSuccess(unzipSync(bytes, { filter: (entry) => isIncluded(entry.name) }));
  } catch {
    return createFailure('unreadableFile');
  }
}
