import { buildPayment, buildStatement } from '@craftsman/paperwork/test/build-statement';
import type { Page } from '@playwright/test';
import { getControl, getField, pressControl } from '../support/actions';
import { expectAmount, pressInDialogs } from '../support/bookkeeping';
import { expect } from '../support/fixtures';
import { downloadSlip, openQuoteInOffice, openSection, uploadFile } from './devices';

type Slip = Awaited<ReturnType<typeof downloadSlip>>;

export async function invoiceOnAccount(office: Page) {
  await expect(office.getByText('Diese Offerte ist unterschrieben')).toBeVisible();
  await pressControl(office, 'Akontorechnung erstellen');
  await office.getByRole('textbox', { name: 'Prozent' }).fill('40');
  await pressInDialogs(office, 'Weiter');
  await office.waitForURL(/invoices/);
  await pressControl(office, 'Exportieren');
  const slip = await downloadSlip(office);
  // 4558.67 × 0.4 = 1823.47, plus 147.70 VAT
  expect(slip.amount).toBe('1971.15');
  return slip;
}

async function uploadStatement(office: Page, payments: Parameters<typeof buildPayment>[0][]) {
  await openSection(office, 'Finanzen');
  await pressControl(office, 'Kontoauszug importieren');
  await uploadFile(
    office,
    'Auszug wählen',
    'camt053.xml',
    buildStatement(payments.map(buildPayment)),
  );
}

export async function bookOnAccountPayment(office: Page, slip: Slip) {
  await uploadStatement(office, [
    { ...slip, id: 'T1', date: '2025-03-13', name: 'MUELLER REGULA' },
  ]);
  await pressControl(office, 'Buchen (1)');
  await expect(office.getByText('Gebuchte Zeilen: 1')).toBeVisible();
}

export async function invoiceRemainder(office: Page) {
  await openSection(office, 'Finanzen');
  await expect(getControl(office, /^Nicht verrechnete Rapporte/)).toContainText(/3.083\.50/);
  await openQuoteInOffice(office);
  await expect(getControl(office, /Akontorechnung.*Bezahlt/)).toBeVisible();
  await pressControl(office, 'Rechnung erstellen');
  await expect(office.getByText('Nicht verrechnete Rapporte in diesem Projekt: 3')).toBeVisible();
  await pressControl(office, 'Rapporte hinzufügen');
  await pressInDialogs(office, 'Hinzufügen');
  await expect(getField(office, 'Ausführung bis')).toHaveValue('2025-03-12');
  await pressControl(office, 'Exportieren');
  const slip = await downloadSlip(office);
  // (4798.60 + 258.50) × 0.95 = 4804.25, plus 389.14 VAT, less 1823.47 and 147.70 on account
  expect(slip.amount).toBe('3222.20');

  await openSection(office, 'Finanzen');
  await expect(getControl(office, /^Nicht verrechnete Rapporte/)).toContainText('CHF 0.00');
  return slip;
}

export async function bookPartPayment(office: Page, { reference }: Slip) {
  await uploadStatement(office, [
    { id: 'T2', date: '2025-03-21', amount: '3000.00', name: 'MUELLER REGULA', reference },
    {
      id: 'T3',
      date: '2025-03-28',
      amount: '648.60',
      name: 'Garage Zbinden',
      direction: 'DBIT',
      party: 'Cdtr',
    },
  ]);
  await pressControl(office, /Garage Zbinden/);
  await getField(office, 'Kategorie').selectOption('Fahrzeug');
  await pressInDialogs(office, 'Als Ausgabe buchen');
  await pressControl(office, 'Buchen (2)');
  await expect(office.getByText('Gebuchte Zeilen: 2')).toBeVisible();
}

export async function remindCustomer(phone: Page, { reference }: Slip) {
  await phone.goto('/');
  await openSection(phone, 'Finanzen');
  await pressControl(phone, /Regula Müller.*222\.20/);
  await expectAmount(phone, 'Offener Betrag', '222.20');
  await pressControl(phone, 'Mahnung erstellen');
  await pressInDialogs(phone, 'Weiter');
  expect(await downloadSlip(phone)).toEqual({ amount: '222.20', reference });
}
