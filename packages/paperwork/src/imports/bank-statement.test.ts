import { unwrapResult } from '@craftsman/domain/result';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import {
  buildEntry,
  buildPayment,
  buildStatement,
  buildTransaction,
} from '../../test/build-statement';
import { readBankStatement } from './bank-statement';
import { readBankStatementFiles } from './bank-statement-files';

const REFERENCE = '000000000000000000000000026';
const PAYMENT = buildPayment({ amount: '474.4', name: 'Regula Müller', reference: REFERENCE });
const BATCH = buildEntry({
  id: 'E1',
  amount: '24.00',
  details:
    buildTransaction({ id: 'T1', amount: '15.00' }) +
    buildTransaction({ id: 'T2', amount: '9.00' }),
});
const BATCH_SUM = buildEntry({
  id: 'E1',
  amount: '24.00',
  details: '<Btch><NbOfTxs>2</NbOfTxs></Btch>',
});

const readLines = (...entries) => unwrapResult(readBankStatement(buildStatement(entries))).lines;
const listAmounts = (lines) => lines.map((line) => line.amount);

describe('reading', () => {
  test('a payment keeps the leading zeros of its reference', () => {
    expect(readLines(PAYMENT)).toMatchObject([
      {
        date: '2027-01-08',
        direction: 'credit',
        amount: '474.40',
        currency: 'CHF',
        reference: REFERENCE,
        counterparty: 'Regula Müller',
      },
    ]);
  });

  test('a batch has one line per transaction', () => {
    expect(listAmounts(readLines(BATCH))).toEqual(['15.00', '9.00']);
  });

  test('with one transaction, the amount of the entry counts', () => {
    const entry = buildEntry({ amount: '8.85', details: buildTransaction({ amount: '0' }) });
    expect(listAmounts(readLines(entry))).toEqual(['8.85']);
  });

  test('an entry without the transactions that it counts is a batch sum', () => {
    expect(readLines(BATCH_SUM)).toMatchObject([{ amount: '24.00', isBatchSum: true }]);
  });

  test('a pending entry is only counted', () => {
    const xml = buildStatement([buildEntry({ status: 'PDNG' })]);
    expect(unwrapResult(readBankStatement(xml))).toEqual({ lines: [], pendingCount: 1 });
  });

  test('equal payments without bank references get different ids', () => {
    const [first, second] = readLines(buildEntry(), buildEntry());
    expect(first.id).not.toBe(second.id);
  });

  test('character references are decoded once', () => {
    const [line] = readLines(buildPayment({ name: 'M&#252;ller &amp; S&#xF6;hne &amp;lt;' }));
    expect(line.counterparty).toBe('Müller & Söhne &lt;');
  });

  test.each([
    [
      'a notification',
      (xml) =>
        xml.replaceAll('BkToCstmrStmt', 'BkToCstmrDbtCdtNtfctn').replaceAll('Stmt', 'Ntfctn'),
    ],
    ['version .04', (xml) => xml.replace(/<\/?(Pty|Cd)>/g, '')],
    [
      'version .02',
      (xml) => xml.replace(/(?<=<\/Refs>)<Amt.*?<\/Amt>/g, '<AmtDtls><TxAmt>$&</TxAmt></AmtDtls>'),
    ],
    ['a booking time', (xml) => xml.replace(/<Dt>(.*?)<\/Dt>/g, '<DtTm>$1T00:30:00+01:00</DtTm>')],
    [
      'namespace prefixes',
      (xml) => xml.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:').replace('xmlns', 'xmlns:ns2'),
    ],
    ['a byte order mark', (xml) => `\ufeff${xml}`],
  ])('%s gives the same lines', (_, transform) => {
    const xml = buildStatement([PAYMENT, BATCH]);
    expect(readBankStatement(transform(xml))).toEqual(readBankStatement(xml));
  });
});

describe('bad input', () => {
  const xml = buildStatement([PAYMENT]);
  const withEntity = xml.replace('<Document', '<!DOCTYPE Document [<!ENTITY name "x">]><Document');

  test.each([
    ['an empty file', '', 'notAStatement'],
    ['a CSV file', 'Datum;Betrag\n08.01.2027;474.40', 'notAStatement'],
    ['a login page', '<!DOCTYPE html><html><body>Login</body></html>', 'notAStatement'],
    ['a payment order', '<Document><CstmrCdtTrfInitn/></Document>', 'notAStatement'],
    ['a file that ends after an entry', xml.slice(0, xml.indexOf('</Stmt>')), 'statementDamaged'],
    ['a file that ends within a tag', xml.slice(0, -1), 'statementDamaged'],
    ['an entity declaration', withEntity, 'statementHasEntities'],
    ['an amount with a comma', xml.replace('474.4', '474,4'), 'statementInvalidValue'],
    ['a day that does not exist', xml.replace('2027-01-08', '2027-02-30'), 'statementInvalidValue'],
    ['an unknown direction', xml.replace('CRDT', 'BOTH'), 'statementInvalidValue'],
  ])('%s is named', (_, input, code) => {
    expect(readBankStatement(input)).toMatchObject({ problems: [{ code }] });
  });
});

describe('archives', () => {
  function readArchive(textsByPath) {
    const files = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
    return readBankStatementFiles([
      { name: 'bank.zip', bytes: zipSync(Object.fromEntries(files)) },
    ]);
  }

  test.each([
    ['the same batch', BATCH],
    ['the sum of the batch', BATCH_SUM],
    ['the sum under another reference', buildEntry({ id: 'other', amount: '24.00' })],
    ['the batch without transaction references', BATCH.replace(/<Refs>.*?<\/Refs>/g, '')],
  ])('a statement with %s adds nothing to its notification', (_, entry) => {
    const result = readArchive({
      '053.xml': buildStatement([entry]),
      '054.xml': buildStatement([BATCH], { type: '054' }),
    });
    expect(listAmounts(unwrapResult(result).lines)).toEqual(['15.00', '9.00']);
  });

  test('files that are not XML are ignored', () => {
    const result = readArchive({
      'a.xml': buildStatement([PAYMENT]),
      'a.pdf': '%PDF',
      '__MACOSX/._a.xml': 'x',
    });
    expect(unwrapResult(result).lines).toHaveLength(1);
  });

  test('a damaged file fails the archive and is named', () => {
    const xml = buildStatement([PAYMENT]);
    expect(readArchive({ 'a.xml': xml, 'b.xml': xml.slice(0, 200) })).toMatchObject({
      problems: [{ code: 'statementDamaged', params: { file: 'b.xml' } }],
    });
  });
});
