import { TEST_TIME_MS } from '@craftsman/domain/test/record-builders';
import { buildAppointmentFields, buildWorkerFields } from '@craftsman/domain/test/site-builders';
import {
  captureDownload,
  fillFields,
  getControl,
  getField,
  goOffline,
  pressControl,
} from './support/actions';
import { getLaunchOptions } from './support/chromium';
import { collectViolations, expect, offlineTest, test } from './support/fixtures';
import { completeOnboarding } from './support/onboarding';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

const BAR_MARGIN = 2;

function getDayCell(page, dateText) {
  return page.getByRole('radio', { name: new RegExp(`\\b${dateText}`) });
}

async function expectBarToSpan(page, firstDateText, lastDateText) {
  const bar = await page.getByTestId('appointment-bar').boundingBox();
  const firstCell = await getDayCell(page, firstDateText).boundingBox();
  const lastCell = await getDayCell(page, lastDateText).boundingBox();
  expect(bar.x).toBeCloseTo(firstCell.x + BAR_MARGIN, 0);
  expect(bar.x + bar.width).toBeCloseTo(lastCell.x + lastCell.width - BAR_MARGIN, 0);
  expect(bar.y).toBeGreaterThan(firstCell.y);
  expect(bar.y).toBeLessThan(firstCell.y + firstCell.height);
}

/** The appointment "Wände streichen" has the worker Luca Bianchi, on 8 January 2027 from 8 to 12. */
async function insertBookedFirm(store, overrides = {}) {
  await insertMinimalFirm(store);
  const worker = await store.insert('workers', buildWorkerFields());
  const fields = buildAppointmentFields({ workerIds: [worker.id], ...overrides });
  return store.insert('appointments', fields);
}

offlineTest(
  'acceptance 1: a customer, a project and a 3-day bar survive a restart',
  async ({ playwright, baseURL }, testInfo) => {
    async function runInBrowser(runSteps) {
      const context = await playwright.chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        { ...getLaunchOptions(), baseURL },
      );
      const violations = collectViolations(context, baseURL);
      await runSteps(await context.newPage()).finally(() => context.close());
      expect(violations).toEqual([]);
    }

    await runInBrowser(async (page) => {
      await page.goto('/');
      await goOffline(page, '/');
      await completeOnboarding(page);

      await pressControl(page, 'New project');
      await fillFields(page, { Title: 'Fassade' });
      await pressControl(page, /^Customer:/);
      const dialog = page.getByRole('dialog');
      await pressControl(dialog, 'New customer');
      await fillFields(dialog, { Name: 'Beat Zaugg' });
      await pressControl(dialog, 'Save');
      await dialog.waitFor({ state: 'hidden' });
      await pressControl(page, 'Save');

      await pressControl(page, 'New appointment');
      await page.getByRole('checkbox', { name: 'All day' }).click();
      await fillFields(page, { Start: '2027-07-12', End: '2027-07-14' });
      await pressControl(page, 'Save');
      await page.getByRole('heading', { name: 'Fassade' }).waitFor();
    });

    await runInBrowser(async (page) => {
      await page.context().setOffline(true);
      await page.goto('/?date=2027-07-13');
      await expectBarToSpan(page, '12 July', '14 July');
      await pressControl(page, 'Project');
      await pressControl(page, 'Beat Zaugg Customer');
      await expect(page.getByRole('heading', { name: 'Beat Zaugg' })).toBeVisible();
    });
  },
);

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an all-day appointment keeps its days @desktop', async ({ page }) => {
    const time = { start: '2027-07-12T00:00', end: '2027-07-14T00:00', allDay: true };
    await seedDevice(page, (store) => insertBookedFirm(store, time));
    await page.goto('/?date=2027-07-01');
    await expectBarToSpan(page, '12 July', '14 July');
  });
});

test('saving a summer appointment in winter does not shift it @desktop', async ({ page }) => {
  const time = { start: '2027-03-29T07:30', end: '2027-03-29T12:00' };
  await page.clock.setSystemTime(TEST_TIME_MS);
  await seedDevice(page, (store) => insertBookedFirm(store, time));
  await page.goto('/?view=week&date=2027-03-29');
  for (const notes of ['first', 'second', 'third']) {
    await pressControl(page, /^Wände streichen/);
    await fillFields(page, { Notes: notes });
    await pressControl(page, 'Save');
  }
  await expect(getControl(page, /^Wände streichen.*07:30 – 12:00/)).toBeVisible();
});

test('an end before the start is refused at its field @phone', async ({ page }) => {
  const appointment = await seedDevice(page, insertBookedFirm);
  await page.goto(`/appointments/${appointment.id}`);
  await fillFields(page, { Until: '07:00' });
  await pressControl(page, 'Save');
  await expect(getField(page, 'End')).toHaveAccessibleDescription('The end is before the start.');
});

test('a double booking is flagged and can still be saved @phone', async ({ page }) => {
  await seedDevice(page, insertBookedFirm);
  await page.goto('/?date=2027-01-20');
  await getDayCell(page, '8 January').click();
  await pressControl(page, 'New appointment');
  await fillFields(page, { Title: 'Abnahme' });
  await page.getByRole('checkbox', { name: 'Luca Bianchi' }).click();
  await expect(page.getByText('Luca Bianchi is already booked: Wände streichen')).toBeVisible();
  await pressControl(page, 'Save');
  await expect(page.getByText('Double booking')).toHaveCount(2);
});

test('the worker filter applies to the calendar and its export @desktop', async ({ page }) => {
  await seedDevice(page, async (store) => {
    await insertBookedFirm(store);
    await store.insert('appointments', buildAppointmentFields({ title: 'Büro' }));
  });
  await page.goto('/?date=2027-01-20');
  await page.getByRole('radio', { name: 'Luca Bianchi' }).click();
  await expect(page.getByTestId('appointment-bar')).toHaveText([/Wände streichen/]);
  await pressControl(page, 'More actions');
  const file = await captureDownload(page, () => pressControl(page, /^Export to calendar/));
  expect(file.bytes.toString().match(/SUMMARY:.*/g)).toEqual(['SUMMARY:Wände streichen']);
});

test('a swipe turns to the next month @phone', async ({ page }) => {
  await seedDevice(page, insertBookedFirm);
  await page.goto('/?date=2027-01-20');
  const { x, y } = await getDayCell(page, '16 January').boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, type] of ['touchStart', 'touchMove', 'touchMove', 'touchMove'].entries()) {
    const touchPoints = [{ x: x + 20 - index * 50, y: y + 20 }];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('heading', { name: 'February 2027', exact: true })).toBeVisible();
});

test("one tap on today's appointment opens the route to the site @phone", async ({ page }) => {
  await page.clock.setSystemTime(TEST_TIME_MS);
  await seedDevice(page, async (store) => {
    const { project } = await insertMinimalFirm(store);
    await store.insert('appointments', buildAppointmentFields({ projectId: project.id }));
  });
  await page.goto('/');
  await page.evaluate(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await pressControl(page, 'Route');
  expect(decodeURIComponent(await page.evaluate(() => window.openedUrl))).toContain(
    'directions?to=Lindenweg 5b, 3600 Thun',
  );
});

test('stepping beyond the adjacent months shows their appointments @phone', async ({ page }) => {
  await seedDevice(page, insertBookedFirm);
  await page.goto('/?date=2026-10-08');
  await getControl(page, 'Later').click({ clickCount: 3 });
  await expectBarToSpan(page, '8 January', '8 January');
});
