import { MAX_FILE_SIZE_BYTES } from '@craftsman/domain/records/file-asset';
import { buildPlanPdf } from '@craftsman/paperwork/test/build-plan-pdf';
import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import { countPixels } from '@craftsman/paperwork/test/read-pdf';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { saveAttachment } from '../apps/app/src/data/files/attachments';
import {
  captureDownload,
  chooseFiles,
  fillFields,
  getControl,
  goOffline,
  pressControl,
} from './support/actions';
import { expect, offlineTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

/** Red stripes of 0.35 mm. They blur to pink unless they are drawn at the zoomed resolution. */
const STRIPES = `1 0 0 rg ${Array.from({ length: 1685 }, (_, index) => `${2 * index} 0 1 2384 re`).join(' ')} f`;
const PLAN = { name: 'Plan.pdf', mime: 'application/pdf', bytes: buildPlanPdf([STRIPES]) };

function seedFile(page: Page, file = PLAN) {
  return seedDevice(page, async (store) => {
    const { project } = await insertMinimalFirm(store);
    const { id } = await saveAttachment(store, project.id, file);
    return { tabPath: `/projects/${project.id}?tab=files`, viewerPath: `/attachments/${id}` };
  });
}

async function findPlanCenter(page: Page) {
  const { x, y, width, height } = await page.locator('canvas').first().boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function decodeScreenshot(screenshot: Buffer) {
  const image = await loadImage(screenshot);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}

async function measureRedFraction(page: Page, origin: { x: number; y: number }) {
  const size = 100;
  const screenshot = await page.screenshot({ clip: { ...origin, width: size, height: size } });
  return countPixels(await decodeScreenshot(screenshot), [255, 0, 0], 5) / size ** 2;
}

offlineTest(
  'a batch names each bad file and imports the others',
  { tag: '@desktop' },
  async ({ page }, testInfo) => {
    await goOffline(page, (await seedFile(page)).tabPath);
    const contents = {
      'huge.pdf': Buffer.alloc(MAX_FILE_SIZE_BYTES + 1),
      'empty.pdf': '',
      'broken.pdf': '%PDF-1.7 and nothing else',
      'secret.pdf': buildPlanPdf([''], { isProtected: true }),
      'notes.txt': 'Neither a picture nor a PDF',
      'Schnitt.pdf': buildPlanPdf(['']),
      'Farbmuster.png': createSolidImage('red'),
    };
    for (const [name, content] of Object.entries(contents))
      await writeFile(testInfo.outputPath(name), content);
    const paths = Object.keys(contents).map((name) => testInfo.outputPath(name));
    await chooseFiles(page, () => pressControl(page, 'Add files'), paths);

    await expect(page.getByRole('alert')).toContainText(
      /huge.pdf is larger than 50 MB.*empty.pdf is empty.*broken.pdf is damaged.*secret.pdf is protected/s,
    );
    await pressControl(page, 'Close');
    await expect(page.getByRole('alert')).toContainText('notes.txt is damaged');
    await expect(getControl(page, /^Schnitt.*PDF/)).toBeVisible();
    await pressControl(page, /^Farbmuster.*PNG/);
    expect(await measureRedFraction(page, await findPlanCenter(page))).toBe(1);
  },
);

test('a renamed file downloads under its new name', { tag: '@phone' }, async ({ page }) => {
  await page.goto((await seedFile(page)).tabPath);
  await pressControl(page, 'Actions: Plan');
  await pressControl(page, 'Rename');
  await fillFields(page, { Name: 'Grundriss EG' });
  await pressControl(page, 'Save');
  await pressControl(page, 'Actions: Grundriss EG');

  const download = await captureDownload(page, () => pressControl(page, 'Download'));
  expect(download).toEqual({ name: 'Grundriss EG.pdf', bytes: Buffer.from(PLAN.bytes) });
});

test('deleting a file in the viewer returns to the tab', { tag: '@phone' }, async ({ page }) => {
  await page.goto((await seedFile(page)).viewerPath);
  await pressControl(page, 'Actions: Plan');
  await pressControl(page, 'Delete');

  await expect(page.getByText('No plans or files yet')).toBeVisible();
});

test('the viewer turns pages', { tag: '@desktop' }, async ({ page }) => {
  await page.goto(
    (await seedFile(page, { ...PLAN, bytes: buildPlanPdf(['', '', '']) })).viewerPath,
  );
  await pressControl(page, 'Next page');

  await expect(page.getByText('2 / 3')).toBeVisible();
});

test('an A0 plan is sharp after zooming with the wheel', { tag: '@desktop' }, async ({ page }) => {
  await page.goto((await seedFile(page)).viewerPath);
  const center = await findPlanCenter(page);
  await page.mouse.move(center.x, center.y);
  for (let step = 0; step < 15; step++) await page.mouse.wheel(0, -100);

  await expect.poll(() => measureRedFraction(page, center)).toBeGreaterThan(0.4);
});

test('an A0 plan is sharp after a pinch', { tag: '@phone' }, async ({ page, context }) => {
  await page.goto((await seedFile(page)).viewerPath);
  const { x, y } = await findPlanCenter(page);
  const session = await context.newCDPSession(page);
  const sendTouches = (type, offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await sendTouches('touchStart', [-4, 4]);
  for (const offset of [40, 80, 160]) await sendTouches('touchMove', [-offset, offset]);
  await sendTouches('touchEnd', []);

  await expect.poll(() => measureRedFraction(page, { x, y })).toBeGreaterThan(0.3);
});

test('an umlaut in a font that the PDF lacks is drawn correctly @phone', async ({ page }) => {
  const bytes = buildPlanPdf([
    'BT /F 2000 Tf 800 400 Td (\\374) Tj ET',
    'BT /Cid 2000 Tf 800 400 Td <0081> Tj ET',
  ]);
  await page.goto((await seedFile(page, { ...PLAN, bytes })).viewerPath);
  await expect(page.locator('canvas')).toHaveCount(2);

  const [expectedCount, actualCount] = await Promise.all(
    (await page.locator('canvas').all()).map(async (canvas) =>
      countPixels(await decodeScreenshot(await canvas.screenshot()), [0, 0, 0], 5),
    ),
  );
  expect(actualCount / expectedCount).toBeCloseTo(1, 1);
});
