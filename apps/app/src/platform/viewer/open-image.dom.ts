import type { ViewerDocument, ViewerPage } from './viewer-types';

export async function openImage(bytes: Uint8Array): Promise<ViewerDocument> {
  const bitmap = await createImageBitmap(new Blob([bytes as BlobPart]));
  const aspectRatio = bitmap.width / bitmap.height;
  const page: ViewerPage = {
    aspectRatio,
    async drawRegion({ pageWidth, left, top, width, height }) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error(`Cannot allocate a canvas of ${width} x ${height} pixels`);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, -left, -top, pageWidth, pageWidth / aspectRatio);
      return canvas;
    },
  };
  return { pages: [page], close: () => bitmap.close() };
}
