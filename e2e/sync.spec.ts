import { buildReportFields } from '@craftsman/domain/test/site-builders';
import { buildPlanPdf } from '@craftsman/paperwork/test/build-plan-pdf';
import { countPixels } from '@craftsman/paperwork/test/read-pdf';
import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import { createEmail } from '@craftsman/server/test/sign-in-by-mail';
import { duplicateDocument } from '../apps/app/src/data/documents/drafts';
import { chooseFiles, fillFields, getControl, goOffline, pressControl } from './support/actions';
import { insertFirmWithDraft } from './support/documents';
import { expect, twoDeviceTest as test } from './support/fixtures';
import { addFromGallery, decodePixels, getPhotoTiles } from './support/photos';
import { insertMinimalFirm, seedDevice } from './support/seed-device';
import { signInWithCode } from './support/sign-in';
import { completeSignature } from './support/signing';

/** Seeds `page` and adds its data to a new account, to which `otherPages` sign in. */
async function joinAccount(page, populateStore, ...otherPages) {
  const email = createEmail();
  const seed = await seedDevice(page, populateStore);
  await signInWithCode(page, email);
  await pressControl(page, 'Add to the account');
  await getControl(page, 'Synced').waitFor();
  for (const otherPage of otherPages) {
    await signInWithCode(otherPage, email);
    await getControl(otherPage, 'Synced').waitFor();
  }
  return seed;
}

async function editCustomer(page, textsByLabel) {
  await pressControl(page, 'Edit');
  await fillFields(page, textsByLabel);
  await pressControl(page, 'Save');
  await getControl(page, 'Edit').waitFor();
}

async function expectColor(element, color) {
  const countMatches = async () =>
    countPixels(await decodePixels(await element.screenshot()), color, 60);
  await expect.poll(countMatches).toBeGreaterThan(100);
}

test('acceptance 9: an offline edit reaches the web version within 30 s', async ({
  page,
  office,
}) => {
  const { customer } = await joinAccount(page, insertMinimalFirm, office);
  await office.goto(`/customers/${customer.id}`);
  await goOffline(page, `/customers/${customer.id}`);
  await editCustomer(page, { Phone: '079 555 01 02' });
  await expect(getControl(page, 'Offline, waiting: 1')).toBeVisible();

  await page.context().setOffline(false);

  await expect(office.getByText('079 555 01 02')).toBeVisible({ timeout: 30_000 });
  await expect(getControl(page, 'Synced')).toBeVisible();
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a photo, a plan and a signature open on the other device @phone', async ({
    page,
    office,
  }) => {
    async function insertFirmWithReport(store) {
      const { project } = await insertMinimalFirm(store);
      return store.insert('workReports', buildReportFields({ projectId: project.id }));
    }
    const { id, projectId } = await joinAccount(page, insertFirmWithReport, office);

    await page.goto(`/projects/${projectId}?tab=photos`);
    await addFromGallery(page, { 'wall.jpg': createSolidImage('#00FF00', 400, 300, 'jpeg') });
    await getPhotoTiles(page).waitFor();
    await page.getByRole('tab', { name: 'Files' }).click();
    const buffer = Buffer.from(buildPlanPdf(['1 0 0 rg 0 0 2000 2000 re f']));
    await chooseFiles(page, () => getControl(page, 'Add files').first().click(), [
      { name: 'Plan.pdf', mimeType: 'application/pdf', buffer },
    ]);
    await getControl(page, /^Plan /).waitFor();
    await page.goto(`/reports/${id}`);
    await pressControl(page, 'Sign');
    await completeSignature(page);

    await office.goto(`/projects/${projectId}?tab=photos`);
    await getPhotoTiles(office).click();
    await expectColor(office.getByRole('img', { name: 'Photo', exact: true }), [0, 255, 0]);
    await office.goto(`/projects/${projectId}?tab=files`);
    await pressControl(office, /^Plan /);
    await expectColor(office.locator('canvas').first(), [255, 0, 0]);
    await office.goto(`/reports/${id}`);
    await expectColor(office.getByLabel('Signature', { exact: true }), [0, 0, 0]);
  });

  test('an overwritten edit is shown with both values and restored @phone', async ({
    page,
    office,
  }) => {
    const { customer } = await joinAccount(page, insertMinimalFirm, office);
    for (const device of [page, office]) await device.goto(`/customers/${customer.id}`);
    await page.context().setOffline(true);
    await editCustomer(page, { Phone: '079 111' });
    await editCustomer(office, { Phone: '079 222' });
    await page.context().setOffline(false);

    await expect(getControl(office, 'Notices: 1')).toBeVisible();
    await pressControl(page, 'Show');
    await expect(page.getByRole('cell')).toHaveText([/Phone.?079 222/, /Phone.?079 111/]);
    await pressControl(page, 'Restore other version');

    await expect(office.getByText('079 111')).toBeVisible();
    await expect(getControl(office, 'Notices: 1')).toBeHidden();
  });

  test('fault 25: two tabs share one sync and issue different numbers @desktop', async ({
    page: firstTab,
    context,
  }) => {
    const drafts = await joinAccount(firstTab, async (store) => {
      const draft = await insertFirmWithDraft(store, { kind: 'invoice' });
      return [draft, await duplicateDocument(store, draft.id)];
    });
    const secondTab = await context.newPage();
    const tabs = [firstTab, secondTab];
    const secondTabRequests = [];
    secondTab.on('request', (request) => secondTabRequests.push(new URL(request.url()).pathname));
    for (const [index, tab] of tabs.entries()) {
      await tab.goto(`/export/${drafts[index].id}`);
      await getControl(tab, 'Synced').waitFor();
    }

    await context.setOffline(true);
    await Promise.all(tabs.map((tab) => pressControl(tab, 'Mark as sent')));
    for (const tab of tabs) {
      await expect(getControl(tab, 'Offline, waiting: 2')).toBeVisible();
      await pressControl(tab, 'Invoices');
      for (const sequence of ['0001', '0002'])
        await expect(getControl(tab, new RegExp(`-${sequence}`))).toBeVisible();
    }
    expect(secondTabRequests).not.toContain('/sync');

    await firstTab.close();
    await context.setOffline(false);
    await expect(getControl(secondTab, 'Synced')).toBeVisible();
    expect(secondTabRequests).toContain('/sync/documents');
  });
});
