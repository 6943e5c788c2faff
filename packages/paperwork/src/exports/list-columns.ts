import { getDisplayStatus } from '@craftsman/domain/documents/document-status';
import { getListedAmount } from '@craftsman/domain/documents/listed-amount';
import { formatPriceInput } from '@craftsman/domain/input/parse-number';
import { getRecipientName } from '@craftsman/domain/payments/invoice-account';
import { getOpenAmount } from '@craftsman/domain/payments/open-items';
import { formatReference } from '@craftsman/domain/qr-bill/print-formats';
import type { CatalogItemFields } from '@craftsman/domain/records/catalog-item';
import type { CustomerFields } from '@craftsman/domain/records/customer';
import type { Document } from '@craftsman/domain/records/document';
import { ADDRESS_FIELDS } from '@craftsman/domain/records/field-types';
import type { Translate } from '@craftsman/i18n/translator';
import { getFieldLabels } from './field-labels';

export type ListColumn<Item> = [heading: string, getCell: (item: Item) => string];

interface ListContext {
  t: Translate;
  showsVat: boolean;
  today: string;
}

export function listCustomerColumns({ t }: ListContext): ListColumn<CustomerFields>[] {
  const labels = getFieldLabels('customers', t);
  const fields = [
    'company',
    'name',
    ...ADDRESS_FIELDS,
    'email',
    'phone',
    'language',
    'notes',
  ] as const;
  return fields.map((field) => [labels[field], (customer) => customer[field]]);
}

export function listCatalogColumns({ t, showsVat }: ListContext): ListColumn<CatalogItemFields>[] {
  const labels = getFieldLabels('catalogue', t);
  const vatColumn: ListColumn<CatalogItemFields> = [labels.vatRate, (item) => item.vatRate];
  return [
    [labels.articleNo, (item) => item.articleNo],
    [labels.name, (item) => item.name],
    [labels.unit, (item) => item.unit],
    [labels.unitPrice, (item) => formatPriceInput(item.unitPrice)],
    ...(showsVat ? [vatColumn] : []),
  ];
}

/** The amounts of a credit note are negative. */
export function listInvoiceColumns({ t, showsVat, today }: ListContext): ListColumn<Document>[] {
  const vatColumns: ListColumn<Document>[] = [
    [t('exports.net'), (document) => getListedAmount(document, 'subtotal')],
    [t('fields.vatRate'), (document) => getListedAmount(document, 'vatTotal')],
  ];
  return [
    [t('fields.date'), ({ date }) => date],
    [t('exports.number'), ({ number }) => number ?? ''],
    [
      t('exports.type'),
      ({ kind }) => t(kind === 'creditNote' ? 'documents.kinds.creditNote' : 'create.invoice'),
    ],
    [t('fields.customer'), getRecipientName],
    [t('fields.project'), ({ snapshot }) => snapshot?.projectTitle ?? ''],
    [t('fields.title'), ({ title }) => title],
    [t('fields.status'), (document) => t(`documents.status.${getDisplayStatus(document, today)}`)],
    [t('exports.dueDate'), ({ dueDate }) => dueDate ?? ''],
    [t('documents.status.paid'), ({ paidAt }) => paidAt ?? ''],
    [t('fields.currency'), ({ currency }) => currency],
    ...(showsVat ? vatColumns : []),
    [t('fields.total'), (document) => getListedAmount(document, 'total')],
    [t('exports.open'), (document) => (document.kind === 'invoice' ? getOpenAmount(document) : '')],
    // A spreadsheet would round an ungrouped reference, which it takes for a number.
    [t('exports.reference'), ({ reference }) => formatReference(reference ?? '')],
  ];
}
