import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { isolateText } from '../isolate-text';
import type { PdfLayout } from '../layout';
import { COLORS } from '../row-styles';
import { drawSlip } from '../slip/draw-slip';
import type { PageElement, TextElement } from './elements';
import {
  CONTENT_HEIGHT,
  CONTENT_HEIGHT_ABOVE_SLIP,
  CONTENT_LEFT,
  CONTENT_TOP,
  CONTENT_WIDTH,
  FOOTER_TOP,
  FOOTER_TOP_ABOVE_SLIP,
  PAGE_WIDTH,
  PX_PER_MM,
} from './geometry';
import { measureBlocks } from './measure-blocks';
import { resolveSide } from './measure-table';
import { drawStack, getStackHeight, type PageItem } from './page-item';
import { paginateItems } from './paginate';
import { wrapText, type TextLine, type MeasureText } from './wrap-text';

const FOOTER_FONT = { fontSize: 10 };
const WATERMARK_FONT = { fontSize: 96, isBold: true };
const MAX_RUNNING_TITLE_WIDTH = 150 * PX_PER_MM;

function drawWatermark({ watermark, direction }: PdfLayout, measureText: MeasureText): TextElement {
  const scale = Math.min(1, CONTENT_WIDTH / measureText(watermark, WATERMARK_FONT));
  const box = { x: 0, y: 112 * PX_PER_MM, width: PAGE_WIDTH, height: 120 };
  const appearance = {
    font: { ...WATERMARK_FONT, fontSize: WATERMARK_FONT.fontSize * scale },
    color: COLORS.watermark,
    rotationDegrees: -24,
  };
  return { type: 'text', text: watermark, direction, align: 'center', ...box, ...appearance };
}

function drawFooterText(line: TextLine, align: TextElement['align'], y: number): TextElement {
  const box = { x: CONTENT_LEFT, y, width: CONTENT_WIDTH, height: 13 };
  return { type: 'text', ...line, ...box, align, font: FOOTER_FONT, color: COLORS.muted };
}

function createRunningTitle(
  { title, author, direction }: PdfLayout,
  measureText: MeasureText,
): TextLine {
  const text = joinNonEmpty([title, author].map((part) => isolateText(part, direction)));
  const [firstLine] = wrapText(text, MAX_RUNNING_TITLE_WIDTH, FOOTER_FONT, measureText);
  return { text: firstLine?.text ?? '', direction };
}

/** The sign-off takes only spare room, so it moves neither itself nor the slip to a further page. */
function paginateLayout(
  { blocks, signOff, slip, direction }: PdfLayout,
  measureText: MeasureText,
): PageItem[][] {
  const context = { measureText, direction };
  const pages = paginateItems(measureBlocks(blocks, context));
  const lastPage = pages.at(-1) ?? [];
  const signedPage = [...lastPage, ...measureBlocks(signOff ? [signOff] : [], context)];
  const holdsSlip = slip !== null && getStackHeight(lastPage) <= CONTENT_HEIGHT_ABOVE_SLIP;
  const maxHeight = holdsSlip ? CONTENT_HEIGHT_ABOVE_SLIP : CONTENT_HEIGHT;
  return getStackHeight(signedPage) <= maxHeight ? [...pages.slice(0, -1), signedPage] : pages;
}

/** Returns the positioned elements of each A4 page of `layout`. */
export function composePages(
  layout: PdfLayout,
  measureText: MeasureText,
  { hasSeparateSlipPage = false } = {},
): PageElement[][] {
  const { direction } = layout;
  const pages = paginateLayout(layout, measureText);
  const runningTitle = createRunningTitle(layout, measureText);
  const slip = layout.slip && drawSlip(layout.slip, layout.language, measureText);
  const hasRoomForSlip = getStackHeight(pages.at(-1) ?? []) <= CONTENT_HEIGHT_ABOVE_SLIP;
  if (slip && (hasSeparateSlipPage || !hasRoomForSlip)) pages.push([]);

  return pages.map((items, index) => {
    const pageSlip = index === pages.length - 1 ? slip : null;
    const footerTop = pageSlip ? FOOTER_TOP_ABOVE_SLIP : FOOTER_TOP;
    const pageNumber: TextLine = { text: `${index + 1} / ${pages.length}`, direction: 'ltr' };
    return [
      ...(layout.watermark === '' ? [] : [drawWatermark(layout, measureText)]),
      ...drawStack(items, { x: CONTENT_LEFT, y: CONTENT_TOP }),
      ...(index === 0
        ? []
        : [drawFooterText(runningTitle, resolveSide('start', direction), footerTop)]),
      drawFooterText(pageNumber, resolveSide('end', direction), footerTop),
      ...(pageSlip ?? []),
    ];
  });
}
