import { removeDuplicateLines } from '@craftsman/domain/bank/line-identity';
import type { BankStatement } from '@craftsman/domain/bank/statement-line';
import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import { ensureString } from 'ensure-string';
import { readBankStatement } from './bank-statement';
import { isZip, unzipFiles } from './unzip';

interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Excludes the `._` metadata files that macOS adds to an archive. */
function isXmlPath(path: string): boolean {
  return /\.xml$/i.test(path) && !/(^|\/)\._/.test(path);
}

function addFileName<Value>(result: Result<Value>, file: string): Result<Value> {
  if (result.ok) return result;
  const problems = result.problems.map((problem) => ({
    ...problem,
    params: { ...problem.params, file },
  }));
  return { ok: false, problems };
}

function readXmlFile({ name, bytes }: NamedFile): Result<BankStatement> {
  return addFileName(readBankStatement(ensureString(bytes)), name);
}

function readArchive({ name, bytes }: NamedFile): Result<BankStatement>[] {
  const contents = unzipFiles(bytes, isXmlPath);
  if (!contents.ok) return [contents];
  const files = Object.entries(contents.value);
  if (files.length === 0) return [addFileName(createFailure('notAStatement'), name)];
  return files.map(([path, content]) => readXmlFile({ name: path, bytes: content }));
}

/** Reads XML files and ZIP archives as one statement. One unreadable file fails them all. */
export function readBankStatementFiles(files: NamedFile[]): Result<BankStatement> {
  const results = files.flatMap((file) =>
    isZip(file.bytes) ? readArchive(file) : readXmlFile(file),
  );
  const statements: BankStatement[] = [];
  for (const result of results) {
    if (!result.ok) return result;
    statements.push(result.value);
  }
  return createSuccess({
    lines: removeDuplicateLines(statements.flatMap((statement) => statement.lines)),
    pendingCount: statements.reduce((sum, statement) => sum + statement.pendingCount, 0),
  });
}
