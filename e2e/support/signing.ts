import { loadTranslator } from '@craftsman/i18n/translator';
import type { Page } from '@playwright/test';
import { getField, pressControl } from './actions';

async function drawSignature(page: Page, padLabel: string) {
  const pad = page.getByRole('dialog').getByRole('img', { name: padLabel, exact: true });
  await pad.hover({ position: { x: 40, y: 80 } });
  const box = await pad.boundingBox();
  await page.mouse.down();
  for (let index = 1; index <= 6; index += 1) {
    await page.mouse.move(box.x + 40 + index * 35, box.y + (index % 2 === 0 ? 90 : 30));
  }
  await page.mouse.up();
}

/** Completes the open signature sheet, which is shown in the customer's `language`. */
export async function completeSignature(page: Page, signerName = 'Regula Müller', language = 'de') {
  const { t } = await loadTranslator(language);
  const sheet = page.getByRole('dialog');
  await getField(sheet, t('signing.signerName')).fill(signerName);
  await drawSignature(page, t('signing.signature'));
  await pressControl(sheet, t('signing.confirm'));
  await sheet.waitFor({ state: 'hidden' });
}
