import { parseMarkup } from '@craftsman/domain/photos/markup';
import { createMarkupPaths } from '@craftsman/domain/photos/markup-paths';
import { getPhotoStatus } from '@craftsman/domain/photos/photo-status';
import { splitIntoRows } from '@craftsman/domain/photos/split-into-rows';
import type { PhotoSnapshot } from '@craftsman/domain/records/photo';
import type { Localization } from '@craftsman/i18n/localization';
import { createHtmlBlock } from '../blocks';
import { html, type Html } from '../html';
import { renderPhoto } from '../images';
import { isolateText } from '../isolate-text';
import type { Block } from '../layout';

const COLUMN_COUNT = 2;
const PHOTO_BOX = { widthMm: 82, heightMm: 82 };
const STATUS_COLORS = { progress: '#14181d', defect: '#8c1414', fixed: '#0d4f2a' };

function renderMarkup(photo: PhotoSnapshot): Html | undefined {
  const paths = createMarkupPaths(parseMarkup(photo.markupJson), photo).map(
    ({ pathData, color, strokeWidth }) =>
      html`<path d="${pathData}" stroke="${color}" stroke-width="${strokeWidth}"></path>`,
  );
  if (paths.length === 0) return undefined;
  return html`<g fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</g>`;
}

function formatStatus({ tag, fixedAt }: PhotoSnapshot, { t, formats }: Localization): string {
  return tag === 'defect' && fixedAt !== null
    ? t('photos.defectFixedOn', { date: formats.formatDate(fixedAt) })
    : t(`photos.status.${tag}`);
}

function renderFigure(photo: PhotoSnapshot, photoNumber: number, localization: Localization): Html {
  const { formats, direction } = localization;
  const heading = `${photoNumber}. ${formatStatus(photo, localization)}`;
  // A block cannot break across pages, and many line breaks would make it taller than one.
  const caption = photo.caption.replace(/\s+/g, ' ').trim();
  return html`
    <div style="width:${PHOTO_BOX.widthMm}mm">
      ${renderPhoto(photo, PHOTO_BOX, renderMarkup(photo))}
      <div class="columns" style="padding-top:4px;gap:8px">
        <div class="bold" style="color:${STATUS_COLORS[getPhotoStatus(photo)]}">${heading}</div>
        <div class="caption unwrapped">${formats.formatDateTime(photo.takenAt)}</div>
      </div>
      <div>${isolateText(caption, direction)}</div>
    </div>
  `;
}

/** Numbered photos in two columns, each with its markup, status, time and caption. */
export function createPhotoBlocks(photos: PhotoSnapshot[], localization: Localization): Block[] {
  const figures = photos.map((photo, index) => renderFigure(photo, index + 1, localization));
  return splitIntoRows(figures, COLUMN_COUNT).map((row) =>
    createHtmlBlock(html`<div class="columns">${row}</div>`),
  );
}
