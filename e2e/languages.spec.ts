import { readFile } from 'node:fs/promises';
import { buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { LANGUAGES } from '@craftsman/i18n/languages';
import { loadTranslator } from '@craftsman/i18n/translator';
import { createEmail } from '@craftsman/server/test/sign-in-by-mail';
import { fillFields, getControl, getField, goOffline, pressControl } from './support/actions';
import { expect, offlineTest, test } from './support/fixtures';
import { findLayoutProblems } from './support/layout-problems';
import { getMailPath } from './support/mailbox';
import { switchLanguage } from './support/navigation';
import { openSampleApp } from './support/sample-app';
import { MAIN_SCREENS } from './support/screens';
import { insertMinimalFirm, seedDevice } from './support/seed-device';
import { collectProblems } from './support/visit-screens';

const SHARD_COUNT = 2;

async function pickLanguage(page, fieldName: string, search: string) {
  await pressControl(page, fieldName);
  await page.getByRole('dialog').locator('input').fill(search);
  await page.keyboard.press('Enter');
}

test.use({ viewport: { width: 360, height: 740 } });

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`the main screens fit in every language, shard ${shardIndex + 1} @phone`, async ({
    page,
  }) => {
    test.slow();
    const app = await openSampleApp(page);
    // The checks read the layout only, and painting would take much of the time.
    await page.evaluate(() => (document.body.style.opacity = '0'));

    async function findProblemsInEveryLanguage() {
      const problems = [];
      for (const { code } of LANGUAGES) {
        await switchLanguage(page, code);
        for (const problem of await findLayoutProblems(page, app.userTexts))
          problems.push(`${code}: ${problem}`);
      }
      return problems;
    }

    const screens = MAIN_SCREENS.filter((_, index) => index % SHARD_COUNT === shardIndex);
    expect(await collectProblems(app, screens, findProblemsInEveryLanguage)).toEqual([]);
  });
}

test('the layout check reports each kind of problem @phone', async ({ page }) => {
  await page.setContent(`
    <html lang="de">
    <p>common.save</p>
    <p style="width: 40px; overflow: hidden">Zahlungserinnerung</p>
    <p style="width: 40px; overflow-wrap: break-word">Schlussrechnung</p>
    <button style="width: 40px"><p style="width: 200px">Offerte</p></button>
    <div style="overflow: auto"><hr style="width: 2000px"></div>`);
  expect(await findLayoutProblems(page)).toEqual([
    'raw key: common.save',
    'truncated: Zahlungserinnerung',
    'broken word: Schlussrechnung',
    'overflow: Offerte',
    'sideways scroll: ',
  ]);
});

offlineTest('a language that is chosen offline sorts by its alphabet @phone', async ({ page }) => {
  await seedDevice(page, async (store) => {
    await insertMinimalFirm(store);
    for (const name of ['Ängström', 'Zeller'])
      await store.insert('customers', buildCustomerFields({ name }));
  });
  await goOffline(page, '/settings/language');
  await pickLanguage(page, 'Language: English', 'swed');
  await page.goto('/customers');

  await expect(page.getByRole('heading', { name: 'Kunder' })).toBeVisible();
  await expect(getControl(page, /Ängström|Zeller/)).toHaveText([/Zeller/, /Ängström/]);
});

test.describe('on a device in French', () => {
  test.use({ locale: 'fr-CH' });

  test('the sign-in mail is in the language that the user picked @phone', async ({ page }) => {
    const { t } = await loadTranslator('pt');
    const email = createEmail();
    await page.goto('/onboarding');
    await pickLanguage(page, 'Langue: Français', 'portugues');
    await pressControl(page, t('onboarding.signIn'));
    await pressControl(page, t('account.modes.code'));
    await fillFields(page, { [t('fields.email')]: email });
    await pressControl(page, t('account.sendCode'));
    await getField(page, t('account.code')).waitFor();

    const mail = JSON.parse(await readFile(getMailPath(email), 'utf8'));
    expect(mail.text).toContain(t('signInMail.code'));
  });
});
