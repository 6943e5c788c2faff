import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import { getDocumentHref } from '../documents/document-href';
import { getDocumentName } from '../documents/document-name';

interface RecordDescription {
  titleParts: string[];
  href: string;
}

type Describers = {
  [Name in CollectionName]: (
    record: RecordOf<Name>,
    localization: Localization,
  ) => RecordDescription;
};

const DESCRIBERS: Describers = {
  company: ({ name }, { t }) => ({
    titleParts: [t('settings.sections.company'), name],
    href: '/settings/company',
  }),
  workers: ({ id, name }, { t }) => ({ titleParts: [t('team.worker'), name], href: `/team/${id}` }),
  customers: (customer, { t }) => ({
    titleParts: [t('fields.customer'), getCustomerName(customer)],
    href: `/customers/${customer.id}`,
  }),
  projects: ({ id, title }, { t }) => ({
    titleParts: [t('fields.project'), title],
    href: `/projects/${id}`,
  }),
  appointments: ({ id, title }, { t }) => ({
    titleParts: [t('agenda.appointment'), title],
    href: `/appointments/${id}`,
  }),
  catalogItems: ({ id, name }, { t }) => ({
    titleParts: [t('navigation.catalog'), name],
    href: `/catalog/${id}`,
  }),
  files: ({ projectId, name }, { t }) => ({
    titleParts: [t('projects.tabs.files'), name],
    href: `/projects/${projectId ?? ''}`,
  }),
  documents: (record, { t }) => ({
    titleParts: [getDocumentName(record, t), record.title],
    href: getDocumentHref(record),
  }),
  workReports: ({ id, date }, { t, formats }) => ({
    titleParts: [t('create.report'), formats.formatDate(date)],
    href: `/reports/${id}`,
  }),
  photos: ({ id, caption }, { t }) => ({
    titleParts: [t('create.photo'), caption],
    href: `/photos/${id}`,
  }),
  takeOffs: ({ id, title }, { t }) => ({
    titleParts: [t('create.takeOff'), title],
    href: `/take-offs/${id}`,
  }),
  ledgerEntries: ({ id, date, supplier }, { t, formats }) => ({
    titleParts: [t('navigation.ledger'), formats.formatDate(date), supplier],
    href: `/ledger/${id}`,
  }),
  bankTransactions: ({ date }, { t, formats }) => ({
    titleParts: [t('settings.sections.bank'), formats.formatDate(date)],
    href: '/ledger',
  }),
};

/** Returns the name by which the user knows `record`, and the route of its screen. */
export function describeRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  localization: Localization,
): { title: string; href: string } {
  const { titleParts, href } = DESCRIBERS[collection](record, localization);
  return { title: joinNonEmpty(titleParts, ' · '), href };
}
