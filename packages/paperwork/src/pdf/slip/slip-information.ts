import { formatIban } from '@craftsman/domain/company/iban';
import { formatStreetLine, formatTownLine } from '@craftsman/domain/customers/customer-text';
import type { Party } from '@craftsman/domain/qr-bill/party';
import { formatReference } from '@craftsman/domain/qr-bill/print-formats';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Measurer } from '../engine/measurer';
import { PX_PER_MM, PX_PER_PT } from '../engine/page-style';
import { html, type Html } from '../html';
import { renderBlankBox } from './slip-graphics';
import type { SlipHeadings } from './slip-headings';

export interface SlipTypography {
  headingPt: number;
  valuePt: number;
  omitsStreets?: boolean;
}

interface InformationArea {
  widthMm: number;
  heightMm: number;
  blankDebtorBox: Html;
  showsMessage: boolean;
  typography: SlipTypography;
  /** The reductions that the standard allows where long addresses do not fit, in order. */
  reductions: SlipTypography[];
}

export const RECEIPT_AREA: InformationArea = {
  widthMm: 52,
  heightMm: 56,
  blankDebtorBox: renderBlankBox(52, 20),
  showsMessage: false,
  typography: { headingPt: 6, valuePt: 8 },
  reductions: [
    { headingPt: 6, valuePt: 7 },
    { headingPt: 6, valuePt: 6 },
    { headingPt: 6, valuePt: 6, omitsStreets: true },
  ],
};

export const PAYMENT_PART_AREA: InformationArea = {
  widthMm: 87,
  heightMm: 85,
  blankDebtorBox: renderBlankBox(65, 25),
  showsMessage: true,
  typography: { headingPt: 8, valuePt: 10 },
  reductions: [
    { headingPt: 7, valuePt: 9 },
    { headingPt: 6, valuePt: 8 },
    { headingPt: 6, valuePt: 7 },
  ],
};

type SlipField = [heading: string, value: string | Html];

export function renderSlipField(
  [heading, value]: SlipField,
  { headingPt, valuePt }: SlipTypography,
): Html {
  const lineHeight = `line-height:${valuePt + 1}pt`;
  return html`
    <div class="bold" style="font-size:${headingPt}pt;${lineHeight}">${heading}</div>
    <div style="font-size:${valuePt}pt;padding-bottom:${valuePt}pt;${lineHeight}">${value}</div>
  `;
}

function formatParty(party: Party, { omitsStreets }: SlipTypography): string {
  const countryPrefix = party.country === 'CH' ? '' : `${party.country}-`;
  const street = !omitsStreets && formatStreetLine(party);
  return joinNonEmpty([party.name, street, countryPrefix + formatTownLine(party)], '\n');
}

function listFields(
  bill: QrBill,
  headings: SlipHeadings,
  area: InformationArea,
  typography: SlipTypography,
): SlipField[] {
  const fields: SlipField[] = [
    [headings.account, `${formatIban(bill.iban)}\n${formatParty(bill.creditor, typography)}`],
    [headings.reference, formatReference(bill.reference)],
    [headings.additionalInformation, area.showsMessage ? bill.message : ''],
    bill.debtor
      ? [headings.payableBy, formatParty(bill.debtor, typography)]
      : [headings.payableByBlank, area.blankDebtorBox],
  ];
  return fields.filter(([, value]) => value !== '');
}

/** Renders the account, the reference and the debtor in the largest type that fits `area`. */
export async function renderSlipInformation(
  bill: QrBill,
  headings: SlipHeadings,
  area: InformationArea,
  measurer: Measurer,
): Promise<Html> {
  function renderFields(typography: SlipTypography): Html {
    const fields = listFields(bill, headings, area, typography);
    const content = fields.map((field) => renderSlipField(field, typography));
    return html`<div style="width:${area.widthMm}mm">${content}</div>`;
  }

  let information = renderFields(area.typography);
  const texts = listFields(bill, headings, area, area.typography)
    .flat()
    .filter((value) => typeof value === 'string');
  const font = { fontSize: area.typography.valuePt * PX_PER_PT };
  const textWidth = await measurer.estimateTextWidth(texts.join('\n'), font);
  if (textWidth <= area.widthMm * PX_PER_MM) return information;

  for (const reduction of area.reductions) {
    if ((await measurer.measureHeight(information.markup)) <= area.heightMm * PX_PER_MM) break;
    information = renderFields(reduction);
  }
  return information;
}
