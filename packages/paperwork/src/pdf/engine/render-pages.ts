import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { TextDirection } from '@craftsman/i18n/languages';
import { html, type Html } from '../html';
import { isolateText } from '../isolate-text';
import type { PdfLayout } from '../layout';
import { renderSlip } from '../slip/render-slip';
import { measureBlocks, type PageItem } from './measure-blocks';
import type { Measurer } from './measurer';
import { CONTENT_HEIGHT_ABOVE_SLIP } from './page-style';
import { getPageHeight, paginateItems, type Page } from './paginate';
import { renderMergedRows, renderRow } from './rows';

type ItemGroup = [PageItem, ...PageItem[]];

function groupMergeableItems(page: Page): ItemGroup[] {
  const groups: ItemGroup[] = [];
  for (const item of page) {
    const group = groups.at(-1);
    if (group?.[0].isMergeable && item.isMergeable && !item.gapBefore) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function renderGroup([{ content }, ...mergedItems]: ItemGroup, direction: TextDirection): string {
  if ('markup' in content) return content.markup;
  if (mergedItems.length === 0) return renderRow(content, direction);
  const mergedRows = mergedItems.map((item) => item.content).filter((row) => 'cells' in row);
  return renderMergedRows([content, ...mergedRows], direction);
}

function renderContent(page: Page, direction: TextDirection): Html[] {
  return groupMergeableItems(page).map((group) => {
    const { gapBefore } = group[0];
    const gap = gapBefore ? `<div style="height:${gapBefore}px"></div>` : '';
    return { markup: gap + renderGroup(group, direction), imageFileIds: [] };
  });
}

function renderFooter(
  { author, title, direction }: PdfLayout,
  pageNumber: number,
  pageCount: number,
): Html {
  // The first page names the sender and the title in its head.
  const parts = pageNumber === 1 ? [] : [title, author];
  const text = joinNonEmpty(parts.map((part) => isolateText(part, direction)));
  return html`
    <div class="footer-text">${text}</div>
    <div class="unwrapped" dir="ltr">${`${pageNumber} / ${pageCount}`}</div>
  `;
}

/** Returns the markup of all A4 pages of `layout`, to be printed under `PAGE_CSS` without margins. */
export async function renderPages(
  layout: PdfLayout,
  measurer: Measurer,
  { hasSeparateSlipPage = false } = {},
): Promise<string> {
  const { direction, watermark } = layout;
  const context = { measurer, direction };
  const pages = await paginateItems(await measureBlocks(layout.blocks, context), context);
  const slip = layout.slip && (await renderSlip(layout.slip, layout.language, measurer));
  const hasRoomForSlip = getPageHeight(pages.at(-1) ?? []) <= CONTENT_HEIGHT_ABOVE_SLIP;
  if (slip && (hasSeparateSlipPage || !hasRoomForSlip)) pages.push([]);

  const renderedPages = pages.map((page, index) => {
    const pageSlip = index === pages.length - 1 && slip;
    return html`
      <div class="page ${index > 0 && 'page-break'}" dir="${direction}">
        ${watermark && html`<div class="watermark">${watermark}</div>`}
        <div class="content">${renderContent(page, direction)}</div>
        <div class="columns footer ${pageSlip && 'above-slip'}">
          ${renderFooter(layout, index + 1, pages.length)}
        </div>
        ${pageSlip}
      </div>
    `;
  });
  return html`<div class="document">${renderedPages}</div>`.markup;
}
