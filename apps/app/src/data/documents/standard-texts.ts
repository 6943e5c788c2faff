import type { DocumentContent } from '@craftsman/domain/records/document';
import { loadTranslator } from '@craftsman/i18n/translator';
import { getCompany } from '../company/company';
import type { StoreReader } from '../store/store';

/** Returns the company's texts. An empty one becomes the catalog's, in the customer's language. */
export async function loadStandardTexts(
  store: StoreReader,
  { kind, customerId }: Pick<DocumentContent, 'kind' | 'customerId'>,
): Promise<Pick<DocumentContent, 'openingText' | 'closingText'>> {
  if (kind === 'creditNote') return { openingText: '', closingText: '' };
  const company = await getCompany(store);
  const customer = await store.get('customers', customerId);
  const { t } = await loadTranslator(customer?.language ?? company.language);
  return {
    openingText: company[`${kind}OpeningText`] || t(`standardTexts.${kind}OpeningText`),
    closingText: company[`${kind}ClosingText`] || t(`standardTexts.${kind}ClosingText`),
  };
}

/** Returns an edit that sets the customer, and translates the texts that the user has not changed. */
export async function createCustomerEdit(
  store: StoreReader,
  draft: DocumentContent,
  customerId: string,
): Promise<(current: DocumentContent) => Partial<DocumentContent>> {
  const previous = await loadStandardTexts(store, draft);
  const next = await loadStandardTexts(store, { kind: draft.kind, customerId });
  return ({ openingText, closingText }) => ({
    customerId,
    openingText: openingText === previous.openingText ? next.openingText : openingText,
    closingText: closingText === previous.closingText ? next.closingText : closingText,
  });
}
