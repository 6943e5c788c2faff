import type { TextFont } from '../row-styles';
import type { Box, FillElement, PageElement, StrokeElement, TextElement } from './elements';
import { PAGE_WIDTH, PX_PER_MM } from './geometry';

/** One millimetre short of A4, since WebKit moves what reaches the edge to a further page. */
const PAGE_BOX: Box = {
  x: 0,
  y: 0,
  width: Math.floor(PAGE_WIDTH),
  height: Math.floor(296 * PX_PER_MM),
};

export const PAGE_CSS = `
  .page { position: relative; width: ${PAGE_BOX.width}px; height: ${PAGE_BOX.height}px; white-space: pre }
  .page + .page { break-before: page }
`;

/** The `src` attribute that stands for the content of `fileId`. */
export function getImageSource(fileId: string): string {
  return `stored-file:${fileId}`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatFontCss({ fontSize, isBold }: TextFont): string {
  return `font-size:${fontSize}px;font-weight:${isBold ? 700 : 400}`;
}

function formatBoxCss({ x, y, width, height }: Box): string {
  return `position:absolute;left:${x}px;top:${y}px;width:${width}px;height:${height}px`;
}

function renderText(element: TextElement): string {
  const { text, direction, align, font, color, height, rotationDegrees } = element;
  const rotationCss = rotationDegrees ? `transform:rotate(${rotationDegrees}deg)` : '';
  const css = `${formatBoxCss(element)};${formatFontCss(font)};line-height:${height}px;text-align:${align};color:${color};${rotationCss}`;
  return `<div dir="${direction}" style="${css}">${escapeHtml(text)}</div>`;
}

function formatPathAttributes(shape: FillElement | StrokeElement): string {
  if (shape.type === 'fill') {
    const subpaths = shape.rectangles.map(
      ([x, y, width, height]) => `M${x} ${y}h${width}v${height}h${-width}z`,
    );
    return `d="${subpaths.join('')}" fill="${shape.color}"`;
  }
  const subpaths = shape.polylines.map((points) => `M${points.join('L')}`);
  const rounding = shape.isRounded ? 'stroke-linecap="round" stroke-linejoin="round"' : '';
  return `d="${subpaths.join('')}" fill="none" stroke="${escapeHtml(shape.color)}" stroke-width="${shape.strokeWidth}" ${rounding}`;
}

function renderShape(shape: FillElement | StrokeElement): string {
  const transform = `translate(${shape.x} ${shape.y}) scale(${shape.scale})`;
  const viewBox = `0 0 ${PAGE_BOX.width} ${PAGE_BOX.height}`;
  const path = `<path transform="${transform}" ${formatPathAttributes(shape)}/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" style="${formatBoxCss(PAGE_BOX)}">${path}</svg>`;
}

function renderElement(element: PageElement): string {
  switch (element.type) {
    case 'text':
      return renderText(element);
    case 'image': {
      const css = `${formatBoxCss(element)};object-fit:contain;object-position:${element.align} top`;
      return `<img src="${escapeHtml(getImageSource(element.fileId))}" style="${css}">`;
    }
    default:
      return renderShape(element);
  }
}

/** Returns `pages` as HTML, to be printed under `PAGE_CSS` without margins. */
export function renderMarkup(pages: PageElement[][]): string {
  const renderedPages = pages.map(
    (elements) => `<div class="page">${elements.map(renderElement).join('')}</div>`,
  );
  return renderedPages.join('');
}
