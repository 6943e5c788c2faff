import type { Font } from 'fontkit';
import type { ImageElement, PageElement } from '../engine/elements';
import { PAGE_HEIGHT, PAGE_WIDTH, PX_PER_PT } from '../engine/geometry';
import type { PdfLayout } from '../layout';
import type { TextShaper } from '../text/text-shaper';
import { createFontSubset, type FontSubset } from './font-subset';
import { formatImageOperators, formatShapeOperators, PAGE_TRANSFORM } from './operators';
import { createPdfFile, formatNumbers, formatTextString, type PdfFile } from './pdf-file';
import { embedImage, type RasterImage } from './raster-image';
import { formatTextOperators } from './text-operators';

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

export function writePdf(
  pages: PageElement[][],
  metadata: Metadata,
  { shapeLine }: TextShaper,
  imagesByFileId: Map<string, RasterImage>,
): Uint8Array {
  const file = createPdfFile();
  const subsets = new Map<Font, FontSubset>();
  const imageEntries: string[] = [];

  function getSubset(font: Font): FontSubset {
    const subset = subsets.get(font) ?? createFontSubset(font, `Font${subsets.size}`);
    subsets.set(font, subset);
    return subset;
  }

  function writeImage(element: ImageElement): string {
    const image = imagesByFileId.get(element.fileId);
    if (!image) throw new Error(`No image has the fileId ${element.fileId}`);
    const resourceName = `Image${imageEntries.length}`;
    imageEntries.push(`/${resourceName} ${embedImage(file, image)}`);
    return formatImageOperators(element, image, resourceName);
  }

  function writeElement(element: PageElement): string {
    if (element.type === 'text') return formatTextOperators(element, shapeLine(element), getSubset);
    return element.type === 'image' ? writeImage(element) : formatShapeOperators(element);
  }

  const pageContents = pages.map((elements) =>
    [PAGE_TRANSFORM, ...elements.map(writeElement)].join('\n'),
  );
  const fontEntries = [...subsets.values()].map(
    (subset) => `/${subset.resourceName} ${subset.embedFont(file)}`,
  );
  const resources = file.addObject(
    `<< /Font << ${fontEntries.join(' ')} >> /XObject << ${imageEntries.join(' ')} >> >>`,
  );
  return finishFile(file, pageContents, resources, metadata);
}
