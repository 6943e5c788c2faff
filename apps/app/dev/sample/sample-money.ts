import { createLine } from '@craftsman/domain/documents/create-line';
import type { DraftContent } from '@craftsman/domain/documents/draft-fields';
import { convertCatalogItemToLine } from '@craftsman/domain/documents/lines';
import { getUsualVatRate } from '@craftsman/domain/ledger/manual-entry';
import { addDays } from '@craftsman/domain/time/plain-date';
import { createDraft } from '../../src/data/documents/drafts';
import { issueDocument } from '../../src/data/documents/issue-document';
import { answerQuote, convertQuoteToInvoice } from '../../src/data/documents/quotes';
import { createManualEntry } from '../../src/data/ledger/ledger-entries';
import { createCreditNote } from '../../src/data/payments/credit-notes';
import { markInvoicePaid, recordPayment } from '../../src/data/payments/payments';
import { createOnAccountInvoice } from '../../src/data/payments/quote-billing';
import { createReminder } from '../../src/data/payments/reminders';
import { getToday } from '../../src/data/store/record-commands';
import type { Store } from '../../src/data/store/store';
import type { SampleDirectory } from './sample-directory';
import { shiftClock } from './shift-clock';

type ItemName = keyof SampleDirectory['catalogItems'];

const EXPENSES = [
  [-76, 'Farbenhaus Gerber AG', 'materials', '1842.35', 'classrooms'],
  [-68, 'Gewerbepark Wankdorf', 'rent', '1250.00', null],
  [-41, 'Farbenhaus Gerber AG', 'materials', '486.90', 'garage'],
  [-38, 'Gewerbepark Wankdorf', 'rent', '1250.00', null],
  [-29, 'Garage Zbinden', 'vehicle', '734.20', null],
  [-13, 'Farbenhaus Gerber AG', 'materials', '963.75', 'staircase'],
  [-7, 'Gewerbepark Wankdorf', 'rent', '1250.00', null],
  [-4, 'Farbenhaus Gerber AG', 'materials', '612.40', 'apartment'],
  [-1, 'Werkzeug Hofer', 'tools', '189.00', null],
] as const;

async function insertExpenses(store: Store, { company, projects }: SampleDirectory): Promise<void> {
  for (const [dayOffset, supplier, category, amount, projectName] of EXPENSES) {
    await createManualEntry(store, {
      kind: 'expense',
      date: addDays(getToday(store), dayOffset),
      currency: company.currency,
      amount,
      vatRate: getUsualVatRate(company, category),
      category,
      supplier,
      note: '',
      projectId: projectName && projects[projectName].id,
      receiptFileId: null,
    });
  }
}

/** Inserts expenses, and invoices that are paid, partly paid, reminded and partly credited. */
export async function insertSampleMoney(store: Store, directory: SampleDirectory): Promise<void> {
  const { company, customers, projects, catalogItems } = directory;
  const getDate = (dayOffset: number): string => addDays(getToday(store), dayOffset);

  async function issueOn(dayOffset: number, draft: Promise<{ id: string }>): Promise<string> {
    return (await issueDocument(shiftClock(store, dayOffset), (await draft).id)).id;
  }

  function issueWork(
    dayOffset: number,
    content: Partial<DraftContent>,
    quantities: Partial<Record<ItemName, string>>,
  ): Promise<string> {
    const lines = Object.entries(quantities).map(([name, qty]) =>
      createLine(store.createId(), company.defaultVat, {
        ...convertCatalogItemToLine(catalogItems[name as ItemName]),
        qty,
      }),
    );
    return issueOn(dayOffset, createDraft(store, { kind: 'invoice', ...content, lines }));
  }

  const schoolQuoteId = await issueWork(
    -96,
    { kind: 'quote', projectId: projects.classrooms.id, title: 'Malerarbeiten Schulzimmer' },
    { masking: '210', walls: '395', ceiling: '210' },
  );
  await answerQuote(store, schoolQuoteId, 'accepted');
  const share = { mode: 'percent', share: '40' } as const;
  const onAccountId = await issueOn(-78, createOnAccountInvoice(store, schoolQuoteId, share));
  await markInvoicePaid(store, onAccountId, getDate(-60));

  const restaurant = { customerId: customers.baeren.id, title: 'Gaststube streichen' };
  const restaurantId = await issueWork(-70, restaurant, { walls: '118', ceiling: '64' });
  await createReminder(shiftClock(store, -20), restaurantId, { level: 1, dueDate: getDate(-10) });

  const finalInvoiceId = await issueOn(-62, convertQuoteToInvoice(store, schoolQuoteId));
  await recordPayment(store, finalInvoiceId, { date: getDate(-30), amount: '5000.00' });
  await markInvoicePaid(store, finalInvoiceId, getDate(-3));

  const garage = { projectId: projects.garage.id, title: projects.garage.title };
  const garageId = await issueWork(-36, garage, { primer: '42', labour: '19' });
  await recordPayment(store, garageId, { date: getDate(-9), amount: '1000.00' });

  const flat = { customerId: customers.aare.id, title: 'Mieterwechsel Aarstrasse 12' };
  const flatId = await issueWork(-11, flat, { walls: '150', door: '4' });
  await issueOn(-6, createCreditNote(store, flatId, '250.00'));

  await insertExpenses(store, directory);
}
