import { MARKUP_COLORS } from '@craftsman/domain/photos/markup';
import { findColorBounds } from '@craftsman/paperwork/test/find-color-bounds';
import { countPixels, extractPdfText, rasterizePdfPage } from '@craftsman/paperwork/test/read-pdf';
import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import {
  captureDownload,
  fillFields,
  getControl,
  getField,
  goOffline,
  pressControl,
} from './support/actions';
import { BACKGROUND_COLOR, CORNER_COLOR, createCameraJpeg } from './support/camera-jpeg';
import { expect, offlineTest, test } from './support/fixtures';
import {
  addFromGallery,
  decodePixels,
  dragAcross,
  getPhotoTiles,
  readDisplayedPhoto,
  seedPhotosTab,
} from './support/photos';

function getPhoto(page) {
  return page.getByRole('img', { name: 'Photo', exact: true });
}

function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function drawShape(page, tool, start, end) {
  await chooseOption(page, tool);
  await dragAcross(getPhoto(page), start, end);
}

async function openMarkupOfCameraPhoto(page) {
  await page.goto(await seedPhotosTab(page));
  await addFromGallery(page, { 'wall.jpg': createCameraJpeg() });
  await getPhotoTiles(page).click();
  await pressControl(page, 'Mark up');
}

function expectColorBounds(page, color) {
  return expect.poll(async () =>
    findColorBounds(await decodePixels(await getPhoto(page).screenshot()), color, BACKGROUND_COLOR),
  );
}

offlineTest(
  'acceptance 7: the photo report holds all three photos and the arrow',
  async ({ page }) => {
    const colors = ['#20C0C0', '#C020C0', '#80C020'];
    await goOffline(page, await seedPhotosTab(page));
    await addFromGallery(
      page,
      Object.fromEntries(
        colors.map((color) => [`${color}.jpg`, createSolidImage(color, 400, 300, 'jpeg')]),
      ),
    );
    await expect(getPhotoTiles(page)).toHaveCount(3);

    await getPhotoTiles(page).nth(1).click();
    await fillFields(page, { Caption: 'Riss im Putz' });
    await chooseOption(page, 'Defect');
    await pressControl(page, 'Mark up');
    await drawShape(page, 'Arrow', [0.2, 0.8], [0.6, 0.3]);
    await pressControl(page, 'Done');
    await getField(page, 'Caption').waitFor();
    await pressControl(page, 'Back');
    await pressControl(page, 'Photo report');
    await pressControl(page, 'Select all');
    await pressControl(page, 'Create report');
    const { bytes } = await captureDownload(page, () => pressControl(page, 'Download PDF'));

    const pixels = await rasterizePdfPage(bytes);
    for (const color of colors) {
      expect(countPixels(pixels, [...Buffer.from(color.slice(1), 'hex')])).toBeGreaterThan(70_000);
    }
    expect(findColorBounds(pixels, MARKUP_COLORS.red, colors[1])).toEqual({
      left: 0.2,
      top: 0.3,
      right: 0.6,
      bottom: 0.8,
    });
    expect(await extractPdfText(bytes)).toMatch(/2\. Mangel .* Riss im Putz/);
  },
);

test('a photo with EXIF orientation 6 is upright, with its markup in place @phone', async ({
  page,
}) => {
  await openMarkupOfCameraPhoto(page);
  await drawShape(page, 'Circle', [0.6, 0.1], [0.9, 0.4]);
  await pressControl(page, 'Done');
  await getField(page, 'Caption').waitFor();
  await page.setViewportSize({ width: 1100, height: 700 });
  await page.reload();

  const { width, height } = await decodePixels(await readDisplayedPhoto(page));
  expect([width, height]).toEqual([300, 400]);
  await expectColorBounds(page, CORNER_COLOR).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
  await expectColorBounds(page, MARKUP_COLORS.red).toEqual({
    left: 0.6,
    top: 0.1,
    right: 0.9,
    bottom: 0.4,
  });
});

test('markup can be undone after a reload @desktop', async ({ page }) => {
  await openMarkupOfCameraPhoto(page);
  await chooseOption(page, 'Blue');
  await drawShape(page, 'Freehand', [0.1, 0.1], [0.4, 0.4]);
  await chooseOption(page, 'Red');
  await drawShape(page, 'Arrow', [0.1, 0.9], [0.4, 0.6]);
  await expect(getPhoto(page).locator('path')).toHaveCount(2);
  await page.reload();
  await pressControl(page, 'Undo');

  await expect(getPhoto(page).locator('path')).toHaveCount(1);
  await expect(getPhoto(page).locator('path')).toHaveAttribute('stroke', MARKUP_COLORS.blue);
});

test('cropping keeps the markup on the same spot @desktop', async ({ page }) => {
  await openMarkupOfCameraPhoto(page);
  await drawShape(page, 'Circle', [0.3, 0.5], [0.5, 0.7]);
  await pressControl(page, 'Done');
  await pressControl(page, 'Crop');
  await pressControl(page, 'Done');

  await expectColorBounds(page, MARKUP_COLORS.red).toEqual({
    left: 0.25,
    top: 0.5,
    right: 0.5,
    bottom: 0.75,
  });
  await expectColorBounds(page, CORNER_COLOR).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

test('a fixed defect moves to the Fixed list @phone', async ({ page }) => {
  await page.goto(await seedPhotosTab(page));
  await addFromGallery(page, { 'a.jpg': createCameraJpeg(), 'b.jpg': createCameraJpeg() });
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await getPhotoTiles(page).first().click();
  await pressControl(page, 'Next photo');
  await expect(getControl(page, 'Previous photo')).toBeEnabled();
  await chooseOption(page, 'Defect');
  await page.getByRole('checkbox', { name: 'Fixed' }).click();
  await pressControl(page, 'Back');
  await chooseOption(page, 'Fixed');

  await expect(getPhotoTiles(page)).toHaveText([/Fixed/]);
});
