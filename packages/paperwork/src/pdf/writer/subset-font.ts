import { concatenateBytes } from './pdf-file';
import {
  createDataView,
  FONT_HEADER_SIZE,
  TABLE_RECORD_SIZE,
  type TrueTypeFont,
} from './true-type-font';

/** The tables that a PDF viewer reads, in the prescribed order. */
const EMBEDDED_TAGS = ['cvt ', 'fpgm', 'glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp', 'prep'];
/** The version, the table count, and the binary search parameters for that count. */
const HEADER_FIELDS = [1, 0, EMBEDDED_TAGS.length, 128, 3, 16];

const GLYPH_HEADER_SIZE = 10;
const COMPONENT_FLAGS = {
  wordArguments: 0x01,
  scale: 0x08,
  moreComponents: 0x20,
  xyScale: 0x40,
  matrix: 0x80,
};

function getComponentSize(flags: number): number {
  const size = flags & COMPONENT_FLAGS.wordArguments ? 8 : 6;
  if (flags & COMPONENT_FLAGS.matrix) return size + 8;
  if (flags & COMPONENT_FLAGS.xyScale) return size + 4;
  return flags & COMPONENT_FLAGS.scale ? size + 2 : size;
}

/** A composite glyph, such as ä, refers to other glyphs. */
function listComponentIds(outline: Uint8Array): number[] {
  const view = createDataView(outline);
  const componentIds: number[] = [];
  let hasMoreComponents = outline.length > 0 && view.getInt16(0) < 0;
  let offset = GLYPH_HEADER_SIZE;
  while (hasMoreComponents) {
    const flags = view.getUint16(offset);
    componentIds.push(view.getUint16(offset + 2));
    offset += getComponentSize(flags);
    hasMoreComponents = (flags & COMPONENT_FLAGS.moreComponents) !== 0;
  }
  return componentIds;
}

function calculateChecksum(paddedTable: Uint8Array): number {
  const view = createDataView(paddedTable);
  let sum = 0;
  for (let offset = 0; offset < paddedTable.length; offset += 4) sum += view.getUint32(offset);
  return sum % 2 ** 32;
}

function assembleFont(getTable: TrueTypeFont['getTable']): Uint8Array {
  const directory = new Uint8Array(FONT_HEADER_SIZE + EMBEDDED_TAGS.length * TABLE_RECORD_SIZE);
  const view = createDataView(directory);
  HEADER_FIELDS.forEach((value, index) => view.setUint16(2 * index, value));

  let offset = directory.length;
  const paddedTables = EMBEDDED_TAGS.map((tag, index) => {
    const table = getTable(tag);
    const paddedTable = new Uint8Array(Math.ceil(table.length / 4) * 4);
    paddedTable.set(table);
    const recordOffset = FONT_HEADER_SIZE + index * TABLE_RECORD_SIZE;
    directory.set(new TextEncoder().encode(tag), recordOffset);
    view.setUint32(recordOffset + 4, calculateChecksum(paddedTable));
    view.setUint32(recordOffset + 8, offset);
    view.setUint32(recordOffset + 12, table.length);
    offset += paddedTable.length;
    return paddedTable;
  });
  return concatenateBytes([directory, ...paddedTables]);
}

/**
 * Returns a font file in which all glyphs keep their ids, and only `glyphIds` their outlines.
 * `font` must have 32-bit offsets in its loca table, as Liberation Sans does.
 */
export function subsetFont(font: TrueTypeFont, glyphIds: number[]): Uint8Array {
  const locations = createDataView(font.getTable('loca'));
  const getOutline = (id: number): Uint8Array =>
    font.getTable('glyf').subarray(locations.getUint32(4 * id), locations.getUint32(4 * id + 4));

  const keptIds = new Set([0, ...glyphIds]);
  // The loop also visits the ids that it adds.
  for (const id of keptIds) {
    for (const componentId of listComponentIds(getOutline(id))) keptIds.add(componentId);
  }

  const loca = new Uint8Array(locations.byteLength);
  const subsetLocations = createDataView(loca);
  const outlines: Uint8Array[] = [];
  let offset = 0;
  for (let id = 0; id < loca.length / 4; id++) {
    subsetLocations.setUint32(4 * id, offset);
    if (!keptIds.has(id)) continue;
    const outline = getOutline(id);
    outlines.push(outline);
    offset += outline.length;
  }

  const subsetTables: Partial<Record<string, Uint8Array>> = {
    loca,
    glyf: concatenateBytes(outlines),
  };
  return assembleFont((tag) => subsetTables[tag] ?? font.getTable(tag));
}
