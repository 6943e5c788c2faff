import { assignLineIds } from '@craftsman/domain/bank/line-identity';
import type { BankStatement, StatementLine } from '@craftsman/domain/bank/statement-line';
import { isZero } from '@craftsman/domain/money/decimal';
import { createFailure, createSuccess, ProblemError, type Result } from '@craftsman/domain/result';
import { isBookedEntry, readEntry } from './camt/read-entry';
import { getText, listElements, parseXml, type XmlElement } from './camt/xml-element';

const REPORT_PATHS = ['Document/BkToCstmrStmt/Stmt', 'Document/BkToCstmrDbtCdtNtfctn/Ntfctn'];
const STATEMENT_PATTERN = /camt\.05[34]\.|BkToCstmr(Stmt|DbtCdtNtfctn)/;
/** No statement has a document type. It is what declares external and recursive entities. */
const DECLARATION_PATTERN = /<!\s*(DOCTYPE|ENTITY)/i;

function readReport(report: XmlElement): StatementLine[] {
  const account = getText(report, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id');
  return assignLineIds(
    listElements(report, 'Ntry')
      .filter(isBookedEntry)
      .flatMap(readEntry)
      .filter((line) => !isZero(line.amount))
      .map((line) => ({ ...line, account })),
  );
}

/** Reads the booked payments of a camt.053 or camt.054 file, versions .02 to .10, in file order. */
export function readBankStatement(xml: string): Result<BankStatement> {
  const isHtml = /^\s*<!DOCTYPE html/i.test(xml);
  if (!isHtml && DECLARATION_PATTERN.test(xml)) return createFailure('statementHasEntities');
  if (isHtml || !STATEMENT_PATTERN.test(xml)) return createFailure('notAStatement');

  const root = parseXml(xml.trimStart());
  if (!root.ok) return root;
  const reports = REPORT_PATHS.flatMap((path) => listElements(root.value, path));
  if (reports.length === 0) return createFailure('notAStatement');

  const entries = reports.flatMap((report) => listElements(report, 'Ntry'));
  try {
    return createSuccess({
      lines: reports.flatMap(readReport),
      pendingCount: entries.filter((entry) => !isBookedEntry(entry)).length,
    });
  } catch (error) {
    if (error instanceof ProblemError) return { ok: false, problems: error.problems };
    throw error;
  }
}
