import { ORDINARY_IBAN, QR_IBAN } from '@craftsman/domain/test/record-builders';
import { buildXlsx } from '@craftsman/paperwork/test/import-files';
import { createSolidImage } from '@craftsman/paperwork/test/render-pdf';
import type { Page } from '@playwright/test';
import { fillFields, getControl, getField, pressControl } from '../support/actions';
import { expect } from '../support/fixtures';
import { readSignInMail } from '../support/mailbox';
import { openSection, uploadFile } from './devices';

const PASSWORD = 'Pinsel und Roller 25';

const CUSTOMERS_CSV = `Vorname;Nachname;Firma;Strasse;PLZ;Ort;Telefon;E-Mail
Regula;Müller;;Lindenweg 5b;3600;Thun;079 555 01 02;regula.mueller@example.org
Jörg;Näf;Näf Immobilien AG;Seestrasse 12;3700;Spiez;033 555 03 04;
Beat;Zaugg;;Dorfplatz 1;3110;Münsingen;;`;

const PRICE_LIST = [
  ['Artikelnummer', 'Bezeichnung', 'Einheit', 'Preis'],
  ['101', 'Wände streichen, 2 Anstriche', 'm2', 18.5],
  ['102', 'Decke streichen, 2 Anstriche', 'm2', 21],
  ['201', 'Türe lackieren, beidseitig', 'Stk.', 145],
  ['901', 'Dispersion weiss', 'l', 8.9],
  ['902', 'Spachtelmasse', 'kg', 4.2],
];

const HOURLY_RATES = {
  'Peter Aebi': '110',
  'Luca Bianchi': '95',
  'Ana Ferreira': '95',
  'Nico Graf': '45',
};

export async function setUpCompany(office: Page) {
  await office.goto('/');
  await pressControl(office, 'Meine Firma einrichten');
  await fillFields(office, {
    Firmenname: 'Malerei Aebi GmbH',
    Strasse: 'Gerbergasse',
    'Nr.': '9',
    PLZ: '3011',
    Ort: 'Bern',
    Telefon: '031 555 10 20',
  });
  await uploadFile(office, 'Logo wählen', 'logo.png', createSolidImage('#B5432A', 300, 100));
  await office.getByRole('img', { name: 'Logo' }).first().waitFor();
  await pressControl(office, 'Weiter');
  await fillFields(office, { IBAN: ORDINARY_IBAN, 'QR-IBAN': QR_IBAN });
  await pressControl(office, 'Weiter');
  await fillFields(office, { 'MWST-Nummer': 'CHE-106.017.086' });
  await pressControl(office, 'Abschliessen');

  await openSection(office, 'Einstellungen');
  await pressControl(office, 'Fristen und Texte');
  await fillFields(office, { 'Zahlungsfrist in Tagen': '10' });
  await pressControl(office, 'Speichern');
  await expect(office.getByText('Gespeichert')).toBeVisible();
}

export async function importLists(office: Page) {
  await openSection(office, 'Kunden');
  await pressControl(office, 'Kunden importieren');
  await uploadFile(office, 'Datei wählen', 'Kunden.csv', Buffer.from(CUSTOMERS_CSV, 'latin1'));
  await pressControl(office, 'Jetzt importieren');
  await pressControl(office, 'Liste anzeigen');
  await expect(getControl(office, /Näf Immobilien AG/)).toBeVisible();

  await openSection(office, 'Katalog');
  await pressControl(office, 'Preisliste importieren');
  await uploadFile(office, 'Datei wählen', 'Preise.xlsx', buildXlsx({ Preise: PRICE_LIST }));
  await pressControl(office, 'Jetzt importieren');
  await pressControl(office, 'Liste anzeigen');
  await expect(getControl(office, /^Türe lackieren.*145\.00/)).toBeVisible();
}

export async function addWorkers(office: Page) {
  await openSection(office, 'Team');
  for (const [name, rate] of Object.entries(HOURLY_RATES)) {
    await getControl(office, 'Neuer Mitarbeiter').first().click();
    await fillFields(office, { Name: name, Stundenansatz: rate });
    await pressControl(office, 'Speichern');
    await getField(office, 'Name').waitFor({ state: 'hidden' });
  }
}

export async function createAccount(office: Page, email: string) {
  await openSection(office, 'Einstellungen');
  await pressControl(office, 'Konto und Synchronisierung');
  await pressControl(office, 'Konto erstellen');
  await fillFields(office, { 'E-Mail': email });
  await pressControl(office, 'Code senden');
  await getField(office, 'Code').waitFor();
  await fillFields(office, {
    Code: (await readSignInMail(email)).code,
    'Neues Passwort': PASSWORD,
  });
  await pressControl(office, 'Weiter');
  await pressControl(office, 'Ins Konto übernehmen');
  await expect(getControl(office, 'Synchronisiert')).toBeVisible();
}

export async function signIn(phone: Page, email: string) {
  await phone.goto('/');
  await pressControl(phone, 'Anmelden');
  await fillFields(phone, { 'E-Mail': email, Passwort: PASSWORD });
  await pressControl(phone, 'Anmelden');
  await expect(getControl(phone, 'Synchronisiert')).toBeVisible();

  // The PDFs that are made offline need the logo.
  await openSection(phone, 'Mehr');
  await pressControl(phone, 'Einstellungen');
  await pressControl(phone, 'Firma');
  await expect(phone.getByRole('img', { name: 'Logo' }).first()).toBeVisible();
}
