import type { Company } from '../records/company';
import { foldText } from '../text/fold-text';

const UUID_VERSION_INDEX = 14;

/** Two firms can derive the same id, as from one price list. A shared random id proves one origin. */
export function isRandomId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === '4';
}

function getVatDigits({ vatNo }: Company): string {
  return vatNo.replace(/\D/g, '');
}

/** Compares by content, because every company record has the same id. */
export function isSameCompany(left: Company, right: Company): boolean {
  if (getVatDigits(left) !== '' && getVatDigits(right) !== '') {
    return getVatDigits(left) === getVatDigits(right);
  }
  const hasSameAccount = (['iban', 'qrIban'] as const).some(
    (field) => left[field] !== '' && left[field] === right[field],
  );
  return (
    hasSameAccount ||
    (foldText(left.name) === foldText(right.name) && left.postcode === right.postcode)
  );
}
