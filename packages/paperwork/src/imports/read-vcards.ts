import {
  createRowLimitFailure,
  MAX_IMPORT_ROW_COUNT,
  type Sheet,
} from '@craftsman/domain/imports/import-table';
import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { ensureString } from 'ensure-string';
import quotedPrintable from 'quoted-printable';
import VCard from 'vcf';

const HEADINGS = [
  'Name',
  'Company',
  'Street',
  'Postcode',
  'Town',
  'Country',
  'E-mail',
  'Phone',
  'Notes',
];
/** The separator that the customer import knows from Google's CSV files. */
const VALUE_SEPARATOR = ' ::: ';

interface Property {
  /** The `TYPE` parameters, in lower case. */
  types: string[];
  /** The parts of the value between unescaped semicolons. */
  components: string[];
}

export function isVCard(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/** `vcf` requires CRLF, and does not join the soft line breaks of quoted-printable values. */
function normalizeLines(text: string): string {
  const lines: string[] = [];
  let isContinued = false;
  for (const line of text.trim().split(/\r\n?|\n/)) {
    const isQuotedPrintable: boolean = isContinued || /^[^:]*QUOTED-PRINTABLE/i.test(line);
    isContinued = isQuotedPrintable && line.endsWith('=');
    lines.push(isContinued ? line.slice(0, -1) : `${line}\r\n`);
  }
  return lines.join('');
}

function decodeQuotedPrintable(value: string): string {
  return value.replace(/(=[0-9A-F]{2})+/gi, (run) =>
    ensureString(Uint8Array.from(quotedPrintable.decode(run), (byte) => byte.charCodeAt(0))),
  );
}

function splitComponents(value: string): string[] {
  return Array.from(`${value};`.matchAll(/((?:\\.|[^;\\])*\\?);/gs), ([, component = '']) =>
    component.replace(/\\([n,;:"\\])/gi, (_, character: string) =>
      character.toLowerCase() === 'n' ? '\n' : character,
    ),
  );
}

/** Lists the non-empty properties called `name`, with the preferred one first. */
function listProperties(card: VCard, name: string): Property[] {
  const properties = [card.data[name] ?? []]
    .flat()
    .filter((property) => !property.isEmpty())
    .map((property) => {
      const [, { type = [], encoding = [], pref }] = property.toJSON();
      const types = [type, encoding, pref === '1' ? 'pref' : []]
        .flat()
        .map((text) => text.toLowerCase());
      const value = property.valueOf();
      const text = types.includes('quoted-printable') ? decodeQuotedPrintable(value) : value;
      return { types, components: splitComponents(text.replaceAll('\r\n', '\n')) };
    })
    .filter(({ components }) => components.join('').trim() !== '');
  const isPreferred = ({ types }: Property): boolean => types.includes('pref');
  return [
    ...properties.filter(isPreferred),
    ...properties.filter((property) => !isPreferred(property)),
  ];
}

function getText({ components }: Property): string {
  return components.join(';').trim();
}

function convertToRow(card: VCard): string[] {
  const getComponents = (name: string): string[] =>
    listProperties(card, name)[0]?.components.map((component) => component.trim()) ?? [];
  const listValues = (name: string): string[] => [
    ...new Set(listProperties(card, name).map(getText)),
  ];

  const [lastName, firstName, middleNames = ''] = getComponents('n');
  const [company = ''] = getComponents('org');
  const [poBox, extendedAddress, street, town = '', , postcode = '', country = ''] =
    getComponents('adr');
  const name =
    joinNonEmpty([firstName, ...middleNames.split(/, */), lastName], ' ') ||
    (listValues('fn')[0] ?? '');
  const phones = listProperties(card, 'tel')
    .filter(({ types }) => !types.includes('fax'))
    .map((property) => getText(property).replace(/^tel:/i, ''));

  return [
    name === company ? '' : name,
    company,
    joinNonEmpty([poBox, extendedAddress, street], '\n'),
    postcode,
    town,
    country,
    listValues('email').join(VALUE_SEPARATOR),
    phones.join(VALUE_SEPARATOR),
    listValues('note').join('\n'),
  ];
}

/** Converts vCards of version 2.1, 3.0 or 4.0 to a sheet with one row per card. */
export function readVCards(text: string): Result<Sheet> {
  if ((text.match(/BEGIN:VCARD/gi)?.length ?? 0) > MAX_IMPORT_ROW_COUNT)
    return createRowLimitFailure();
  try {
    const rows = VCard.parse(normalizeLines(text)).map(convertToRow);
    return createSuccess({ name: '', rows: [HEADINGS, ...rows], firstRowNumber: 0 });
  } catch {
    return createFailure('unreadableFile');
  }
}
