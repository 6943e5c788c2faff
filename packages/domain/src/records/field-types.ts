import { type } from '../arktype';

export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 50_000;
export const MAX_LINE_COUNT = 2_000;

/** `Date.parse` carries 30 February over into March, so the parsed day is compared too. */
function startsWithExistingDay(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

export const recordId = type(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const optionalRecordId = recordId.or('null');
export const shortText = type.string.atMostLength(MAX_SHORT_TEXT_LENGTH);
export const longText = type.string.atMostLength(MAX_LONG_TEXT_LENGTH);
/** An exact decimal number with a point as the decimal mark and no exponent. */
export const decimal = type(/^-?\d{1,24}(\.\d{1,12})?$/);
/** A calendar day without a time zone: `2027-01-31`. */
export const plainDate = type(/^\d{4}-\d\d-\d\d$/).narrow(startsWithExistingDay);
export const optionalPlainDate = plainDate.or('null');
/** Wall-clock time without a time zone: `2027-01-31T07:30`. */
export const plainDateTime = type(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/).narrow(
  startsWithExistingDay,
);
/** An ISO 8601 instant, in UTC or with the offset of the device that recorded it. */
export const instant = type(
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{3})?(Z|[+-][01]\d:[0-5]\d)$/,
).narrow(startsWithExistingDay);
export const CURRENCIES = ['CHF', 'EUR'] as const;
export const currency = type.enumerated(...CURRENCIES);
export const languageTag = type(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/);

export const vatAmount = type({ vatRate: decimal, net: decimal, vat: decimal });

export const addressFields = type({
  street: shortText,
  houseNo: shortText,
  postcode: shortText,
  town: shortText,
  country: /^[A-Z]{2}$/,
});
export const ADDRESS_FIELDS = ['street', 'houseNo', 'postcode', 'town', 'country'] as const;

export const signatureFields = type({
  signatureFileId: optionalRecordId,
  signerName: shortText,
  /** Carries the signing device's UTC offset, so every device prints the same time. */
  signedAt: instant.or('null'),
});
export const SIGNATURE_FIELDS = ['signatureFileId', 'signerName', 'signedAt'] as const;

/** An array element that merges independently of its siblings. `position` defines the order. */
export const entryFields = type({ id: recordId, position: 'number' });

export const UNITS = ['m2', 'm', 'pc', 'h', 'kg', 'l', 'm3', 'day'] as const;
export const unit = type.enumerated(...UNITS);

export type Address = typeof addressFields.infer;
export type Currency = typeof currency.infer;
export type Entry = typeof entryFields.infer;
export type Signature = typeof signatureFields.infer;
export type Unit = typeof unit.infer;
