import type { TextDirection } from '@craftsman/i18n/languages';
import type { Block, FrameBlock, Graphic, HtmlBlock } from '../layout';
import type { PageElement } from './elements';
import { BLOCK_GAP, CONTENT_WIDTH, PX_PER_MM } from './geometry';
import { measureTable, resolveSide, type LayoutContext } from './measure-table';
import { drawStack, getStackHeight, type PageItem } from './page-item';
import { drawQrCode } from './qr-code';

function drawGraphic(
  { content, side, widthMm, heightMm }: Graphic,
  direction: TextDirection,
): PageElement {
  const align = resolveSide(side, direction);
  const width = widthMm * PX_PER_MM;
  const height = heightMm * PX_PER_MM;
  const origin = { x: align === 'left' ? 0 : CONTENT_WIDTH - width, y: 0 };
  return 'qrPayload' in content
    ? drawQrCode(content.qrPayload, origin, width)
    : { type: 'image', fileId: content.imageFileId, ...origin, width, height, align };
}

async function measureFrame(
  { tables, graphic, minHeightMm = 0, keepWithNext }: FrameBlock,
  context: LayoutContext,
): Promise<PageItem> {
  const content = graphic ? [drawGraphic(graphic, context.direction)] : [];
  let height = Math.max(minHeightMm, graphic?.heightMm ?? 0) * PX_PER_MM;
  for (const table of tables) {
    const items = await measureTable(table, context);
    content.push(...drawStack(items));
    height = Math.max(height, getStackHeight(items));
  }
  return { content, height, keepWithNext };
}

async function measureHtml(
  { content: { markup }, keepWithNext }: HtmlBlock,
  { measurer, direction }: LayoutContext,
): Promise<PageItem> {
  const height = await measurer.measureHeight(markup);
  const box = { x: 0, y: 0, width: CONTENT_WIDTH, height };
  return { content: [{ type: 'markup', markup, direction, ...box }], height, keepWithNext };
}

async function measureBlock(block: Block, context: LayoutContext): Promise<PageItem[]> {
  switch (block.type) {
    case 'table':
      return measureTable(block, context);
    case 'frame':
      return [await measureFrame(block, context)];
    case 'html':
      return [await measureHtml(block, context)];
  }
}

export async function measureBlocks(blocks: Block[], context: LayoutContext): Promise<PageItem[]> {
  const items: PageItem[] = [];
  for (const block of blocks) {
    const [firstItem, ...otherItems] = await measureBlock(block, context);
    // A heading or a photo stands closer to the block that it belongs to.
    const gapBefore = items.at(-1)?.keepWithNext ? BLOCK_GAP / 2 : BLOCK_GAP;
    if (firstItem) items.push({ ...firstItem, gapBefore }, ...otherItems);
  }
  return items;
}
