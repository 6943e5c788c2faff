/** Reads the tables of the OpenType specification that are needed to set and embed unshaped text. */

export const FONT_HEADER_SIZE = 12;
export const TABLE_RECORD_SIZE = 16;

interface Glyph {
  id: number;
  widthEm: number;
}

export interface TrueTypeFont {
  name: string;
  /** By character, for the Basic Multilingual Plane. */
  glyphs: Map<string, Glyph>;
  ascentEm: number;
  /** Negative. */
  descentEm: number;
  getTable: (tag: string) => Uint8Array;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readTables(bytes: Uint8Array): Map<string, Uint8Array> {
  const view = createDataView(bytes);
  const tableCount = view.getUint16(4);
  const tables = new Map<string, Uint8Array>();
  for (let index = 0; index < tableCount; index++) {
    const recordOffset = FONT_HEADER_SIZE + index * TABLE_RECORD_SIZE;
    const tag = String.fromCharCode(...bytes.subarray(recordOffset, recordOffset + 4));
    const offset = view.getUint32(recordOffset + 8);
    tables.set(tag, bytes.subarray(offset, offset + view.getUint32(recordOffset + 12)));
  }
  return tables;
}

function findFormat4Subtable(cmap: Uint8Array): DataView {
  const view = createDataView(cmap);
  const subtableCount = view.getUint16(2);
  for (let index = 0; index < subtableCount; index++) {
    const offset = view.getUint32(8 + index * 8);
    if (view.getUint16(offset) === 4) return createDataView(cmap.subarray(offset));
  }
  throw new Error('The cmap table has no subtable of format 4');
}

/** The subtable holds four parallel arrays, with one entry per range of code points. */
function readGlyphIds(cmap: Uint8Array): Map<string, number> {
  const view = findFormat4Subtable(cmap);
  const arraySize = view.getUint16(6);
  const glyphIds = new Map<string, number>();
  for (let entryOffset = 0; entryOffset < arraySize; entryOffset += 2) {
    const endCode = view.getUint16(14 + entryOffset);
    const startCode = view.getUint16(16 + arraySize + entryOffset);
    const idDelta = view.getUint16(16 + 2 * arraySize + entryOffset);
    const idRangeAddress = 16 + 3 * arraySize + entryOffset;
    const idRangeOffset = view.getUint16(idRangeAddress);
    for (let code = startCode; code <= endCode; code++) {
      const baseId =
        idRangeOffset === 0
          ? code
          : view.getUint16(idRangeAddress + idRangeOffset + 2 * (code - startCode));
      if (baseId !== 0) glyphIds.set(String.fromCharCode(code), (baseId + idDelta) % 0x10000);
    }
  }
  return glyphIds;
}

export function parseTrueTypeFont(name: string, bytes: Uint8Array): TrueTypeFont {
  const tables = readTables(bytes);
  function getTable(tag: string): Uint8Array {
    const table = tables.get(tag);
    if (!table) throw new Error(`The font ${name} has no table ${tag}`);
    return table;
  }

  const unitsPerEm = createDataView(getTable('head')).getUint16(18);
  const horizontalHeader = createDataView(getTable('hhea'));
  const metrics = createDataView(getTable('hmtx'));
  const metricCount = horizontalHeader.getUint16(34);
  const glyphs = new Map<string, Glyph>();
  for (const [character, id] of readGlyphIds(getTable('cmap'))) {
    const advanceWidth = metrics.getUint16(4 * Math.min(id, metricCount - 1));
    glyphs.set(character, { id, widthEm: advanceWidth / unitsPerEm });
  }
  const ascentEm = horizontalHeader.getInt16(4) / unitsPerEm;
  const descentEm = horizontalHeader.getInt16(6) / unitsPerEm;
  return { name, glyphs, ascentEm, descentEm, getTable };
}
