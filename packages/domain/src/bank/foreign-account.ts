import { compactIban } from '../company/iban';
import type { BankAccount } from '../qr-bill/reference';
import type { StatementLine } from './statement-line';

/** In a Swiss IBAN, the account number follows the country, the check digits and the bank. */
const ACCOUNT_NUMBER_INDEX = 9;

/**
 * Returns the first account in `lines` that is not the company's. A statement names the ordinary
 * IBAN. A company that entered only its QR-IBAN is recognised by the account number, or by
 * `matchedLines`, which carry the reference of one of its invoices.
 */
export function findForeignAccount(
  { iban, qrIban }: BankAccount,
  lines: StatementLine[],
  matchedLines: StatementLine[],
): string | undefined {
  function isOwnAccount(account: string): boolean {
    const statementIban = compactIban(account);
    if (statementIban !== '' && [iban, qrIban].includes(statementIban)) return true;
    if (qrIban !== '' && statementIban.endsWith(qrIban.slice(ACCOUNT_NUMBER_INDEX))) return true;
    return iban === '' && matchedLines.some((line) => line.account === account);
  }
  return [...new Set(lines.map((line) => line.account))].find((account) => !isOwnAccount(account));
}
