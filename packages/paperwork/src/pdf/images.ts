import { getImageSource, html, type Html } from './html';

interface Box {
  widthMm: number;
  heightMm: number;
}

/**
 * Renders a photo as large as `maxBox` allows. Its stored bytes are embedded unchanged.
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
  const overlaySvg =
    overlay &&
    html`<svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 ${width} ${height}"
      style="position:absolute;left:0;top:0;${sizeStyle}"
    >
      ${overlay}
    </svg>`;
  const { markup } = html`<div style="position:relative;${sizeStyle}">
    <img src="${getImageSource(fileId)}" style="display:block;${sizeStyle}" />${overlaySvg}
  </div>`;
  return { markup, imageFileIds: [fileId] };
}
