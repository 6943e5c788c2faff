import { pressControl } from './support/actions';
import { createCameraJpeg } from './support/camera-jpeg';
import { getLaunchOptions } from './support/chromium';
import { expect, firstVisitTest as test } from './support/fixtures';
import { addFromGallery, getPhotoTiles, seedPhotosTab } from './support/photos';

// The cached profiles belong to the headless shell, which has no camera.
const launchOptions = getLaunchOptions({ needsCamera: true });
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});
// Other launch options need another worker, and one is enough.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ page }) => {
  await page.goto(await seedPhotosTab(page));
});

test('the create menu leads to a photo from the webcam @desktop', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await pressControl(page, 'Create');
  await pressControl(page, 'Photo');
  await page.getByRole('heading', { name: 'Photos' }).waitFor();
  await pressControl(page, 'Camera');
  await pressControl(page, 'Take photo');

  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test('a denied camera is explained, and the gallery still works @desktop', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await pressControl(page, 'Camera');
  await expect(page.getByText('The browser blocks the camera.')).toBeVisible();

  await addFromGallery(page, { 'wall.jpg': createCameraJpeg() });
  await expect(getPhotoTiles(page)).toHaveCount(1);
});
