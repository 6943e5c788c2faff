import { zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { buildXlsx, createSourceFile } from '../../test/import-files';
import { previewFile } from '../../test/preview-file';
import { readSheets } from './read-sheets';

const CSV = 'Bezeichnung;Einheit;Preis\r\nWände, weiss;qm;18,50\r\nGerüst;Stk;1250,75\r\n';
const EXPECTED = {
  errors: {},
  records: [
    { name: 'Wände, weiss', articleNo: '', unit: 'm2', unitPrice: '18.5', vatRate: '8.1' },
    { name: 'Gerüst', articleNo: '', unit: 'pc', unitPrice: '1250.75', vatRate: '8.1' },
  ],
};

describe('CSV', () => {
  it.each(
    Object.entries({
      'UTF-8': CSV,
      'a byte order mark': `\ufeff${CSV}`,
      'Windows-1252': Buffer.from(CSV, 'latin1'),
      'UTF-16 LE': Buffer.from(`\ufeff${CSV}`, 'utf16le'),
      'UTF-16 BE': Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16(),
      'decomposed umlauts': CSV.normalize('NFD'),
      tabs: CSV.replaceAll(';', '\t'),
      commas: CSV.replace(/[^;\r\n]+/g, '"$&"').replaceAll(';', ','),
      LF: CSV.replaceAll('\r', ''),
      CR: CSV.replaceAll('\n', ''),
      'upper-case headings': CSV.replace(/.*/, (line) => line.toUpperCase()),
      'empty rows': `\r\n${CSV.replaceAll('\n', '\n;;\r\n\r\n')}`,
      'a title': `Preisliste, Stand 2027\r\n\r\n${CSV}`,
      'a sep= line': `sep=;\r\n${CSV}`,
      'a repeated header': `${CSV}Bezeichnung;Einheit;Preis`,
    }),
  )('reads a sheet saved with %s', async (_, content) => {
    expect(await previewFile('catalogue', content)).toEqual(EXPECTED);
  });

  it('rejects a row whose cells are shifted by an unquoted separator', async () => {
    const { errors } = await previewFile('catalogue', 'Name,Price\nTape,4\nPaint,18,50');
    expect(errors).toEqual({ 3: 'tooManyCells' });
  });

  it('names the row of an unclosed quote', async () => {
    const result = await readSheets(createSourceFile('Name;Preis\nA;1\n"B;2\nC;3'));
    expect(result.problems).toEqual([{ code: 'misplacedQuote', params: { row: 3 } }]);
  });
});

describe('XLSX', () => {
  it('takes the first sheet that has the required columns', async () => {
    const xlsx = buildXlsx({
      Hinweise: [['Gültig ab 2027']],
      Preise: [
        ['Bezeichnung', 'Einheit', 'Preis'],
        ['Wände, weiss', 'm²', 18.5],
        ['Gerüst', 'Stk.', 1250.75],
      ],
    });
    expect(await previewFile('catalogue', xlsx)).toEqual(EXPECTED);
  });

  it.each([
    [1.234, 0.081, { unitPrice: '1.234', vatRate: '8.1' }],
    [0.1 + 0.2, 2.6, { unitPrice: '0.3', vatRate: '2.6' }],
  ])('reads the numeric cells %d and %d', async (price, vatRate, expected) => {
    const xlsx = buildXlsx({
      Preise: [
        ['Name', 'Preis', 'MWST'],
        ['Dübel', price, vatRate],
      ],
    });
    expect((await previewFile('catalogue', xlsx)).records).toMatchObject([expected]);
  });
});

describe('vCard', () => {
  const buildCard = (version, ...lines) =>
    ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\n');
  const readCards = async (...cards) => (await previewFile('customers', cards.join('\n'))).records;

  it('decodes quoted-printable values across soft line breaks', async () => {
    const card = buildCard(
      '2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=',
      '=BCller;Zo=C3=A9',
    );
    expect(await readCards(card)).toMatchObject([{ name: 'Zoé Müller' }]);
  });

  it('unfolds and unescapes a note', async () => {
    const card = buildCard('3.0', 'FN:Urs', 'NOTE:Tor\\, links\\;\\nCo', ' de 12');
    expect(await readCards(card)).toMatchObject([{ notes: 'Tor, links;\nCode 12' }]);
  });

  it('uses the preferred address', async () => {
    const card = buildCard(
      '3.0',
      'FN:Urs',
      'ADR;TYPE=WORK:;;Werkhof 1;Bern;;3011;',
      'item1.ADR;type=pref:;;Seeweg 12a;Vaduz;;9490;Liechtenstein',
    );
    expect(await readCards(card)).toMatchObject([
      { street: 'Seeweg', houseNo: '12a', postcode: '9490', town: 'Vaduz', country: 'LI' },
    ]);
  });

  it('does not take a fax number for the phone number', async () => {
    const card = buildCard('4.0', 'FN:Urs', 'TEL;TYPE=fax:1', 'TEL;VALUE=uri:tel:+41-31-555');
    expect(await readCards(card)).toMatchObject([{ phone: '+41-31-555' }]);
  });

  it('does not repeat a company as the person', async () => {
    const card = buildCard('3.0', 'N:;;;;', 'FN:Brunner AG', 'ORG:Brunner AG;');
    expect(await readCards(card)).toMatchObject([{ name: '', company: 'Brunner AG' }]);
  });

  it('reports a card without a name by its position', async () => {
    const cards = buildCard('3.0', 'FN:Urs') + buildCard('2.1', 'EMAIL:a@example.ch');
    expect((await previewFile('customers', cards)).errors).toEqual({ 2: 'customerNameRequired' });
  });
});

describe('refused files', () => {
  function buildZipBomb() {
    const bytes = Buffer.from(zipSync({ 'a.xml': new Uint8Array(200_000) }, { level: 0 }));
    bytes.writeUInt32LE(150_000_000, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }
  const sparseSheet = zipSync({ 'sheet1.xml': Buffer.from('<c r="XFD90000"><v>1</v></c>') });

  it.each([
    ['only separators', ';;\n;;', 'emptyFile'],
    ['a binary file', Uint8Array.of(0xd0, 0xcf, 0, 0), 'unsupportedImportFormat'],
    ['a truncated workbook', buildXlsx({ A: [['Name']] }).slice(0, 300), 'unreadableFile'],
    ['a truncated vCard', 'BEGIN:VCARD\nVERSION:3.0\nFN:Urs', 'unreadableFile'],
    ['100,001 rows', `Name\n${'a\n'.repeat(100_001)}`, 'tooManyRows'],
    ['a sheet with a very distant cell', sparseSheet, 'tooManyRows'],
    ['501 columns', 'a;'.repeat(500), 'tooManyColumns'],
    ['150 MB of unpacked data', buildZipBomb(), 'unpackedTooLarge'],
  ])('refuses %s', async (_, content, code) => {
    expect((await readSheets(createSourceFile(content))).problems).toMatchObject([{ code }]);
  });

  it('accepts exactly 100,000 rows', async () => {
    expect((await readSheets(createSourceFile(`Name\n${'a\n'.repeat(100_000)}`))).ok).toBe(true);
  });

  it('refuses a file above 20 MB without reading it', async () => {
    const file = { name: 'a.csv', sizeBytes: 21 * 1024 * 1024, readBytes: vi.fn() };
    expect((await readSheets(file)).problems).toMatchObject([{ code: 'fileTooLarge' }]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
