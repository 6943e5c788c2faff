import { createTakeOffLine } from '@craftsman/domain/take-offs/take-off-line';
import { buildWallWithWindows, WALL_PAINT } from '@craftsman/domain/test/take-off-builders';
import { extractPdfText } from '@craftsman/paperwork/test/read-pdf';
import { createTakeOff } from '../apps/app/src/data/take-offs/take-offs';
import { captureDownload, getField, goOffline, pressControl } from './support/actions';
import { expect, offlineTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

async function insertFirmWithPaint(store) {
  return {
    ...(await insertMinimalFirm(store)),
    item: await store.insert('catalogItems', WALL_PAINT),
  };
}

async function openWallTakeOff(page) {
  const takeOff = await seedDevice(page, async (store) => {
    const { project, item } = await insertFirmWithPaint(store);
    const { id } = await createTakeOff(store, project.id);
    return store.update('takeOffs', id, buildWallWithWindows({ catalogItemId: item.id }).content);
  });
  await page.goto(`/take-offs/${takeOff.id}`);
}

async function fillLastLine(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await getField(page, label).last().fill(text);
}

function getTotal(page) {
  return page.getByRole('group', { name: 'Total excluding VAT' });
}

offlineTest(
  'acceptance 8: a wall less its windows is 12.6 m², priced from the catalogue',
  async ({ page, isMobile }) => {
    const { project } = await seedDevice(page, insertFirmWithPaint);
    await goOffline(page, `/projects/${project.id}?tab=takeOffs`);
    await pressControl(page, 'New take-off');
    await pressControl(page, 'Add line');
    await fillLastLine(page, { 'Length (m)': '5', 'Width (m)': '3' });
    await pressControl(page, /^Catalogue item:/);
    await pressControl(page, /^Wände streichen/);
    await pressControl(page, 'Add deduction');
    await fillLastLine(page, { 'Length (m)': '1,2', 'Width (m)': '1', Count: '2' });
    if (isMobile) await pressControl(page, 'Done');

    await expect(page.getByText('12.6 m²')).toHaveCount(2);
    await expect(getTotal(page)).toContainText('233.10');
    await pressControl(page, 'Back');
    await expect(page.getByRole('link', { name: /12\.6\sm².*233\.10/ })).toBeVisible();
  },
);

test('a take-off becomes a quote @phone', async ({ page }) => {
  await openWallTakeOff(page);
  await pressControl(page, 'Convert to quote');
  await expect(page).toHaveURL(/quotes/);
  await expect(page.getByText('252.00').first()).toBeVisible();
});

test('the PDF sheet shows the arithmetic @phone', async ({ page }) => {
  await openWallTakeOff(page);
  await pressControl(page, 'PDF');
  const { bytes } = await captureDownload(page, () => pressControl(page, 'Download PDF'));
  expect(await extractPdfText(bytes)).toContain('1.20 × 1.00 × 2');
});

test('undo restores a deleted area with its deduction @phone', async ({ page }) => {
  await openWallTakeOff(page);
  await pressControl(page, 'Actions: Nordwand');
  await pressControl(page.getByRole('dialog'), 'Delete');
  await expect(getTotal(page)).toContainText('0.00');
  await pressControl(page, 'Undo');
  await expect(getTotal(page)).toContainText('233.10');
});

test('a net area below 0 is flagged and blocks the conversion @desktop', async ({ page }) => {
  await openWallTakeOff(page);
  await fillLastLine(page, { Count: '13' });
  await expect(page.getByRole('table')).toContainText('The deductions are larger');
  await pressControl(page, 'Convert to quote');
  await expect(page.getByText('The deductions are larger')).toHaveCount(2);
  await expect(page).toHaveURL(/take-offs/);
});

test('Enter adds a line, and Tab moves through it @desktop', async ({ page }) => {
  await openWallTakeOff(page);
  await getField(page, 'Count').first().press('Enter');
  for (const text of ['Decke', '2', '5']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await expect(getTotal(page)).toContainText('418.10');
});

test('a long take-off shows the lines of all rooms @phone', async ({ page }) => {
  const takeOff = await seedDevice(page, async (store) => {
    const { project } = await insertMinimalFirm(store);
    const { id } = await createTakeOff(store, project.id);
    const rooms = ['Bad', 'Küche'].map((name) => ({ id: store.createId(), name }));
    const lines = rooms.flatMap((room) =>
      Array.from({ length: 15 }, () =>
        createTakeOffLine(store.createId(), room.id, { label: 'Wand' }),
      ),
    );
    return store.update('takeOffs', id, { rooms, lines });
  });
  await page.goto(`/take-offs/${takeOff.id}`);

  await expect(page.getByText('Wand', { exact: true })).toHaveCount(30);
});
