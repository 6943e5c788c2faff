import {
  formatStreetLine,
  formatTownLine,
  getCustomerName,
} from '@craftsman/domain/customers/customer-text';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import { createTable } from './blocks';
import { createDetailsTable, type Detail } from './details';
import { CONTENT_WIDTH_MM } from './engine/geometry';
import type { Block, PdfLayout, TableRow } from './layout';

const LOGO_BOX = { widthMm: 60, heightMm: 24 };
const SENDER_WIDTH_MM = 105;
const RECIPIENT_WIDTH_MM = 72;
/** With the page's margin, this puts the address into the envelope's window. */
const SENDER_HEIGHT_MM = 33;
const ADDRESS_HEIGHT_MM = 29;
const DETAILS_WIDTH_MM = 76;

export interface Letter {
  /** Such as "Invoice R-2027-0017". It also names the file and stands in the footer. */
  title: string;
  /** Follows the title in the file name, where the title alone would be ambiguous. */
  fileNameDetail?: string | null;
  subject?: string;
  /** Stand beside the address, followed by the project and the site. Empty values are left out. */
  details: Detail[];
  watermark?: string;
  /** `false` and `null` entries are skipped, which allows `condition && block`. */
  blocks: (Block | false | null)[];
  signOff?: Block;
  slip?: QrBill | null;
}

function isInternational({ company, customer }: Letterhead): boolean {
  return customer !== null && customer.country !== company.country;
}

function createSenderBlock(letterhead: Letterhead, { formats }: Localization): Block {
  const { company } = letterhead;
  const country = isInternational(letterhead) && formats.formatCountry(company.country);
  const lines = [
    joinNonEmpty([formatStreetLine(company), formatTownLine(company), country]),
    joinNonEmpty([company.phone, company.email]),
    company.website,
  ];
  const sender = createTable({
    widthMm: SENDER_WIDTH_MM,
    columns: [{ width: 'fill' }],
    rows: [
      { cells: [company.name], style: 'sender' },
      { cells: [joinNonEmpty(lines, '\n')], style: 'caption' },
    ],
  });
  const imageFileId = company.logoFileId;
  return {
    type: 'frame',
    tables: [sender],
    graphics: imageFileId === null ? [] : [{ content: { imageFileId }, side: 'end', ...LOGO_BOX }],
    minHeightMm: SENDER_HEIGHT_MM,
  };
}

function formatRecipient(letterhead: Letterhead, { formats }: Localization): string {
  const { customer } = letterhead;
  if (!customer) return '';
  const country = isInternational(letterhead) && formats.formatCountry(customer.country);
  return joinNonEmpty(
    [
      customer.company,
      customer.name,
      formatStreetLine(customer),
      formatTownLine(customer),
      country,
    ],
    '\n',
  );
}

function createAddressBlock(
  details: Detail[],
  letterhead: Letterhead,
  localization: Localization,
): Block {
  const { t } = localization;
  const allDetails: Detail[] = [
    ...details,
    [t('fields.project'), letterhead.projectTitle],
    [t('pdf.site'), letterhead.siteAddress],
  ];
  // The envelope's window is on the same side whatever the direction of the text.
  const isWindowAtStart =
    (letterhead.company.addressWindow === 'left') === (localization.direction === 'ltr');
  const recipient = createTable({
    indentMm: isWindowAtStart ? 0 : CONTENT_WIDTH_MM - RECIPIENT_WIDTH_MM,
    widthMm: RECIPIENT_WIDTH_MM,
    columns: [{ width: 'fill' }],
    rows: [{ cells: [formatRecipient(letterhead, localization)], style: 'recipient' }],
  });
  const detailsTable = createDetailsTable(allDetails, {
    indentMm: isWindowAtStart ? CONTENT_WIDTH_MM - DETAILS_WIDTH_MM : 0,
    widthMm: DETAILS_WIDTH_MM,
  });
  return { type: 'frame', tables: [recipient, detailsTable], minHeightMm: ADDRESS_HEIGHT_MM };
}

/** Puts the sender, the logo, the address and the title before the blocks of `letter`. */
export function createLetter(
  letter: Letter,
  letterhead: Letterhead,
  localization: Localization,
): PdfLayout {
  const { company, customer } = letterhead;
  const titleRows: TableRow[] = [{ cells: [letter.title], style: 'title' }];
  if (letter.subject) titleRows.push({ cells: [letter.subject], style: 'strong' });
  return {
    title: letter.title,
    author: company.name,
    fileName: joinNonEmpty(
      [letter.title, letter.fileNameDetail, customer && getCustomerName(customer)],
      ' ',
    ),
    language: letterhead.language,
    direction: localization.direction,
    watermark: letter.watermark ?? '',
    blocks: [
      createSenderBlock(letterhead, localization),
      createAddressBlock(letter.details, letterhead, localization),
      createTable({ columns: [{ width: 'fill' }], rows: titleRows }),
      ...letter.blocks.filter((block) => block !== false && block !== null),
    ],
    signOff: letter.signOff,
    slip: letter.slip ?? null,
  };
}
