import type { CollectionName } from '@craftsman/domain/records/collections';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import { findLanguage } from '@craftsman/i18n/languages';
import type { Localization } from '@craftsman/i18n/localization';
import type { MessageKey } from '@craftsman/i18n/message-key';
import isDeepEqual from 'fast-deep-equal';
import { describeEarlierVatMethod } from '../company/describe-earlier-vat-method';
import { FIELD_LABELS, VALUE_KEY_PREFIXES } from './field-labels';

const EMPTY_VALUE = '–';
const CHECK_MARK = '✓';
const ENTRY_LISTS = ['rooms', 'lines', 'timeEntries', 'materials', 'reminders'];
const PRICE_FIELDS = ['unitPrice', 'hourlyRate', 'amount', 'total'];
const DATE_TIME_FIELDS = ['start', 'end', 'signedAt'];
const LEFT_TO_RIGHT_FIELDS = ['phone', 'iban', 'qrIban', 'vatNo', 'number'];

type Fields = Record<string, unknown>;
/** Any element of `ENTRY_LISTS`. */
type EntryTexts = Partial<Record<string, string | null>>;

export interface Difference {
  field: string;
  label: string;
  currentText: string;
  otherText: string;
}

interface DescriptionContext {
  collection: CollectionName;
  localization: Localization;
  /** The names of the records that the versions refer to. */
  namesById: Record<string, string>;
}

function describeEntry(entry: EntryTexts, { t, formats }: Localization): string {
  const { description, worker, label, name, date, qty, hours, unit, unitPrice, rate, discountPct } =
    entry;
  const text = description ?? worker ?? label ?? name ?? (date && formats.formatDate(date));
  if (entry.type === 'heading' || entry.type === 'text') return text ?? '';

  const quantity = qty ?? hours;
  const price = unitPrice ?? rate;
  const factors = [
    quantity && `${formats.formatQuantity(quantity)} ${t(`units.${unit ?? 'h'}` as MessageKey)}`,
    price && formats.formatPrice(price),
    ...[entry.a, entry.b, entry.count].map((factor) => factor && formats.formatQuantity(factor)),
  ];
  const discount =
    discountPct && Number(discountPct) !== 0 && `−${formats.formatPercent(discountPct)}`;
  // On a line of their own, the figures keep their order next to text of the other direction.
  return joinNonEmpty([text, joinNonEmpty([joinNonEmpty(factors, ' × '), discount])], '\n');
}

function describeText(field: string, value: string, context: DescriptionContext): string {
  const { t, formats } = context.localization;
  const keyPrefix = field === 'status' ? `${context.collection}.status` : VALUE_KEY_PREFIXES[field];
  if (keyPrefix) return t(`${keyPrefix}.${value}` as MessageKey);
  if (/Ids?$/.test(field)) return context.namesById[value] ?? '';
  if (/^date$|Date$|^fixedAt$/.test(field)) return formats.formatDate(value);
  if (DATE_TIME_FIELDS.includes(field)) return formats.formatDateTime(value);
  if (PRICE_FIELDS.includes(field)) return formats.formatPrice(value);
  if (LEFT_TO_RIGHT_FIELDS.includes(field)) return isolateLeftToRight(value);
  if (field === 'country') return formats.formatCountry(value);
  if (field === 'language') return findLanguage(value).name;
  return value;
}

/** Of a list of entries, only those that differ from `comparedValue` are described. */
function describeValue(
  field: string,
  value: unknown,
  comparedValue: unknown,
  context: DescriptionContext,
): string {
  if (value === null || value === undefined || value === false || value === '') return '';
  if (value === true) return CHECK_MARK;
  if (typeof value !== 'object') return describeText(field, String(value), context);
  if (!Array.isArray(value))
    return Object.entries(value)
      .map((entry) => entry.join(' '))
      .join('\n');
  if (field === 'photoIds') return String(value.length);
  if (field === 'earlierVatMethods')
    return value.map((method) => describeEarlierVatMethod(method, context.localization)).join('\n');
  if (!ENTRY_LISTS.includes(field))
    return joinNonEmpty(value.map((item) => describeText(field, String(item), context)));

  const comparedById = new Map((comparedValue as EntryTexts[]).map((entry) => [entry.id, entry]));
  return (value as EntryTexts[])
    .filter((entry) => !isDeepEqual(entry, comparedById.get(entry.id)))
    .map((entry) => describeEntry(entry, context.localization))
    .join('\n');
}

/** Describes, in the user's words, the fields in which two versions of a record differ. */
export function describeDifferences(
  current: Fields,
  other: Fields,
  context: DescriptionContext,
): Difference[] {
  return Object.entries(FIELD_LABELS)
    .filter(([field]) => !isDeepEqual(current[field], other[field]))
    .map(([field, labelKey]) => ({
      field,
      label: context.localization.t(labelKey),
      currentText: describeValue(field, current[field], other[field], context) || EMPTY_VALUE,
      otherText: describeValue(field, other[field], current[field], context) || EMPTY_VALUE,
    }));
}
