import { formatSlipAmount } from '@craftsman/domain/qr-bill/print-formats';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Measurer } from '../engine/measurer';
import { html, type Html } from '../html';
import { renderBlankBox, renderSlipGraphics } from './slip-graphics';
import { getSlipHeadings, type SlipHeadings } from './slip-headings';
import {
  PAYMENT_PART_AREA,
  RECEIPT_AREA,
  renderSlipField,
  renderSlipInformation,
} from './slip-information';

/** Millimetres from the slip's top left corner. */
type Position = [left: number, top: number, width: number];

function renderAt([left, top, width]: Position, content: Html | string, className = ''): Html {
  const style = `position:absolute;left:${left}mm;top:${top}mm;width:${width}mm`;
  return html`<div class="${className}" style="${style}">${content}</div>`;
}

function renderReceipt(bill: QrBill, headings: SlipHeadings, information: Html): Html[] {
  const { typography } = RECEIPT_AREA;
  const amount = formatSlipAmount(bill.amount ?? '');
  return [
    renderAt([5, 5, 52], headings.receipt, 'slip-title'),
    renderAt([5, 12, 52], information),
    renderAt([5, 68, 12], renderSlipField([headings.currency, bill.currency], typography)),
    renderAt([17, 68, 40], renderSlipField([headings.amount, amount], typography)),
    ...(bill.amount === null ? [renderAt([27, 68, 30], renderBlankBox(30, 10))] : []),
    renderAt([5, 82, 52], headings.acceptancePoint, 'acceptance-point'),
  ];
}

function renderPaymentPart(bill: QrBill, headings: SlipHeadings, information: Html): Html[] {
  const { typography } = PAYMENT_PART_AREA;
  const amount = formatSlipAmount(bill.amount ?? '');
  return [
    renderAt([67, 5, 51], headings.paymentPart, 'slip-title'),
    renderAt([67, 68, 15], renderSlipField([headings.currency, bill.currency], typography)),
    renderAt([82, 68, 36], renderSlipField([headings.amount, amount], typography)),
    ...(bill.amount === null ? [renderAt([77, 72.5, 40], renderBlankBox(40, 15))] : []),
    renderAt([118, 5, 87], information),
  ];
}

/** The receipt and the payment part. They are never mirrored, and their formats never localised. */
export async function renderSlip(
  bill: QrBill,
  language: string,
  measurer: Measurer,
): Promise<Html> {
  const headings = getSlipHeadings(language);
  const receiptInformation = await renderSlipInformation(bill, headings, RECEIPT_AREA, measurer);
  const paymentInformation = await renderSlipInformation(
    bill,
    headings,
    PAYMENT_PART_AREA,
    measurer,
  );
  return html`
    <div class="slip" dir="ltr">
      ${renderSlipGraphics(bill)} ${renderReceipt(bill, headings, receiptInformation)}
      ${renderPaymentPart(bill, headings, paymentInformation)}
    </div>
  `;
}
