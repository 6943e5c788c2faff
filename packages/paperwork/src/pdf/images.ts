import { getImageSource, html, type Html, type ImageReference } from './html';

const MAX_PHOTO_SIZE_PX = 1600;

interface Box {
  widthMm: number;
  heightMm: number;
}

/** Fits a stored image into `box`. `position` is a CSS `object-position`. */
export function renderImage(image: ImageReference, box: Box, position = 'center'): Html {
  const style = `display:block;width:${box.widthMm}mm;height:${box.heightMm}mm;object-fit:contain;object-position:${position}`;
  const { markup } = html`<img src="${getImageSource(image.fileId)}" style="${style}" />`;
  return { markup, images: [image] };
}

/**
 * Renders a photo as large as `maxBox` allows, embedded with at most 1600 pixels a side.
 * `overlay` holds SVG shapes in the photo's pixel coordinates.
 */
export function renderPhoto(
  { fileId, width, height }: { fileId: string; width: number; height: number },
  maxBox: Box,
  overlay?: Html,
): Html {
  const mmPerPixel = Math.min(maxBox.widthMm / width, maxBox.heightMm / height);
  const box = { widthMm: width * mmPerPixel, heightMm: height * mmPerPixel };
  const sizeStyle = `width:${box.widthMm}mm;height:${box.heightMm}mm`;
  const scale = MAX_PHOTO_SIZE_PX / Math.max(width, height);
  const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
  const downscaleTo =
    scale < 1 ? { width: scaleLength(width), height: scaleLength(height) } : undefined;
  const overlaySvg =
    overlay &&
    html`<svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 ${width} ${height}"
      style="position:absolute;left:0;top:0;${sizeStyle}"
    >
      ${overlay}
    </svg>`;
  return html`<div style="position:relative;${sizeStyle}">
    ${[renderImage({ fileId, downscaleTo }, box), overlaySvg]}
  </div>`;
}
