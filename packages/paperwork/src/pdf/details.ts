import type { TextDirection } from '@craftsman/i18n/languages';
import { html, type Html } from './html';
import { isolateText } from './isolate-text';

const LABEL_WIDTH_MM = 26;
const GAP_MM = 2;

export type Detail = [label: string, value: string];

/** A list of labelled values. A detail with an empty value is left out. */
export function renderDetails(details: Detail[], widthMm: number, direction: TextDirection): Html {
  const valueWidthMm = widthMm - LABEL_WIDTH_MM - GAP_MM;
  const rows = details
    .filter(([, value]) => value !== '')
    .map(
      ([label, value]) => html`
        <div class="columns">
          <div class="detail-label" style="width:${LABEL_WIDTH_MM}mm">${label}</div>
          <div style="width:${valueWidthMm}mm">${isolateText(value, direction)}</div>
        </div>
      `,
    );
  return html`<div class="details" style="width:${widthMm}mm">${rows}</div>`;
}
