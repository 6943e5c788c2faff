import { formatIban } from '@craftsman/domain/company/iban';
import { formatStreetLine, formatTownLine } from '@craftsman/domain/customers/customer-text';
import type { Party } from '@craftsman/domain/qr-bill/party';
import { formatReference, formatSlipAmount } from '@craftsman/domain/qr-bill/print-formats';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { moveElements, type PageElement, type Rectangle } from '../engine/elements';
import { SLIP_TOP } from '../engine/geometry';
import type { MeasureText } from '../engine/wrap-text';
import { drawBlankBox, drawCutLines, drawSwissCode } from './slip-graphics';
import { getSlipHeadings, type SlipHeadings } from './slip-headings';
import {
  ACCEPTANCE_POINT_AREA,
  PAYMENT_PART,
  RECEIPT,
  type SlipPart,
  type SlipTypography,
} from './slip-parts';
import { drawParagraphs, listFieldParagraphs, type SlipField } from './slip-text';

interface SlipContext {
  bill: QrBill;
  headings: SlipHeadings;
  measureText: MeasureText;
}

function formatParty(party: Party, { omitsStreets }: SlipTypography): string {
  const countryPrefix = party.country === 'CH' ? '' : `${party.country}-`;
  const street = !omitsStreets && formatStreetLine(party);
  return joinNonEmpty([party.name, street, countryPrefix + formatTownLine(party)], '\n');
}

function listInformationFields(
  part: SlipPart,
  typography: SlipTypography,
  { bill, headings }: SlipContext,
): SlipField[] {
  const fields: SlipField[] = [
    [headings.account, `${formatIban(bill.iban)}\n${formatParty(bill.creditor, typography)}`],
    [headings.reference, formatReference(bill.reference)],
  ];
  if (part.showsMessage && bill.message !== '')
    fields.push([headings.additionalInformation, bill.message]);
  fields.push(
    bill.debtor
      ? [headings.payableBy, formatParty(bill.debtor, typography)]
      : [headings.payableByBlank, ''],
  );
  return fields;
}

/** Draws the account, the reference and the debtor in the largest type that fits their area. */
function drawInformation(part: SlipPart, context: SlipContext): PageElement[] {
  const [left, top, , height] = part.informationArea;
  const blankBoxHeight = context.bill.debtor ? 0 : part.blankDebtorSize[1];
  let text = { elements: [] as PageElement[], bottomMm: top };
  for (const typography of [part.typography, ...part.reductions]) {
    const paragraphs = listFieldParagraphs(
      listInformationFields(part, typography, context),
      typography,
    );
    text = drawParagraphs(paragraphs, part.informationArea, context.measureText);
    if (text.bottomMm + blankBoxHeight <= top + height) break;
  }
  if (context.bill.debtor) return text.elements;
  return [...text.elements, drawBlankBox([left, text.bottomMm, ...part.blankDebtorSize])];
}

function drawPart(part: SlipPart, context: SlipContext): PageElement[] {
  const { bill, headings, measureText } = context;
  const title = { text: headings[part.title], sizePt: 11, lineHeightPt: 13, isBold: true };
  const drawField = (field: SlipField, area: Rectangle): PageElement[] =>
    drawParagraphs(listFieldParagraphs([field], part.typography), area, measureText).elements;
  return [
    ...drawParagraphs([title], part.titleArea, measureText).elements,
    ...drawInformation(part, context),
    ...drawField([headings.currency, bill.currency], part.currencyArea),
    ...drawField([headings.amount, formatSlipAmount(bill.amount ?? '')], part.amountArea),
    ...(bill.amount === null ? [drawBlankBox(part.blankAmountBox)] : []),
  ];
}

/** The receipt and the payment part. They are never mirrored, and their formats never localised. */
export function drawSlip(bill: QrBill, language: string, measureText: MeasureText): PageElement[] {
  const headings = getSlipHeadings(language);
  const context = { bill, headings, measureText };
  const acceptancePoint = drawParagraphs(
    [{ text: headings.acceptancePoint, sizePt: 6, lineHeightPt: 8, isBold: true, align: 'right' }],
    ACCEPTANCE_POINT_AREA,
    measureText,
  );
  const elements = [
    ...drawCutLines(),
    ...drawPart(RECEIPT, context),
    ...acceptancePoint.elements,
    ...drawPart(PAYMENT_PART, context),
    ...drawSwissCode(bill),
  ];
  return moveElements(elements, { x: 0, y: SLIP_TOP });
}
