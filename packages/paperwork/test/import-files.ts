import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

export function createSourceFile(content: string | Uint8Array, name = 'list.csv') {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (start?: number, end?: number) => new Uint8Array(bytes.subarray(start, end)),
  };
}

function buildSheetXml(rows: (string | number)[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) => {
      const reference = String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
      return typeof value === 'number'
        ? `<c r="${reference}"><v>${value}</v></c>`
        : `<c r="${reference}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function buildRelationshipsXml(type: string, targets: string[]) {
  const elements = targets.map(
    (target, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

export function buildXlsx(rowsBySheet: Record<string, (string | number)[][]>) {
  const sheets = Object.entries(rowsBySheet).map(([name, rows], index) => ({
    path: `worksheets/sheet${index + 1}.xml`,
    element: `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
    xml: buildSheetXml(rows),
  }));
  const parts = {
    '_rels/.rels': buildRelationshipsXml('officeDocument', ['xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml(
      'worksheet',
      sheets.map(({ path }) => path),
    ),
    'xl/workbook.xml': `<workbook xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.map(({ element }) => element).join('')}</sheets></workbook>`,
    ...Object.fromEntries(sheets.map(({ path, xml }) => [`xl/${path}`, xml])),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
