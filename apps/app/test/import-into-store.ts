import { findLayout } from '@craftsman/domain/imports/find-layout';
import { IMPORT_DEFINITIONS, type ImportKind } from '@craftsman/domain/imports/import-kinds';
import { unwrapResult } from '@craftsman/domain/result';
import { readSheets } from '@craftsman/paperwork/imports/read-sheets';
import { createSourceFile } from '@craftsman/paperwork/test/import-files';
import { applyImport } from '../src/data/imports/apply-import';
import { previewImport } from '../src/data/imports/preview-import';
import type { Store } from '../src/data/store/store';

export function ignoreProgress() {}

/** Previews and applies the import of `content`, and returns the plan. */
export async function importIntoStore(
  store: Store,
  kind: ImportKind,
  content: string | Uint8Array,
  labels = {},
) {
  const [sheet] = unwrapResult(await readSheets(createSourceFile(content)));
  const layout = findLayout(IMPORT_DEFINITIONS[kind], sheet, labels);
  const plan = await previewImport(store, { kind, sheet, layout }, ignoreProgress);
  await applyImport(store, plan!, 'list.csv', ignoreProgress);
  return plan!;
}
