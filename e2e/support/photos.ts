import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Locator, Page } from '@playwright/test';
import { chooseFiles, pressControl } from './actions';
import { insertMinimalFirm, seedDevice } from './seed-device';

type Fractions = [x: number, y: number];

/** Returns the path of the seeded project's Photos tab. */
export async function seedPhotosTab(page: Page) {
  const { project } = await seedDevice(page, insertMinimalFirm);
  return `/projects/${project.id}?tab=photos`;
}

export function getPhotoTiles(page: Page) {
  return page.getByRole('link', { name: /^Photo,/ });
}

export function addFromGallery(page: Page, contentsByName: Record<string, Buffer>) {
  const files = Object.entries(contentsByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'image/jpeg',
  }));
  return chooseFiles(page, () => pressControl(page, 'Gallery'), files);
}

/** Drags with a finger on a touch screen, and with the mouse elsewhere. */
export async function dragAcross(element: Locator, start: Fractions, end: Fractions) {
  const page = element.page();
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error('element is not visible');
  const getPoint = (progress: number) => ({
    x: box.x + box.width * (start[0] + progress * (end[0] - start[0])),
    y: box.y + box.height * (start[1] + progress * (end[1] - start[1])),
  });
  const firstPoint = getPoint(0);
  const laterPoints = [0.25, 0.5, 0.75, 1].map(getPoint);

  if (await page.evaluate(() => navigator.maxTouchPoints > 0)) {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [firstPoint],
    });
    for (const point of laterPoints) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  } else {
    await page.mouse.move(firstPoint.x, firstPoint.y);
    await page.mouse.down();
    for (const { x, y } of laterPoints) await page.mouse.move(x, y);
    await page.mouse.up();
  }
}

/** Returns the stored bytes of the photo that the open screen shows. */
export async function readDisplayedPhoto(page: Page) {
  const bytes = await page
    .getByRole('img', { name: 'Photo', exact: true })
    .locator('img')
    .evaluate(async (image: HTMLImageElement) =>
      Array.from(await (await fetch(image.src)).bytes()),
    );
  return Buffer.from(bytes);
}

export async function decodePixels(encodedImage: Buffer) {
  const image = await loadImage(encodedImage);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}
