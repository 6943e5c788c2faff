import { escapeHtml } from '../html';
import { CONTENT_WIDTH, formatFontCss, type TextFont } from './page-style';

/** Lays out `markup` under `PAGE_CSS` and returns its size in CSS pixels. */
export type MeasureMarkup = (markup: string) => Promise<{ width: number; height: number }>;

export interface Measurer {
  measureHeight(markup: string): Promise<number>;
  /**
   * Adds up the character widths of the longest line. This needs no layout pass, and errs on the
   * wide side, because kerning, ligatures and joining nearly always shorten a text.
   */
  estimateTextWidth(text: string, font: TextFont): Promise<number>;
}

/** Large, because the engine rounds sizes to whole pixels. */
const SAMPLE_FONT_SIZE = 200;
const MAX_CACHED_HEIGHT_COUNT = 2_000;

/** Caches its results, so a live preview measures only the text that changed. */
export function createMeasurer(measureMarkup: MeasureMarkup): Measurer {
  const heights = new Map<string, number>();
  const regularWidthsEm = new Map<string, number>();
  const boldWidthsEm = new Map<string, number>();

  async function measureHeight(markup: string): Promise<number> {
    const cachedHeight = heights.get(markup);
    if (cachedHeight !== undefined) return cachedHeight;
    const { height } = await measureMarkup(
      `<div class="document" style="width:${CONTENT_WIDTH}px">${markup}</div>`,
    );
    if (heights.size >= MAX_CACHED_HEIGHT_COUNT) heights.clear();
    heights.set(markup, height);
    return height;
  }

  async function measureTextEm(text: string, isBold?: boolean): Promise<number> {
    const fontCss = formatFontCss({ fontSize: SAMPLE_FONT_SIZE, isBold });
    const { width } = await measureMarkup(
      `<div style="width:max-content;white-space:pre;${fontCss}">${escapeHtml(text)}</div>`,
    );
    return width / SAMPLE_FONT_SIZE;
  }

  /** The engine cannot measure a space or an invisible character on its own. */
  async function measureCharacterEm(character: string, isBold?: boolean): Promise<number> {
    return (await measureTextEm(`|${character}|`, isBold)) - (await measureTextEm('||', isBold));
  }

  async function estimateTextWidth(text: string, { fontSize, isBold }: TextFont): Promise<number> {
    const widthsEm = isBold ? boldWidthsEm : regularWidthsEm;
    let maxWidthEm = 0;
    for (const line of text.split('\n')) {
      let lineWidthEm = 0;
      for (const character of line) {
        const widthEm = widthsEm.get(character) ?? (await measureCharacterEm(character, isBold));
        widthsEm.set(character, widthEm);
        lineWidthEm += widthEm;
      }
      maxWidthEm = Math.max(maxWidthEm, lineWidthEm);
    }
    return Math.ceil(maxWidthEm * fontSize);
  }

  return { measureHeight, estimateTextWidth };
}
