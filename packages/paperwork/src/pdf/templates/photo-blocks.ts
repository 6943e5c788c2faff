import { parseMarkup } from '@craftsman/domain/photos/markup';
import { createMarkupStrokes } from '@craftsman/domain/photos/markup-paths';
import { getPhotoStatus } from '@craftsman/domain/photos/photo-status';
import { splitIntoRows } from '@craftsman/domain/photos/split-into-rows';
import type { PhotoSnapshot } from '@craftsman/domain/records/photo';
import type { Localization } from '@craftsman/i18n/localization';
import { createTable } from '../blocks';
import type { Block, Graphic, TableBlock, TableRow } from '../layout';
import { COLORS } from '../row-styles';

const COLUMN_COUNT = 2;
const COLUMN_GAP_MM = 6;
const MAX_PHOTO_SIZE_MM = 82;
const STATUS_COLORS = { progress: COLORS.ink, defect: '#8c1414', fixed: '#0d4f2a' };

interface Figure {
  graphic: Graphic;
  legend: TableBlock;
}

function formatStatus({ tag, fixedAt }: PhotoSnapshot, { t, formats }: Localization): string {
  return tag === 'defect' && fixedAt !== null
    ? t('photos.defectFixedOn', { date: formats.formatDate(fixedAt) })
    : t(`photos.status.${tag}`);
}

function listLegendRows(
  photo: PhotoSnapshot,
  photoNumber: number,
  localization: Localization,
): TableRow[] {
  const heading = `${photoNumber}. ${formatStatus(photo, localization)}`;
  // A frame cannot break across pages, and many line breaks would make it taller than one.
  const caption = photo.caption.replace(/\s+/g, ' ').trim();
  const rows: TableRow[] = [
    { cells: [heading], style: 'figureHeading', color: STATUS_COLORS[getPhotoStatus(photo)] },
    { cells: [localization.formats.formatDateTime(photo.takenAt)], style: 'caption' },
  ];
  return caption === '' ? rows : [...rows, { cells: [caption], style: 'compact' }];
}

function createFigure(photo: PhotoSnapshot, index: number, localization: Localization): Figure {
  const mmPerPixel = MAX_PHOTO_SIZE_MM / Math.max(photo.width, photo.height);
  const sizeMm = { width: photo.width * mmPerPixel, height: photo.height * mmPerPixel };
  const indentMm = (index % COLUMN_COUNT) * (MAX_PHOTO_SIZE_MM + COLUMN_GAP_MM);
  return {
    graphic: {
      content: { imageFileId: photo.fileId },
      strokes: createMarkupStrokes(parseMarkup(photo.markupJson), sizeMm),
      side: 'start',
      indentMm,
      widthMm: sizeMm.width,
      heightMm: sizeMm.height,
    },
    legend: createTable({
      indentMm,
      topMm: sizeMm.height,
      widthMm: MAX_PHOTO_SIZE_MM,
      columns: [{ width: 'fill' }],
      rows: listLegendRows(photo, index + 1, localization),
    }),
  };
}

/** Numbered photos in two columns, each with its markup, status, time and caption. */
export function createPhotoBlocks(photos: PhotoSnapshot[], localization: Localization): Block[] {
  const figures = photos.map((photo, index) => createFigure(photo, index, localization));
  return splitIntoRows(figures, COLUMN_COUNT).map((row) => ({
    type: 'frame',
    graphics: row.map((figure) => figure.graphic),
    tables: row.map((figure) => figure.legend),
  }));
}
