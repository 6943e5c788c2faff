import type { TextDirection } from '@craftsman/i18n/languages';
import type { Block, FrameBlock, Graphic } from '../layout';
import type { PageElement } from './elements';
import { BLOCK_GAP, CONTENT_WIDTH, PX_PER_MM } from './geometry';
import { measureTable, resolveSide, type LayoutContext } from './measure-table';
import { drawStack, getStackHeight, type PageItem } from './page-item';
import { drawQrCode } from './qr-code';

function drawGraphic(
  { content, strokes = [], side, indentMm = 0, widthMm, heightMm }: Graphic,
  direction: TextDirection,
): PageElement[] {
  const align = resolveSide(side, direction);
  const width = widthMm * PX_PER_MM;
  const height = heightMm * PX_PER_MM;
  const indent = indentMm * PX_PER_MM;
  const origin = { x: align === 'left' ? indent : CONTENT_WIDTH - indent - width, y: 0 };
  const overlay = { type: 'stroke', ...origin, scale: PX_PER_MM, isRounded: true } as const;
  return [
    'qrPayload' in content
      ? drawQrCode(content.qrPayload, origin, width)
      : { type: 'image', fileId: content.imageFileId, ...origin, width, height, align },
    ...strokes.map((stroke) => ({ ...overlay, ...stroke })),
  ];
}

function measureFrame(
  { tables, graphics = [], minHeightMm = 0, keepWithNext }: FrameBlock,
  context: LayoutContext,
): PageItem {
  const content = graphics.flatMap((graphic) => drawGraphic(graphic, context.direction));
  let height = Math.max(minHeightMm, ...graphics.map((graphic) => graphic.heightMm)) * PX_PER_MM;
  for (const table of tables) {
    const items = measureTable(table, context);
    const top = (table.topMm ?? 0) * PX_PER_MM;
    content.push(...drawStack(items, { x: 0, y: top }));
    height = Math.max(height, top + getStackHeight(items));
  }
  return { content, height, keepWithNext };
}

function measureBlock(block: Block, context: LayoutContext): PageItem[] {
  return block.type === 'table' ? measureTable(block, context) : [measureFrame(block, context)];
}

export function measureBlocks(blocks: Block[], context: LayoutContext): PageItem[] {
  const items: PageItem[] = [];
  for (const block of blocks) {
    const [firstItem, ...otherItems] = measureBlock(block, context);
    // A heading or a photo stands closer to the block that it belongs to.
    const gapBefore = items.at(-1)?.keepWithNext ? BLOCK_GAP / 2 : BLOCK_GAP;
    if (firstItem) items.push({ ...firstItem, gapBefore }, ...otherItems);
  }
  return items;
}
