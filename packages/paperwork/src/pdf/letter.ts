import {
  formatStreetLine,
  formatTownLine,
  getCustomerName,
} from '@craftsman/domain/customers/customer-text';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import { createHtmlBlock, createTable } from './blocks';
import { renderDetails, type Detail } from './details';
import { html } from './html';
import { renderImage } from './images';
import { isolateText } from './isolate-text';
import type { Block, PdfLayout, TableRow } from './layout';

const LOGO_BOX = { widthMm: 60, heightMm: 24 };
const DETAILS_WIDTH_MM = 76;

export interface Letter {
  /** Such as "Invoice R-2027-0017". It also names the file and stands in the footer. */
  title: string;
  subject?: string;
  /** Stand beside the address, followed by the project and the site. Empty values are left out. */
  details: Detail[];
  watermark?: string;
  /** `false` and `null` entries are skipped, which allows `condition && block`. */
  blocks: (Block | false | null)[];
  slip?: QrBill | null;
}

function isInternational({ company, customer }: Letterhead): boolean {
  return customer !== null && customer.country !== company.country;
}

function createSenderBlock(letterhead: Letterhead, { direction, formats }: Localization): Block {
  const { company } = letterhead;
  const country = isInternational(letterhead) && formats.formatCountry(company.country);
  const lines = [
    joinNonEmpty([formatStreetLine(company), formatTownLine(company), country]),
    joinNonEmpty([company.phone, company.email]),
    company.website,
  ];
  const logoPosition = direction === 'rtl' ? 'left top' : 'right top';
  return createHtmlBlock(html`
    <div class="columns sender">
      <div class="sender-text">
        <div class="sender-name">${isolateText(company.name, direction)}</div>
        <div class="caption">${isolateText(joinNonEmpty(lines, '\n'), direction)}</div>
      </div>
      ${company.logoFileId && renderImage(company.logoFileId, LOGO_BOX, logoPosition)}
    </div>
  `);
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
  const { t, direction } = localization;
  const allDetails: Detail[] = [
    ...details,
    [t('fields.project'), letterhead.projectTitle],
    [t('pdf.site'), letterhead.siteAddress],
  ];
  const recipientText = isolateText(formatRecipient(letterhead, localization), direction);
  const recipient = html`<div class="recipient">${recipientText}</div>`;
  const detailList = renderDetails(allDetails, DETAILS_WIDTH_MM, direction);
  // The envelope's window is on the same side whatever the direction of the text.
  const isWindowAtStart = (letterhead.company.addressWindow === 'left') === (direction === 'ltr');
  const columns = isWindowAtStart ? [recipient, detailList] : [detailList, recipient];
  return createHtmlBlock(html`<div class="columns address-zone">${columns}</div>`);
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
    fileName: joinNonEmpty([letter.title, customer && getCustomerName(customer)], ' '),
    language: letterhead.language,
    direction: localization.direction,
    watermark: letter.watermark ?? '',
    blocks: [
      createSenderBlock(letterhead, localization),
      createAddressBlock(letter.details, letterhead, localization),
      createTable({ columns: [{ width: 'fill' }], rows: titleRows }),
      ...letter.blocks.filter((block) => block !== false && block !== null),
    ],
    slip: letter.slip ?? null,
  };
}
