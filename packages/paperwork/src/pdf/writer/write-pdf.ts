import type { Font } from 'fontkit';
import { createGlyphRun, type BaseFonts } from '../engine/base-fonts';
import type { ImageElement, PageElement, TextElement } from '../engine/elements';
import { PAGE_HEIGHT, PAGE_WIDTH, PX_PER_PT } from '../engine/geometry';
import type { PdfLayout } from '../layout';
import { createFontSubset, type FontSubset } from './font-subset';
import {
  formatImageOperators,
  formatShapeOperators,
  formatTextOperators,
  PAGE_TRANSFORM,
} from './operators';
import { createPdfFile, formatNumbers, formatTextString, type PdfFile } from './pdf-file';
import { embedImage, type RasterImage } from './raster-image';

type Metadata = Pick<PdfLayout, 'title' | 'author' | 'language'>;

const MEDIA_BOX = formatNumbers(0, 0, PAGE_WIDTH / PX_PER_PT, PAGE_HEIGHT / PX_PER_PT);

function finishFile(
  file: PdfFile,
  pageContents: string[],
  resources: string,
  { title, author, language }: Metadata,
): Uint8Array {
  const pages: string[] = [];
  const pageTree = file.addObject(
    () => `<< /Type /Pages /Kids [${pages.join(' ')}] /Count ${pages.length} >>`,
  );
  for (const content of pageContents) {
    const stream = file.addStream(content);
    pages.push(
      file.addObject(
        `<< /Type /Page /Parent ${pageTree} /MediaBox [${MEDIA_BOX}] /Resources ${resources} /Contents ${stream} >>`,
      ),
    );
  }
  const catalog = file.addObject(
    `<< /Type /Catalog /Pages ${pageTree} /Lang ${formatTextString(language)} /ViewerPreferences << /PrintScaling /None >> >>`,
  );
  const info = file.addObject(
    `<< /Title ${formatTextString(title)} /Author ${formatTextString(author)} >>`,
  );
  return file.serialize(`/Root ${catalog} /Info ${info}`);
}

/** Returns `null` if a page has text that needs shaping, free markup or an image other than a PNG. */
export function writePdf(
  pages: PageElement[][],
  metadata: Metadata,
  baseFonts: BaseFonts,
  imagesByFileId: Map<string, RasterImage | null>,
): Uint8Array | null {
  const file = createPdfFile();
  const subsets = new Map<Font, FontSubset>();
  const imageEntries: string[] = [];

  function writeText(element: TextElement): string | null {
    const run = createGlyphRun(baseFonts, element.text, element.font);
    if (!run) return null;
    const subset = subsets.get(run.font) ?? createFontSubset(run.font);
    subsets.set(run.font, subset);
    return formatTextOperators(element, run, subset.encodeText(run.characters));
  }

  function writeImage(element: ImageElement): string | null {
    const image = imagesByFileId.get(element.fileId);
    if (!image) return null;
    const resourceName = `Image${imageEntries.length}`;
    imageEntries.push(`/${resourceName} ${embedImage(file, image)}`);
    return formatImageOperators(element, image, resourceName);
  }

  function writeElement(element: PageElement): string | null {
    if (element.type === 'markup') return null;
    if (element.type === 'text') return writeText(element);
    return element.type === 'image' ? writeImage(element) : formatShapeOperators(element);
  }

  const pageContents: string[] = [];
  for (const elements of pages) {
    const operators = [PAGE_TRANSFORM];
    for (const element of elements) {
      const elementOperators = writeElement(element);
      if (elementOperators === null) return null;
      operators.push(elementOperators);
    }
    pageContents.push(operators.join('\n'));
  }

  const fontEntries = [...subsets].map(
    ([font, subset]) => `/${font.postscriptName} ${subset.embedFont(file)}`,
  );
  const resources = file.addObject(
    `<< /Font << ${fontEntries.join(' ')} >> /XObject << ${imageEntries.join(' ')} >> >>`,
  );
  return finishFile(file, pageContents, resources, metadata);
}
