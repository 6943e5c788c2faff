import { create as createFont, type Font } from 'fontkit';
import { selectFonts, type FontFamily } from '../engine/fonts';
import type { LoadAsset } from '../engine/pdf-engine';
import type { PdfLayout } from '../layout';

const REGULAR_WEIGHT = 400;
const BOLD_WEIGHT = 700;

/** The base font, followed by its fallbacks. */
export type FontStack = [Font, ...Font[]];

export interface FontStacks {
  regular: FontStack;
  bold: FontStack;
}

type LoadedFamily = Record<keyof FontStacks, Font>;

async function openFamily(
  { fileName, boldFileName }: FontFamily,
  loadAsset: LoadAsset,
): Promise<LoadedFamily> {
  const font = createFont(await loadAsset(fileName)) as Font;
  if (font.variationAxes.wght) {
    return {
      regular: font.getVariation({ wght: REGULAR_WEIGHT }),
      bold: font.getVariation({ wght: BOLD_WEIGHT }),
    };
  }
  const bold = boldFileName ? (createFont(await loadAsset(boldFileName)) as Font) : font;
  return { regular: font, bold };
}

/** Returns a function that loads the fonts for the text of a layout. Loaded fonts are cached. */
export function createFontLoader(loadAsset: LoadAsset): (layout: PdfLayout) => Promise<FontStacks> {
  const cache = new Map<string, LoadedFamily>();

  async function loadFamily(family: FontFamily): Promise<LoadedFamily> {
    const fonts = cache.get(family.fileName) ?? (await openFamily(family, loadAsset));
    cache.set(family.fileName, fonts);
    return fonts;
  }

  return async (layout) => {
    const text = JSON.stringify(layout).normalize('NFC');
    const families = await Promise.all(selectFonts(text, layout.language).map(loadFamily));
    return {
      regular: families.map((family) => family.regular) as FontStack,
      bold: families.map((family) => family.bold) as FontStack,
    };
  };
}
