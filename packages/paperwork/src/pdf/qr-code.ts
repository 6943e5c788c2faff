import { create as createQrCode } from 'qrcode';
import { html, type Html } from './html';

/** Returns an SVG path that draws `payload` at level M, from the origin to (`size`, `size`). */
export function renderQrCodePath(payload: string, size: number): Html {
  // A single byte segment spares the search for the shortest mix of encoding modes.
  const segment = { mode: 'byte', data: new TextEncoder().encode(payload) } as const;
  const { modules } = createQrCode([segment], { errorCorrectionLevel: 'M' });
  let pathData = '';
  for (let row = 0; row < modules.size; row++) {
    let runLength = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) {
        runLength++;
      } else if (runLength > 0) {
        pathData += `M${column} ${row}v1h-${runLength}v-1z`;
        runLength = 0;
      }
    }
  }
  return html`<path transform="scale(${size / modules.size})" d="${pathData}" />`;
}
