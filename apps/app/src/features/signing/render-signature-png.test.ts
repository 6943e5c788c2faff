import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, it } from 'vitest';
import { renderSignaturePng } from './render-signature-png';

it('encodes a stroke across the width of a transparent PNG', async () => {
  const image = await loadImage(
    renderSignaturePng([
      [
        { x: 100, y: 70 },
        { x: 400, y: 70 },
      ],
    ]),
  );
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const getAlpha = (x, y) => context.getImageData(x, y, 1, 1).data[3];

  expect([image.width, image.height]).toEqual([900, 300]);
  expect([getAlpha(10, 150), getAlpha(890, 150), getAlpha(450, 100)]).toEqual([255, 255, 0]);
});
