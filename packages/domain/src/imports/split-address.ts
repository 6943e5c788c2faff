import type { Address } from '../records/field-types';
import { findCountry } from './find-country';

const HOUSE_NO = String.raw`\d{1,4}(?: ?(?:[a-z]|bis|ter))?(?: ?[-–/+.] ?\d{1,4}[a-z]?)*`;
const TRAILING_HOUSE_NO = new RegExp(String.raw`^(.*?\p{L}\.?),? ?(${HOUSE_NO})$`, 'iu');
const LEADING_HOUSE_NO = new RegExp(String.raw`^(${HOUSE_NO}),? (\p{L}.*)$`, 'iu');
const PO_BOX = /(postfach|case postale|casella postale|p\.? ?o\.? box) ?\d*$/i;
/** Two capital letters after the digits belong to a Dutch postcode. */
const TOWN_LINE = /^(?:([A-Za-z]{1,2})[- ] ?)?(\d{4,5})(?: (?![A-Z]{2}$)(\p{L}.*))?$/u;

/** Splits "Seeweg 12a" and "12, rue du Lac". A text without a house number stays whole. */
function splitStreetLine(line: string): Partial<Address> {
  if (PO_BOX.test(line)) return { street: line };
  const trailingMatch = TRAILING_HOUSE_NO.exec(line);
  if (trailingMatch) return { street: trailingMatch[1], houseNo: trailingMatch[2] };
  const leadingMatch = LEADING_HOUSE_NO.exec(line);
  return leadingMatch ? { street: leadingMatch[2], houseNo: leadingMatch[1] } : { street: line };
}

/** Splits "8000 Zürich" and "D-79539 Lörrach". */
function splitTownLine(line: string): Pick<Address, 'postcode' | 'town' | 'country'> | undefined {
  const [, prefix = '', postcode, town = ''] = TOWN_LINE.exec(line) ?? [];
  const country = findCountry(prefix) ?? '';
  const hasUnknownPrefix = prefix !== '' && country === '';
  return postcode === undefined || hasUnknownPrefix ? undefined : { postcode, town, country };
}

/**
 * Moves the parts that share a cell into their own fields. `address.street` may hold the whole
 * address, in lines or with commas. `country` is returned as written unless it is derived.
 */
export function splitAddress(address: Address): Address {
  const lines = address.street
    .split(/[\r\n,]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
  let { country } = address;
  let townLine = `${address.postcode} ${address.town}`.replace(/\s+/g, ' ').trim();

  if (townLine === '') {
    // Two letters after a town are more likely a canton than a country.
    const endsWithCountry =
      lines.length > 1 && lines.at(-1)?.length !== 2 && findCountry(lines.at(-1) ?? '');
    const countryLine = endsWithCountry ? lines.pop() : undefined;
    country ||= countryLine ?? '';
    if (splitTownLine(lines.at(-1) ?? '')?.town) townLine = lines.pop() ?? '';
  }

  const street = lines.join(', ');
  const hasSeparateTown = address.postcode !== '' && address.town !== '';
  const locality = splitTownLine(hasSeparateTown ? address.postcode : townLine);
  return {
    ...address,
    ...(address.houseNo === '' ? splitStreetLine(street) : { street }),
    postcode: locality?.postcode ?? address.postcode,
    town: hasSeparateTown || !locality ? address.town : locality.town,
    country: country || (locality?.country ?? ''),
  };
}
