import { expect, test } from 'vitest';
import { buildCompanyFields, buildRecord, TEST_TIME_MS } from '../../test/record-builders';
import { mergeRecords } from '../merge/merge-records';
import { updateRecord } from '../records/write-record';
import { changeVatSetting, getVatSettingOn } from './vat-history';

const ON_INVOICING = { vatMethod: 'onInvoicing', netTaxRate: '0' };
const ON_PAYMENT = { vatMethod: 'onPayment', netTaxRate: '0' };
const NET_TAX_RATE = { vatMethod: 'netTaxRate', netTaxRate: '5.3' };
const UNCHANGED = { ...ON_INVOICING, earlierVatMethods: [] };
const CHANGED = { ...ON_PAYMENT, earlierVatMethods: [{ ...ON_INVOICING, endDate: '2026-12-31' }] };

test('a change ends the previous method on the day before', () => {
  expect(changeVatSetting(UNCHANGED, ON_PAYMENT, '2027-01-01')).toEqual(CHANGED);
});

test.each([
  ['2026-12-31', 'onInvoicing'],
  ['2027-01-01', 'onPayment'],
])('on %s the method is %s', (date, expected) => {
  expect(getVatSettingOn(CHANGED, date).vatMethod).toBe(expected);
});

test('a correction replaces only the current method', () => {
  expect(changeVatSetting(CHANGED, NET_TAX_RATE, null)).toEqual({ ...CHANGED, ...NET_TAX_RATE });
});

test('a correction to the previous method undoes the change', () => {
  expect(changeVatSetting(CHANGED, ON_INVOICING, null)).toEqual(UNCHANGED);
});

test('an earlier start date replaces the later changes', () => {
  expect(changeVatSetting(CHANGED, NET_TAX_RATE, '2026-01-01')).toEqual({
    ...NET_TAX_RATE,
    earlierVatMethods: [{ ...ON_INVOICING, endDate: '2025-12-31' }],
  });
});

test('a change survives a later edit of the VAT rates on another device', () => {
  const company = buildRecord('company', buildCompanyFields());
  const office = updateRecord('company', company, CHANGED, TEST_TIME_MS + 1).value;
  const phone = updateRecord('company', company, { defaultVat: '2.6' }, TEST_TIME_MS + 2).value;
  expect(mergeRecords('company', office, phone).record).toMatchObject({
    ...CHANGED,
    defaultVat: '2.6',
  });
});
