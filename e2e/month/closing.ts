import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { captureDownload, getControl, getField, pressControl } from '../support/actions';
import { expectAmount } from '../support/bookkeeping';
import { expect } from '../support/fixtures';
import { openSection, openTab } from './devices';

async function downloadArchive(office: Page, controlName: string | RegExp) {
  const { bytes } = await captureDownload(office, () => pressControl(office, controlName));
  return unzipSync(bytes);
}

export async function completeProject(phone: Page) {
  await phone.goto('/');
  await openSection(phone, 'Projekte');
  await pressControl(phone, /^Wohnung streichen/);
  await expectAmount(phone, 'Offeriert', '4558.67');
  await expectAmount(phone, 'Geleistet (36.5 Std.)', '3083.50');
  await expectAmount(phone, 'Ausgaben', '400.00');
  await expectAmount(phone, 'Verrechnet', '4804.25');
  await getField(phone, 'Status').selectOption('Abgeschlossen');
  await openTab(phone, 'Rapporte');
  await expect(getControl(phone, /Unterschrieben.*Verrechnet/)).toHaveCount(3);
  await openTab(phone, 'Dokumente');
  await expect(getControl(phone, /-2025-000/)).toHaveCount(3);
}

export async function checkHours(office: Page) {
  await openSection(office, 'Team');
  await pressControl(office, 'Stundenliste');
  await expect(getControl(office, /^Luca Bianchi 19\.5/)).toBeVisible();
  await expect(getControl(office, /^Nico Graf 17\s/)).toBeVisible();
}

export async function checkVat(office: Page) {
  await openSection(office, 'Journal');
  await expect(getControl(office, /CHF/)).toHaveCount(4);
  await openSection(office, 'Gewinn und MWST');
  await expectAmount(office, 'Umsatzsteuer', '389.14');
  // 32.40 on the receipt and 48.60 on the garage's bill
  await expectAmount(office, 'Vorsteuer', '81.00');
  await expectAmount(office, 'Geschuldete MWST', '308.14');
  const archive = await downloadArchive(office, /^Für das Treuhandbüro/);
  expect(Object.keys(archive).filter((path) => path.includes('/'))).toEqual([
    'Belege/2025-03-12 432.40 Farben Gerber AG.jpg',
    'Rechnungen/R-2025-0001 Regula Müller.pdf',
    'Rechnungen/R-2025-0002 Regula Müller.pdf',
  ]);
}

export async function createBackup(office: Page) {
  await openSection(office, 'Einstellungen');
  await pressControl(office, 'Sicherung');
  const archive = await downloadArchive(office, 'Jetzt sichern');
  // The office has never opened the phone's photo.
  expect(JSON.parse(strFromU8(archive['manifest.json'])).missingFileCount).toBe(0);
  await expect(office.getByText('Die letzte Sicherung ist von heute.')).toBeVisible();
}
