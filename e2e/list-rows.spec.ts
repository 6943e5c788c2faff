import { buildPlanPdf } from '@craftsman/paperwork/test/build-plan-pdf';
import { saveAttachment } from '../apps/app/src/data/files/attachments';
import { enqueueFiles } from '../apps/app/src/data/files/transfer-queues';
import { saveNotices } from '../apps/app/src/data/notices/notices';
import { getControl } from './support/actions';
import { expect, test } from './support/fixtures';
import { insertMinimalFirm, seedDevice } from './support/seed-device';

test('a record that the server refused is marked @phone', async ({ page }) => {
  await seedDevice(page, async (store) => {
    const { customer } = await insertMinimalFirm(store);
    const rejection = {
      id: 'rejection',
      type: 'rejected',
      collection: 'customers',
      lost: customer,
    };
    await saveNotices(store, [{ ...rejection, replacedValues: null, problems: [], timeMs: 0 }]);
  });
  await page.goto('/customers');

  await expect(getControl(page, /Regula Müller/)).toContainText('Not synced');
});

test('a file whose upload failed is marked @phone', async ({ page }) => {
  const projectId = await seedDevice(page, async (store) => {
    const { project } = await insertMinimalFirm(store);
    const plan = { name: 'Plan.pdf', mime: 'application/pdf', bytes: buildPlanPdf(['']) };
    const { id } = await saveAttachment(store, project.id, plan);
    await enqueueFiles(store, 'upload/failed', [id]);
    return project.id;
  });
  await page.goto(`/projects/${projectId}?tab=files`);

  await expect(getControl(page, /^Plan/)).toContainText('Upload failed');
});

test("a row's icon is hidden from screen readers @phone", async ({ page }) => {
  await seedDevice(page, insertMinimalFirm);
  await page.goto('/projects');

  const icon = getControl(page, /^Wohnung streichen/).locator('svg');
  await expect(icon).toHaveAttribute('aria-hidden', 'true');
});
