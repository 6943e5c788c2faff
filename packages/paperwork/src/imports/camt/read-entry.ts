import type { StatementLine } from '@craftsman/domain/bank/statement-line';
import { roundAmount } from '@craftsman/domain/money/decimal';
import { MAX_SHORT_TEXT_LENGTH, plainDate } from '@craftsman/domain/records/field-types';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { getAttribute, getText, listElements, listTexts, type XmlElement } from './xml-element';

type Money = Pick<StatementLine, 'amount' | 'currency'>;

const AMOUNT_PATTERN = /^\+?(\d{1,18}(\.\d{0,5})?|\.\d{1,5})$/;
/** What banks write where they have no reference. */
const PLACEHOLDER_PATTERN = /^(NOTPROVIDED|NONREF|0+)$/i;

function createInvalidValueError(name: string, value: string): ProblemError {
  return new ProblemError(
    createProblem('statementInvalidValue', { params: { name, value: value.slice(0, 40) } }),
  );
}

function readMoney(element: XmlElement | undefined): Money {
  const text = getText(element, 'Amt');
  const digits = AMOUNT_PATTERN.exec(text)?.[1];
  if (digits === undefined) throw createInvalidValueError('Amt', text);
  const currency = getAttribute(listElements(element, 'Amt')[0], 'Ccy');
  if (!/^[A-Z]{3}$/.test(currency)) throw createInvalidValueError('Ccy', currency);
  return { amount: roundAmount(digits), currency };
}

/** Version .02 has a transaction's amount only in `AmtDtls`. */
function findAmountParent(transaction: XmlElement): XmlElement | undefined {
  return [transaction, ...listElements(transaction, 'AmtDtls/TxAmt')].find(
    (element) => getText(element, 'Amt') !== '',
  );
}

function readDirection(code: string): StatementLine['direction'] {
  if (code !== 'CRDT' && code !== 'DBIT') throw createInvalidValueError('CdtDbtInd', code);
  return code === 'CRDT' ? 'credit' : 'debit';
}

function readDate(entry: XmlElement): string {
  const text = getText(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm');
  const date = text.slice(0, 10);
  if (!plainDate.allows(date)) throw createInvalidValueError('BookgDt', text);
  return date;
}

function readReversalIndicator(entry: XmlElement): boolean {
  const text = getText(entry, 'RvslInd');
  if (!/^(true|false|1|0)?$/.test(text)) throw createInvalidValueError('RvslInd', text);
  return text === 'true' || text === '1';
}

function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').slice(0, MAX_SHORT_TEXT_LENGTH);
}

function readBankReference(element: XmlElement | undefined, path: string): string {
  const reference = normalizeText(getText(element, path));
  return PLACEHOLDER_PATTERN.test(reference) ? '' : reference;
}

function readDetails(
  entry: XmlElement,
  transaction: XmlElement | undefined,
  isIncome: boolean,
): Pick<StatementLine, 'transactionReference' | 'reference' | 'counterparty' | 'message'> {
  const role = isIncome ? 'Dbtr' : 'Cdtr';
  const namePaths = [`Ultmt${role}`, role].flatMap((party) => [
    `RltdPties/${party}/Nm`,
    `RltdPties/${party}/Pty/Nm`,
  ]);
  const remittance = listTexts(transaction, 'RmtInf/Ustrd', 'RmtInf/Strd/AddtlRmtInf').join(' ');
  const reference = getText(transaction, 'RmtInf/Strd/CdtrRefInf/Ref');
  return {
    transactionReference: readBankReference(transaction, 'Refs/AcctSvcrRef'),
    reference: normalizeText(reference).replaceAll(' ', ''),
    counterparty: normalizeText(getText(transaction, ...namePaths)),
    message: normalizeText(
      remittance || getText(transaction, 'AddtlTxInf') || getText(entry, 'AddtlNtryInf'),
    ),
  };
}

export function isBookedEntry(entry: XmlElement): boolean {
  return getText(entry, 'Sts', 'Sts/Cd') === 'BOOK';
}

/** Returns one line per payment of an `Ntry`. Throws a `ProblemError` for an invalid value. */
export function readEntry(entry: XmlElement): Omit<StatementLine, 'id' | 'account'>[] {
  const money = readMoney(entry);
  const entryDirectionCode = getText(entry, 'CdtDbtInd');
  const isReversal = readReversalIndicator(entry);
  const isIncome = (entryDirectionCode === 'CRDT') !== isReversal;
  const entryFields = {
    date: readDate(entry),
    entryAmount: money.amount,
    entryReference: readBankReference(entry, 'AcctSvcrRef'),
    isReversal,
  };

  const transactions = listElements(entry, 'NtryDtls/TxDtls');
  if (transactions.length > 1 && transactions.every(findAmountParent)) {
    return transactions.map((transaction, position) => ({
      ...entryFields,
      ...readMoney(findAmountParent(transaction)),
      ...readDetails(entry, transaction, isIncome),
      direction: readDirection(getText(transaction, 'CdtDbtInd') || entryDirectionCode),
      position,
      isBatchSum: false,
    }));
  }

  const details = readDetails(
    entry,
    transactions.length > 1 ? undefined : transactions[0],
    isIncome,
  );
  const paymentCount = Math.max(
    transactions.length,
    Number(getText(entry, 'NtryDtls/Btch/NbOfTxs')),
  );
  const isBatchSum = paymentCount > 1 && details.reference === '';
  return [
    {
      ...entryFields,
      ...money,
      ...details,
      direction: readDirection(entryDirectionCode),
      position: isBatchSum || transactions.length === 0 ? null : 0,
      isBatchSum,
    },
  ];
}
