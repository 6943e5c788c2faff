import { createLine } from '@craftsman/domain/documents/create-line';
import type { DraftContent } from '@craftsman/domain/documents/draft-fields';
import { convertCatalogItemToLine } from '@craftsman/domain/documents/lines';
import type { DocumentLine } from '@craftsman/domain/records/document';
import { createDraft } from '../../src/data/documents/drafts';
import { issueDocument, signDocument } from '../../src/data/documents/issue-document';
import { answerQuote } from '../../src/data/documents/quotes';
import type { Store } from '../../src/data/store/store';
import { buildSignatureInput } from '../../test/signature-builders';
import type { SampleDirectory } from './sample-directory';
import { shiftClock } from './shift-clock';

/** Inserts a rejected, a signed, a sent and a draft quote. */
export async function insertSampleDocuments(
  store: Store,
  { company, customers, projects, catalogItems }: SampleDirectory,
): Promise<void> {
  function createSampleLine(overrides: Partial<DocumentLine>): DocumentLine {
    return createLine(store.createId(), company.defaultVat, overrides);
  }

  function createItem(
    name: keyof typeof catalogItems,
    overrides: Partial<DocumentLine>,
  ): DocumentLine {
    return createSampleLine({ ...convertCatalogItemToLine(catalogItems[name]), ...overrides });
  }

  async function sendQuote(dayOffset: number, content: Partial<DraftContent>): Promise<string> {
    const pastStore = shiftClock(store, dayOffset);
    const { id } = await createDraft(pastStore, { kind: 'quote', ...content });
    await issueDocument(pastStore, id);
    return id;
  }

  const rejectedQuoteId = await sendQuote(-48, {
    customerId: customers.rossi.id,
    title: 'Zimmertüren lackieren',
    lines: [createItem('door', { qty: '7' })],
  });
  await answerQuote(store, rejectedQuoteId, 'rejected');

  const signedQuoteId = await sendQuote(-24, {
    projectId: projects.apartment.id,
    title: 'Malerarbeiten 4½-Zimmer-Wohnung',
    docDiscountPct: '3',
    lines: [
      createSampleLine({ type: 'heading', description: 'Wohnen und Schlafen' }),
      createItem('masking', { qty: '86' }),
      createItem('walls', { qty: '184.5' }),
      createItem('ceiling', { qty: '86' }),
      createSampleLine({ type: 'heading', description: 'Holzwerk' }),
      createItem('skirting', { qty: '62' }),
      createItem('door', { qty: '5', discountPct: '10' }),
    ],
  });
  await signDocument(shiftClock(store, -21), signedQuoteId, buildSignatureInput());

  await sendQuote(-4, {
    projectId: projects.facade.id,
    title: 'Fassadenrenovation',
    workStartDate: projects.facade.startDate,
    workEndDate: projects.facade.endDate,
    lines: [
      createSampleLine({ type: 'heading', description: 'Fassade' }),
      createSampleLine({ type: 'lumpSum', description: 'Fassadengerüst', unitPrice: '4800' }),
      createItem('primer', { qty: '310' }),
      createItem('walls', {
        description: 'Silikatfarbe, 2 Anstriche',
        qty: '310',
        unitPrice: '34',
      }),
      createSampleLine({
        type: 'text',
        description: 'Farbton nach Absprache mit der Denkmalpflege.',
      }),
      createSampleLine({ type: 'heading', description: 'Fensterläden' }),
      createSampleLine({
        description: 'Läden schleifen und lackieren',
        qty: '24',
        unitPrice: '165',
      }),
      createItem('door', { description: 'Eingangstüre lackieren', optional: true }),
    ],
  });

  await createDraft(store, {
    kind: 'quote',
    projectId: projects.nursery.id,
    title: 'Wallpapering the nursery',
    lines: [createItem('walls', { description: 'Hang wallpaper', qty: '31', unitPrice: '28' })],
  });
}
