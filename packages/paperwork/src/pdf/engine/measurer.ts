import { escapeHtml } from '../html';
import type { TextFont } from '../row-styles';
import { createGlyphRun, type BaseFonts } from './base-fonts';
import { CONTENT_WIDTH } from './geometry';
import { formatFontCss } from './render-markup';

interface Size {
  width: number;
  height: number;
}

/** Lays out `markup` under `PAGE_CSS` and returns its size in CSS pixels. */
type MeasureMarkup = (markup: string) => Promise<Size>;

export interface Measurer {
  measureHeight(markup: string): Promise<number>;
  /** `text` is a single line. */
  measureTextWidth(text: string, font: TextFont): Promise<number>;
}

/** Text that needs no shaping is measured from `baseFonts`, without calling `measureMarkup`. */
export function createMeasurer(baseFonts: BaseFonts, measureMarkup: MeasureMarkup): Measurer {
  const sizes = new Map<string, Size>();

  async function measureOnce(markup: string): Promise<Size> {
    const size = sizes.get(markup) ?? (await measureMarkup(markup));
    sizes.set(markup, size);
    return size;
  }

  return {
    async measureHeight(markup) {
      return (
        await measureOnce(`<div class="document" style="width:${CONTENT_WIDTH}px">${markup}</div>`)
      ).height;
    },
    async measureTextWidth(text, font) {
      const run = createGlyphRun(baseFonts, text, font);
      if (run) return run.width;
      // Without the padding, takumi-pdf reports the page's width for an invisible text.
      const css = `width:max-content;padding-left:1px;white-space:pre;${formatFontCss(font)}`;
      return (await measureOnce(`<div style="${css}">${escapeHtml(text)}</div>`)).width;
    },
  };
}
