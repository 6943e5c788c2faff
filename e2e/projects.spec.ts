import { fillFields, getControl, getField, pressControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

test('the customer picker creates a missing customer @phone', async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/projects/new');
  await fillFields(page, { Title: 'Fassade' });
  await pressControl(page, /^Customer:/);
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('searchbox').fill('Beat Zaugg');
  await pressControl(dialog, 'New customer');
  await fillFields(dialog, { Street: 'Dorfplatz', Town: 'Worb' });
  await pressControl(dialog, 'Save');

  await expect(getField(page, 'Site address')).toHaveValue('Dorfplatz, Worb');
  await pressControl(page, 'Save');
  await expect(getControl(page, 'Beat Zaugg Customer')).toBeVisible();
});

test('a finished project moves to the Done list @desktop', async ({ page }) => {
  const { project } = await seedDevice(page, insertMinimalFirm);
  await page.goto(`/projects/${project.id}`);
  await getField(page, 'Status').getByRole('radio', { name: 'Done' }).click();
  await expect(page.getByText('No projects here')).toBeVisible();
  await getField(page, 'Filter').getByRole('radio', { name: 'Done' }).click();
  await expect(getControl(page, /Wohnung streichen/)).toBeVisible();
});
