import { buildPlanPdf } from '@craftsman/paperwork/test/build-plan-pdf';
import type { Page } from '@playwright/test';
import { fillFields, getControl, getField, pressControl } from '../support/actions';
import { expectAmount } from '../support/bookkeeping';
import { expect } from '../support/fixtures';
import { completeSignature } from '../support/signing';
import {
  downloadPdfText,
  openQuoteInOffice,
  openSection,
  openTab,
  pressOption,
  uploadFile,
} from './devices';

export async function planSiteVisit(office: Page) {
  await pressControl(office, 'Neues Projekt');
  await fillFields(office, { Titel: 'Wohnung streichen' });
  await pressControl(office, /^Kunde:/);
  await pressControl(office, /Regula Müller/);
  await pressControl(office, 'Speichern');

  await pressControl(office, 'Neuer Termin');
  await pressOption(office, 'Besichtigung');
  await fillFields(office, { Beginn: '2025-03-04', Von: '10:00' });
  await pressOption(office, 'Peter Aebi');
  await pressControl(office, 'Speichern');

  await openTab(office, 'Dateien');
  await uploadFile(
    office,
    'Dateien hinzufügen',
    'Grundriss.pdf',
    buildPlanPdf(['20 w 300 300 2000 1500 re S']),
  );
  await expect(getControl(office, /^Grundriss /)).toBeVisible();
}

export async function openPlan(phone: Page) {
  await phone.goto('/');
  await pressControl(phone, 'Projekt');
  await openTab(phone, 'Dateien');
  await pressControl(phone, /^Grundriss /);
  await expect(phone.locator('canvas').first()).toBeVisible();
  await pressControl(phone, 'Zurück');
}

async function chooseCatalogItem(phone: Page, name: RegExp) {
  await pressControl(phone, /^Katalogartikel:/);
  await pressControl(phone.getByRole('dialog').last(), name);
}

export async function measureRooms(phone: Page) {
  await openTab(phone, 'Ausmasse');
  await pressControl(phone, 'Neues Ausmass');
  await fillFields(phone, { Raum: 'Wohnen und Schlafen' });
  await pressControl(phone, 'Position hinzufügen');
  await fillFields(phone, { 'Länge (m)': '58,4', 'Breite (m)': '2,5', Beschreibung: 'Wände' });
  await chooseCatalogItem(phone, /^Wände streichen/);
  await pressControl(phone, 'Abzug hinzufügen');
  await fillFields(phone.getByRole('group', { name: 'Abzug' }), {
    Abzug: 'Fenster',
    'Länge (m)': '1,4',
    'Breite (m)': '1,2',
    Anzahl: '6',
  });
  await pressControl(phone, 'Nächste Position');
  await fillFields(phone, { 'Länge (m)': '12,4', 'Breite (m)': '5,2' });
  await chooseCatalogItem(phone, /^Decke streichen/);
  await pressControl(phone, 'Fertig');

  await pressControl(phone, 'Raum hinzufügen');
  await getField(phone, 'Raum').nth(1).fill('Korridor');
  await getControl(phone, 'Position hinzufügen').nth(1).click();
  await pressOption(phone, 'Stück');
  await fillFields(phone, { Anzahl: '4' });
  await chooseCatalogItem(phone, /^Türe lackieren/);
  await pressControl(phone, 'Fertig');
  // (146 − 10.08) m² × 18.50 + 64.48 m² × 21.00 + 4 × 145.00
  await expectAmount(phone, 'Total exkl. MWST', '4448.60');

  await pressControl(phone, 'PDF');
  expect(await downloadPdfText(phone)).toMatch(/1\.40 × 1\.20 × 6.*135\.92.*4.448\.60/);
  await pressControl(phone, 'Zurück');
  await pressControl(phone, 'In Offerte umwandeln');
  await expectAmount(phone, 'Total', '4808.95');
}

export async function completeQuote(office: Page) {
  await openQuoteInOffice(office);
  await pressControl(office, 'Neue Position');
  await fillFields(office.getByRole('row').last(), {
    Beschreibung: 'Abdecken und Reinigen',
    Preis: '350.–',
  });
  await fillFields(office, { 'Gesamtrabatt %': '5' });
  // (4448.60 + 350.00) × 0.95 = 4558.67, plus 369.25 VAT
  await expectAmount(office, 'Total', '4927.90');
  await pressControl(office, 'Exportieren');
  expect(await downloadPdfText(office)).toMatch(/4.558\.67.*369\.25.*4.927\.90/);
  await pressControl(office, 'Zurück');
}

export async function openQuote(phone: Page) {
  await phone.goto('/');
  await openSection(phone, 'Finanzen');
  await pressControl(phone, /^Offerten ohne Antwort/);
  await pressControl(phone, /Regula Müller.*4.927\.90/);
}

export async function signQuote(phone: Page) {
  await pressControl(phone, 'Unterschreiben');
  await completeSignature(phone);
  await expect(phone.getByText('Diese Offerte ist unterschrieben')).toBeVisible();
}
