import { buildLine } from '@craftsman/domain/test/record-builders';
import { expect, it } from 'vitest';
import { openDocumentStore } from '../../../test/open-document-store';
import { updateDraft } from './drafts';
import { listDocuments } from './list-documents';

async function listTitles(store, overrides = {}) {
  const filter = {
    section: 'invoices',
    stage: 'all',
    search: '',
    today: '2027-01-08',
    ...overrides,
  };
  return (await listDocuments(store, filter, 10)).map((document) => document.title);
}

it.each([
  [{}, ['Draft', 'Open', 'Overdue']],
  [{ section: 'quotes' }, ['Quote']],
  [{ stage: 'open' }, ['Open', 'Overdue']],
  [{ stage: 'overdue' }, ['Overdue']],
  [{ search: 'R-2026-0001' }, ['Overdue']],
  [{ search: 'muller ture' }, ['Open']],
  [{ search: '1’081.00' }, ['Open']],
  [{ order: { column: 'total', descending: true, locale: 'de' } }, ['Open', 'Draft', 'Overdue']],
])('lists the documents for the filter %j', async (filter, expectedTitles) => {
  const { store, insertDraft, insertIssued } = await openDocumentStore();
  await insertIssued({
    title: 'Open',
    lines: [buildLine({ description: 'Türe', unitPrice: '1000' })],
  });
  await insertIssued({ title: 'Overdue', date: '2026-11-02' });
  await insertDraft({ title: 'Draft' });
  await insertDraft({ title: 'Quote', kind: 'quote' });
  expect(await listTitles(store, filter)).toEqual(expectedTitles);
});

it('lists an empty draft only after its first edit', async () => {
  const { store, insertDraft } = await openDocumentStore();
  const { id } = await insertDraft({ lines: [] });
  expect(await listTitles(store)).toHaveLength(0);
  await updateDraft(store, id, { openingText: 'Guten Tag' });
  expect(await listTitles(store)).toHaveLength(1);
});
