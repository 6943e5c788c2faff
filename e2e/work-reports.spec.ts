import { TEST_TIME_MS } from '@craftsman/domain/test/record-builders';
import {
  buildAppointmentFields,
  buildReportFields,
  buildTimeEntry,
} from '@craftsman/domain/test/site-builders';
import { countPixels, rasterizePdfPage, readPdfPages } from '@craftsman/paperwork/test/read-pdf';
import { captureDownload, fillFields, getField, goOffline, pressControl } from './support/actions';
import { expect, offlineTest, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';
import { completeSignature } from './support/signing';

const PIXELS_PER_MM = 4;

async function insertFirmWithReport(store, overrides = {}) {
  const { project } = await insertMinimalFirm(store);
  return store.insert('workReports', buildReportFields({ projectId: project.id, ...overrides }));
}

async function countInkPixels(pdfBytes, topMm, bottomMm) {
  const { data, width } = await rasterizePdfPage(pdfBytes, 1, PIXELS_PER_MM);
  const getOffset = (positionMm) => Math.round(positionMm * PIXELS_PER_MM) * width * 4;
  return countPixels(
    { data: data.subarray(getOffset(topMm), getOffset(bottomMm)) },
    [0, 0, 0],
    120,
  );
}

offlineTest('acceptance 6: signing locks a report and is shown in its PDF', async ({ page }) => {
  await page.clock.setSystemTime(TEST_TIME_MS);
  const { project } = await seedDevice(page, insertMinimalFirm);
  await goOffline(page, `/projects/${project.id}?tab=reports`);
  await pressControl(page, 'New report');
  await pressControl(page, 'Add worker');
  await fillFields(page, { Name: 'Luca Bianchi', 'Hourly rate': '95' });
  await pressControl(page, 'Save');
  await fillFields(page, { Hours: '4' });
  await pressControl(page, 'Other material');
  await fillFields(page, { Description: 'Abdeckvlies', Quantity: '2', Price: '31,00' });
  await pressControl(page, 'Sign');
  await completeSignature(page, 'Hans Keller');

  const { bytes } = await captureDownload(page, () => pressControl(page, 'Download PDF'));
  const [{ text, items }] = await readPdfPages(bytes);
  expect(text).toContain('Luca Bianchi 4 Std. 95.00 380.00');
  expect(text).toMatch(/442\.00 \D+Hans Keller \D+08\.01\.2027, 10:0\d/);
  const nameTop = items.find((item) => item.text.includes('Hans')).top;
  expect(await countInkPixels(bytes, nameTop - 18, nameTop - 4)).toBeGreaterThan(200);

  await pressControl(page, 'Back');
  await expect(page.getByText('can no longer be changed')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test("from Home, a report like yesterday's is signed in at most 6 taps @phone", async ({
  page,
}) => {
  await page.clock.setSystemTime(TEST_TIME_MS);
  await seedDevice(page, async (store) => {
    const { projectId } = await insertFirmWithReport(store, { date: '2027-01-07' });
    await store.insert('appointments', buildAppointmentFields({ projectId }));
  });
  await page.goto('/');
  await page.evaluate(() => {
    window.pointerDownCount = 0;
    window.addEventListener('pointerdown', () => window.pointerDownCount++, true);
  });
  await pressControl(page, 'Report');
  await pressControl(page, /^Same as last time Luca/);
  await pressControl(page, /^Same as last time Dispersion/);
  await pressControl(page, 'Sign');
  await completeSignature(page);

  const signatureStrokeCount = 1;
  const tapCount = (await page.evaluate(() => window.pointerDownCount)) - signatureStrokeCount;
  expect(tapCount).toBeLessThanOrEqual(6);
  const { bytes } = await captureDownload(page, () => pressControl(page, 'Download PDF'));
  const [{ text }] = await readPdfPages(bytes);
  expect(text).toMatch(/vom 08\.01\.2027 Wohnzimmer gestrichen .* 442\.00 \D+Regula Müller/);
});

test('a timer keeps running while the app is closed @phone', async ({ page }) => {
  await page.clock.setFixedTime(TEST_TIME_MS);
  const report = await seedDevice(page, insertFirmWithReport);
  await page.goto(`/reports/${report.id}`);
  await pressControl(page, 'Start timer');
  await expect(page.getByRole('timer')).toHaveText('4:00:00');

  await page.goto('about:blank');
  await page.clock.setFixedTime(TEST_TIME_MS + 150 * 60_000);
  await page.goto('/');
  await pressControl(page, /^Luca Bianchi/);
  await pressControl(page, 'Stop timer');
  await expect(getField(page, 'Hours')).toHaveValue('6.5');
});

test('hours that cannot be read block signing @phone', async ({ page }) => {
  const report = await seedDevice(page, insertFirmWithReport);
  await page.goto(`/reports/${report.id}`);
  await fillFields(page, { Hours: '7:75' });
  await pressControl(page, 'Sign');
  await expect(page.getByText('Check the marked fields before signing.')).toBeVisible();
  await expect(getField(page, 'Hours')).toHaveAccessibleDescription(/Enter a number/);
});

test('a chosen report becomes a draft invoice @desktop', async ({ page }) => {
  const report = await seedDevice(page, insertFirmWithReport);
  await page.goto(`/projects/${report.projectId}?tab=reports`);
  await pressControl(page, 'Invoice unbilled reports');
  await page.getByRole('checkbox', { name: /^Work report of/ }).click();
  await pressControl(page, 'Create invoice');
  await expect(page).toHaveURL(/\/invoices\//);
  await expect(page.getByText('477.80').first()).toBeVisible();
});

test("the month's hours are exported as CSV @desktop", async ({ page }) => {
  const timeEntries = [buildTimeEntry({ worker: '=Luca; Bianchi', hours: '7.5' })];
  await seedDevice(page, (store) => insertFirmWithReport(store, { timeEntries }));
  await page.goto('/team/hours?date=2027-02-01');
  await pressControl(page, 'Earlier');
  const file = await captureDownload(page, () => pressControl(page, 'Export as CSV'));
  expect(file.bytes.toString()).toContain(
    `"'=Luca; Bianchi";2027-01-08;Wohnung streichen;Wohnzimmer gestrichen;;;7.5;7.5`,
  );
});
