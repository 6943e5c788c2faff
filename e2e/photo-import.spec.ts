import { truncate, writeFile } from 'node:fs/promises';
import { MAX_FILE_SIZE_BYTES } from '@craftsman/domain/records/file-asset';
import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import ExifReader from 'exifreader';
import { chooseFiles, pressControl } from './support/actions';
import { createCameraJpeg } from './support/camera-jpeg';
import { expect, test } from './support/fixtures';
import { getPhotoTiles, readDisplayedPhoto, seedPhotosTab } from './support/photos';

test.beforeEach(async ({ page }) => {
  await page.goto(await seedPhotosTab(page));
});

test('a photo keeps its time and loses its location @phone', async ({ page }) => {
  const buffer = createCameraJpeg();
  expect(ExifReader.load(buffer)).toHaveProperty('GPSLatitude');
  await chooseFiles(page, () => pressControl(page, 'Camera'), [
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await pressControl(page, /^Photo,.*14.07.2024, 09:30/);

  expect(ExifReader.load(await readDisplayedPhoto(page))).not.toHaveProperty('GPSLatitude');
});

test('bad files are named, and the rest of the batch arrives @phone', async ({
  page,
}, testInfo) => {
  const contentsByName = {
    'huge.jpg': '',
    'empty.jpg': '',
    'broken.heic': 'no image',
    'good.png': createSolidImage('teal'),
  };
  for (const [name, content] of Object.entries(contentsByName))
    await writeFile(testInfo.outputPath(name), content);
  await truncate(testInfo.outputPath('huge.jpg'), MAX_FILE_SIZE_BYTES + 1);
  const paths = Object.keys(contentsByName).map((name) => testInfo.outputPath(name));
  await chooseFiles(page, () => pressControl(page, 'Gallery'), paths);

  await expect(page.getByRole('alert')).toContainText(
    /huge.jpg is larger than 50 MB.\s+empty.jpg is empty.\s+broken.heic is damaged/,
  );
  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test('a dropped picture is added @desktop', async ({ page }) => {
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], 'wall.png'));
      return transfer;
    },
    Array.from(createSolidImage('teal')),
  );
  await page.getByText('No photos here').dispatchEvent('dragenter', { dataTransfer });
  await page.getByRole('dialog').dispatchEvent('drop', { dataTransfer });

  await expect(getPhotoTiles(page)).toHaveCount(1);
});
