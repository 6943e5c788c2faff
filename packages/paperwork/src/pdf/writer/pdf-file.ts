import { zlibSync } from 'fflate';

/** The comment's non-ASCII bytes mark the file as binary. */
const FILE_HEADER = '%PDF-1.7\n%äöü\n';

/** `FlateDecode` data is a result of `compressBytes`, and `DCTDecode` data is a JPEG. */
export type StreamFilter = 'FlateDecode' | 'DCTDecode';

/** Collects the objects of a PDF. Each method returns a reference such as `3 0 R`. */
export interface PdfFile {
  /** A function is called when the file is serialised, so it can refer to later objects. */
  addObject(source: string | (() => string)): string;
  addStream(content: string | Uint8Array, dictionaryEntries?: string): string;
  addEncodedStream(data: Uint8Array, filter: StreamFilter, dictionaryEntries?: string): string;
  serialize(trailerEntries: string): Uint8Array;
}

export function compressBytes(bytes: Uint8Array): Uint8Array {
  return zlibSync(bytes, { level: 3 });
}

function countBytes(parts: Uint8Array[]): number {
  return parts.reduce((length, part) => length + part.length, 0);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** A PDF number must not have an exponent, which rounding rules out. */
export function formatNumbers(...values: number[]): string {
  return values.map((value) => Math.round(value * 10_000) / 10_000).join(' ');
}

export function formatHexWord(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** UTF-16 in hexadecimal, which needs no escaping. */
export function formatUtf16(text: string): string {
  return text.replace(/./gs, (codeUnit) => formatHexWord(codeUnit.charCodeAt(0)));
}

export function formatTextString(text: string): string {
  return `<feff${formatUtf16(text)}>`;
}

export function createPdfFile(): PdfFile {
  const encoder = new TextEncoder();
  const objects: (() => (string | Uint8Array)[])[] = [];
  const encodePart = (part: string | Uint8Array): Uint8Array =>
    typeof part === 'string' ? encoder.encode(part) : part;

  function appendObject(getParts: (typeof objects)[number]): string {
    objects.push(getParts);
    return `${objects.length} 0 R`;
  }

  function addEncodedStream(
    data: Uint8Array,
    filter: StreamFilter,
    dictionaryEntries = '',
  ): string {
    const dictionary = `<< ${dictionaryEntries} /Filter /${filter} /Length ${data.length} >>`;
    return appendObject(() => [`${dictionary}\nstream\n`, data, '\nendstream']);
  }

  return {
    addObject: (source) => appendObject(() => [typeof source === 'string' ? source : source()]),
    addStream: (content, entries) =>
      addEncodedStream(compressBytes(encodePart(content)), 'FlateDecode', entries),
    addEncodedStream,
    serialize(trailerEntries) {
      const header = encodePart(FILE_HEADER);
      const bodies = objects.map((getParts, index) =>
        [`${index + 1} 0 obj\n`, ...getParts(), '\nendobj\n'].map(encodePart),
      );
      const entryCount = objects.length + 1;
      let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
      let offset = header.length;
      for (const body of bodies) {
        crossReferences += `${String(offset).padStart(10, '0')} 00000 n \n`;
        offset += countBytes(body);
      }
      const trailer = `trailer\n<< /Size ${entryCount} ${trailerEntries} >>\nstartxref\n${offset}\n%%EOF\n`;
      return concatenateBytes([header, ...bodies.flat(), encodePart(crossReferences + trailer)]);
    },
  };
}
