import type { LineProposal } from '@craftsman/domain/bank/line-proposal';
import { unwrapResult } from '@craftsman/domain/result';
import { previewImport } from '../../data/bank/preview-import';
import { checkFileSize } from '../../data/files/file-content';
import type { StoreReader } from '../../data/store/store';
import type { PickedFile } from '../../platform/picked-file';

export interface ImportPreview {
  /** The lines that were imported earlier come last. */
  proposals: LineProposal[];
  pendingCount: number;
}

export async function previewFiles(
  store: StoreReader,
  files: PickedFile[],
): Promise<ImportPreview> {
  for (const file of files) checkFileSize(file.name, file.sizeBytes);
  const { readBankStatementFiles } =
    await import('@craftsman/paperwork/imports/bank-statement-files');
  const contents = await Promise.all(
    files.map(async (file) => ({ name: file.name, bytes: await file.readBytes() })),
  );
  const { lines, pendingCount } = unwrapResult(readBankStatementFiles(contents));
  const proposals = await previewImport(store, lines);
  proposals.sort(
    (left, right) => Number(left.blocker === 'imported') - Number(right.blocker === 'imported'),
  );
  return { proposals, pendingCount };
}
