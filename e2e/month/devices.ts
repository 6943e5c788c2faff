import { decodePdfQrCode, extractPdfText } from '@craftsman/paperwork/test/read-pdf';
import type { Page } from '@playwright/test';
import {
  captureDownload,
  chooseFiles,
  disconnectNetwork,
  getControl,
  pressControl,
} from '../support/actions';

/** Sets the clocks to `day` of March 2025. The elapsed time is added, so no clock goes back. */
export async function setDayOfMonth(pages: Page[], day: number) {
  for (const page of pages) {
    await page.clock.setSystemTime(Date.UTC(2025, 2, day, 9) + Math.round(performance.now()));
  }
}

/** Runs `runActions` without a network, and then waits until their records and files are sent. */
export async function runOffline(page: Page, runActions: () => Promise<unknown>) {
  await disconnectNetwork(page);
  await runActions();
  await getControl(page, /^Offline, pendent/).waitFor();
  await page.context().setOffline(false);
  await getControl(page, 'Synchronisiert').waitFor({ timeout: 30_000 });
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
