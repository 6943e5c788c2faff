import { getControl } from './support/actions';
import { insertFirmWithDraft } from './support/documents';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

/** Presses Tab `count` times, and describes each element that gets the focus. */
async function listTabStops(page, count: number) {
  const stops = [];
  while (stops.length < count) {
    await page.keyboard.press('Tab');
    const stop = await page.evaluate(() => ({
      name: document.activeElement.ariaLabel,
      hasOutline: getComputedStyle(document.activeElement).outlineStyle !== 'none',
      isInDialog: document.activeElement.closest('[role=dialog]') !== null,
    }));
    stops.push(stop);
  }
  return stops;
}

test('the focus passes visibly through a form in reading order @desktop', async ({ page }) => {
  await page.goto('/onboarding/company');
  await page.getByLabel('Company name').focus();
  const expectedNames = ['Street', 'No.', 'Postcode', 'Town', 'Country'];
  expect(await listTabStops(page, expectedNames.length)).toMatchObject(
    expectedNames.map((name) => ({ name, hasOutline: true })),
  );
});

test('the focus follows a navigation @desktop', async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/settings');
  await getControl(page, 'Projects').press('Enter');
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeFocused();
  await getControl(page, /Wohnung streichen/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Wohnung streichen' })).toBeFocused();
  await page.getByRole('tab', { name: 'Photos' }).press('Space');
  await expect(page.getByRole('tab', { name: 'Photos', selected: true })).toBeFocused();
});

test('a dialog holds the focus and returns it @phone', async ({ page }) => {
  const draft = await seedDevice(page, insertFirmWithDraft);
  await page.goto(`/quotes/${draft.id}`);
  for (const name of ['More actions', 'Sign']) {
    const opener = getControl(page, name);
    await opener.press('Enter');
    await page.getByRole('dialog').waitFor();
    expect((await listTabStops(page, 10)).filter((stop) => !stop.isInDialog)).toEqual([]);
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();
  }
});
