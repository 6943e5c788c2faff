import { buildLine } from '@craftsman/domain/test/record-builders';
import type { Page } from '@playwright/test';
import { createDraft } from '../../apps/app/src/data/documents/drafts';
import type { Store } from '../../apps/app/src/data/store/store';
import { fillFields, pressControl } from './actions';
import { insertMinimalFirm } from './seed-device';

/** Inserts the minimal firm and a draft quote of 100.00 net in its project. */
export async function insertFirmWithDraft(store: Store, content = {}) {
  const { project } = await insertMinimalFirm(store);
  return createDraft(store, {
    kind: 'quote',
    projectId: project.id,
    lines: [buildLine()],
    ...content,
  });
}

/** Adds a line through the sheet at phone width, and through the table at desktop width. */
export async function addLine(page: Page, textsByLabel: Record<string, string>) {
  await pressControl(page, 'New line');
  const isTable = await page.evaluate(() => window.innerWidth >= 1024);
  await fillFields(isTable ? page.getByRole('row').last() : page.getByRole('dialog'), textsByLabel);
  if (!isTable) await pressControl(page, 'Done');
}

export function getValueRow(page: Page, label: string) {
  return page.getByRole('group', { name: label, exact: true });
}
