import { decodePdfQrCode, extractPdfText } from '@craftsman/paperwork/test/read-pdf';
import type { Page } from '@playwright/test';
import { captureDownload, chooseFiles, getControl, pressControl } from '../support/actions';

/** The month is March 2025, which starts its first week on Monday the 3rd. */
export async function setDayOfMonth(pages: Page[], day: number) {
  for (const page of pages) {
    await page.clock.setSystemTime(Date.UTC(2025, 2, day, 9) + Math.round(performance.now()));
  }
}

/** Runs `runActions` without a network, once the service worker has cached the app. */
export async function runOffline(page: Page, runActions: () => Promise<unknown>) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, {
    timeout: 60_000,
  });
  await page.context().setOffline(true);
  await runActions();
  await page.context().setOffline(false);
}

/** Presses an item of the sidebar or of the tab bar. */
export function openSection(page: Page, name: string) {
  return pressControl(page.getByRole('navigation'), name);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name })).click();
}

export function uploadFile(
  page: Page,
  controlName: string,
  name: string,
  content: string | Uint8Array,
) {
  const file = { name, mimeType: '', buffer: Buffer.from(content) };
  return chooseFiles(page, () => getControl(page, controlName).first().click(), [file]);
}

async function downloadPdf(page: Page) {
  return (await captureDownload(page, () => pressControl(page, 'PDF herunterladen'))).bytes;
}

export async function downloadPdfText(page: Page) {
  return extractPdfText(await downloadPdf(page));
}

export async function downloadSlip(page: Page) {
  const payload = await decodePdfQrCode(await downloadPdf(page));
  return { amount: payload[18], reference: payload[28] };
}

/** Opens the only quote from the table of a desktop. */
export async function openQuoteInOffice(office: Page) {
  await openSection(office, 'Offerten');
  await office.getByRole('row', { name: 'Regula Müller' }).getByRole('link').click();
}
