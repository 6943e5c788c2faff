import { createSwissPayload } from '@craftsman/domain/qr-bill/payload';
import type { QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import { html, type Html } from '../html';
import { renderQrCodePath } from '../qr-code';

// All lengths are millimetres.
const CODE_SIZE = 46;
const CORNER_LENGTH = 3;
const CORNER_STROKE_WIDTH = 0.265;

const SWISS_CROSS = html`
  <g transform="translate(19.5 19.5)">
    <rect width="7" height="7" fill="#fff" />
    <rect x="0.5" y="0.5" width="6" height="6" />
    <path d="M3.5 1.55v3.9M1.55 3.5h3.9" stroke="#fff" stroke-width="1.17" />
  </g>
`;

const SCISSORS = html`
  <circle cx="0" cy="-0.95" r="0.6" />
  <circle cx="0" cy="0.95" r="0.6" />
  <path d="M0.5 -0.65L4.2 1M0.5 0.65L4.2 -1" />
`;

/** An empty field with corner marks, for the payer to fill in by hand. */
export function renderBlankBox(width: number, height: number): Html {
  const inset = CORNER_STROKE_WIDTH / 2;
  const [right, bottom] = [width - inset, height - inset];
  const corners = [
    `M${inset} ${CORNER_LENGTH}V${inset}H${CORNER_LENGTH}`,
    `M${width - CORNER_LENGTH} ${inset}H${right}V${CORNER_LENGTH}`,
    `M${right} ${height - CORNER_LENGTH}V${bottom}H${width - CORNER_LENGTH}`,
    `M${CORNER_LENGTH} ${bottom}H${inset}V${height - CORNER_LENGTH}`,
  ];
  return html`
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 ${width} ${height}"
      style="display:block;width:${width}mm;height:${height}mm"
    >
      <path d="${corners}" fill="none" stroke="#000" stroke-width="${CORNER_STROKE_WIDTH}" />
    </svg>
  `;
}

/** The cut lines and the Swiss QR code. The drawing starts 2 mm above the slip, for the scissors. */
export function renderSlipGraphics(bill: QrBill): Html {
  return html`
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 -2 210 106"
      style="position:absolute;left:0;top:-2mm;width:210mm;height:106mm"
    >
      <g fill="none" stroke="#000" stroke-width="0.25">
        <path d="M0 0H210M62 0V105" stroke-width="0.15" />
        <g transform="translate(8 0)">${SCISSORS}</g>
        <g transform="translate(62 7) rotate(90)">${SCISSORS}</g>
      </g>
      <g transform="translate(67 17)">
        ${renderQrCodePath(createSwissPayload(bill), CODE_SIZE)} ${SWISS_CROSS}
      </g>
    </svg>
  `;
}
