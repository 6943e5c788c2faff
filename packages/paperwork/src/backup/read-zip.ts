/**
 * Random access to a ZIP archive that does not fit in memory. fflate needs the whole archive, or
 * streams it by searching for signatures, which also occur by chance inside stored photos.
 * The field offsets are those of the ZIP specification (APPNOTE.TXT).
 */
import { createProblem, ProblemError } from '@craftsman/domain/result';
import CRC32 from 'crc-32';
import { inflateSync } from 'fflate';
import type { SourceFile } from '../imports/source-file';

const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const END_RECORD_SIZE = 22;
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_LOCATOR_SIZE = 20;
const DIRECTORY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const EXTRA_FIELD_HEADER_SIZE = 4;
const ZIP64_MARKER = 0xffffffff;
/** Applies to the directory and to each entry, packed or unpacked. */
const MAX_READ_SIZE_BYTES = 64 * 1024 * 1024;

export interface ZipDirectoryEntry {
  path: string;
  isCompressed: boolean;
  checksum: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

export function assertIntact(condition: unknown): asserts condition {
  if (!condition) throw new ProblemError(createProblem('backupDamaged'));
}

/** Reports any error of `parse` as damage. */
export function parseIntact<Value>(parse: () => Value): Value {
  try {
    return parse();
  } catch {
    assertIntact(false);
  }
}

function readRange(file: SourceFile, offset: number, size: number): Promise<Uint8Array> {
  assertIntact(offset >= 0 && size <= MAX_READ_SIZE_BYTES && offset + size <= file.sizeBytes);
  return file.readBytes(offset, offset + size);
}

async function readView(file: SourceFile, offset: number, size: number): Promise<DataView> {
  const bytes = await readRange(file, offset, size);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readDirectoryView(file: SourceFile): Promise<DataView> {
  const endOffset = file.sizeBytes - END_RECORD_SIZE;
  const end = await readView(file, endOffset, END_RECORD_SIZE);
  assertIntact(end.getUint32(0, true) === END_SIGNATURE);

  const locator = await readView(file, endOffset - ZIP64_LOCATOR_SIZE, ZIP64_LOCATOR_SIZE);
  if (locator.getUint32(0, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return readView(file, end.getUint32(16, true), end.getUint32(12, true));
  }
  const zip64End = await readView(file, getUint64(locator, 8), ZIP64_END_RECORD_SIZE);
  return readView(file, getUint64(zip64End, 48), getUint64(zip64End, 40));
}

function parseDirectoryEntry(view: DataView, offset: number): ZipDirectoryEntry {
  const pathOffset = offset + DIRECTORY_HEADER_SIZE;
  const pathLength = view.getUint16(offset + 28, true);
  let zip64Offset = pathOffset + pathLength + EXTRA_FIELD_HEADER_SIZE;

  /** A marked value is the next one in the ZIP64 extra field, so the order of the calls matters. */
  function readSize(fieldOffset: number): number {
    const value = view.getUint32(offset + fieldOffset, true);
    if (value !== ZIP64_MARKER) return value;
    zip64Offset += 8;
    return getUint64(view, zip64Offset - 8);
  }

  return {
    path: new TextDecoder().decode(
      new Uint8Array(view.buffer, view.byteOffset + pathOffset, pathLength),
    ),
    isCompressed: view.getUint16(offset + 10, true) !== 0,
    checksum: view.getInt32(offset + 16, true),
    size: readSize(24),
    packedSize: readSize(20),
    headerOffset: readSize(42),
  };
}

function parseDirectory(view: DataView): ZipDirectoryEntry[] {
  const entries: ZipDirectoryEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    entries.push(parseDirectoryEntry(view, offset));
    const pathLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset += DIRECTORY_HEADER_SIZE + pathLength + extraLength + commentLength;
  }
  return entries;
}

export async function readZipDirectory(file: SourceFile): Promise<ZipDirectoryEntry[]> {
  const view = await readDirectoryView(file);
  return parseIntact(() => parseDirectory(view));
}

/** Reads the content of `entry` and verifies its checksum. */
export async function readZipEntry(
  file: SourceFile,
  entry: ZipDirectoryEntry,
): Promise<Uint8Array> {
  assertIntact(entry.size <= MAX_READ_SIZE_BYTES);
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER_SIZE);
  const headerSize = LOCAL_HEADER_SIZE + header.getUint16(26, true) + header.getUint16(28, true);
  const packedBytes = await readRange(file, entry.headerOffset + headerSize, entry.packedSize);
  const bytes = entry.isCompressed
    ? parseIntact(() => inflateSync(packedBytes, { out: new Uint8Array(entry.size) }))
    : packedBytes;
  assertIntact(CRC32.buf(bytes) === entry.checksum);
  return bytes;
}
