import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import type { Page } from '@playwright/test';
import { fillFields, getControl, getField, pressControl } from '../support/actions';
import { expect } from '../support/fixtures';
import { dragAcross } from '../support/photos';
import { completeSignature } from '../support/signing';
import { downloadPdfText, openSection, openTab, pressOption, uploadFile } from './devices';

const CREW = ['Luca Bianchi', 'Nico Graf'];
const PHOTO = createSolidImage('#D8D2C4', 800, 600, 'jpeg');

export async function planJob(office: Page) {
  await openSection(office, 'Agenda');
  await pressControl(office, 'Neuer Termin');
  await pressControl(office, /^Projekt:/);
  await pressControl(office, /^Wohnung streichen/);
  await pressOption(office, 'Ganztägig');
  await fillFields(office, { Ende: '2025-03-12' });
  for (const name of CREW) await pressOption(office, name);
  await pressControl(office, 'Speichern');
  await expect(office.getByTestId('appointment-bar')).toHaveCount(2);
}

export async function waitForJob(phone: Page) {
  await phone.goto('/');
  await expect(getControl(phone, 'Rapport')).toBeVisible();
}

async function openTodaysReport(phone: Page) {
  await phone.goto('/');
  await pressControl(phone, 'Rapport');
}

async function addHours(phone: Page, name: string, hours: string) {
  await pressControl(phone, 'Mitarbeiter hinzufügen');
  await pressControl(phone.getByRole('dialog'), new RegExp(`^${name}`));
  await fillFields(phone.getByRole('group', { name }), { Stunden: hours });
}

async function addMaterial(phone: Page, name: RegExp, quantity: string) {
  await pressControl(phone, 'Aus dem Katalog');
  await pressControl(phone.getByRole('dialog'), name);
  await fillFields(phone, { Menge: quantity });
}

async function signReport(phone: Page) {
  await pressControl(phone, 'Unterschreiben');
  await completeSignature(phone);
}

export async function reportFirstDay(phone: Page) {
  await openTodaysReport(phone);
  await fillFields(phone, { 'Ausgeführte Arbeiten': 'Decken und Wände gestrichen' });
  await pressControl(phone, /^Geplant/);
  for (const name of CREW)
    await fillFields(phone.getByRole('group', { name }), { Stunden: '8:30' });
  await addMaterial(phone, /^Dispersion/, '25');
  await signReport(phone);
  // 8.5 h × (95.00 + 45.00) + 25 l × 8.90
  expect(await downloadPdfText(phone)).toMatch(/vom 10\.03\.2025.*1.412\.50/);
}

export async function documentDefect(phone: Page) {
  await phone.goto('/');
  await pressControl(phone, 'Projekt');
  await openTab(phone, 'Fotos');
  await uploadFile(phone, 'Galerie', 'wand.jpg', PHOTO);
  await pressControl(phone, /^Foto,/);
  await fillFields(phone, { Bildlegende: 'Riss im Putz' });
  await pressOption(phone, 'Mangel');
  await pressControl(phone, 'Markieren');
  await pressOption(phone, 'Pfeil');
  await dragAcross(
    phone.getByRole('img', { name: /^(Foto|Riss im Putz)$/ }),
    [0.2, 0.8],
    [0.6, 0.3],
  );
  await pressControl(phone, 'Fertig');
  await getField(phone, 'Bildlegende').waitFor();
  await pressControl(phone, 'Zurück');

  await pressControl(phone, 'Fotobericht');
  await pressControl(phone, 'Alle auswählen');
  await pressControl(phone, 'Bericht erstellen');
  expect(await downloadPdfText(phone)).toContain('Riss im Putz');
}

export async function repeatReport(phone: Page) {
  await openTodaysReport(phone);
  await pressControl(phone, /^Wie letztes Mal Luca/);
  await pressControl(phone, /^Wie letztes Mal Dispersion/);
  await signReport(phone);
  expect(await downloadPdfText(phone)).toMatch(/vom 11\.03\.2025.*1.412\.50/);
}

export async function bookReceipt(phone: Page) {
  await phone.goto('/');
  await openSection(phone, 'Erstellen');
  await pressControl(phone, 'Beleg');
  await uploadFile(phone, 'Datei', 'kassenzettel.jpg', PHOTO);
  await getControl(phone, /kassenzettel/).waitFor();
  await fillFields(phone, { 'Betrag inkl. MWST': '432,40', Lieferant: 'Farben Gerber AG' });
  await pressControl(phone, /^Projekt:/);
  await pressControl(phone, /^Wohnung streichen/);
  await pressControl(phone, 'Speichern');
  await phone.waitForURL('/');
}

export async function reportExtraWork(phone: Page) {
  await openTodaysReport(phone);
  await fillFields(phone, { 'Ausgeführte Arbeiten': 'Riss im Putz gespachtelt' });
  await addHours(phone, 'Luca Bianchi', '2,5');
  await addMaterial(phone, /^Spachtelmasse/, '5');
  await pressOption(phone, 'Zusatzarbeit');
  await signReport(phone);
  // 2.5 h × 95.00 + 5 kg × 4.20
  expect(await downloadPdfText(phone)).toMatch(/vom 12\.03\.2025.*258\.50/);
}
