import { isPositive, negateAmount } from '@craftsman/domain/money/decimal';
import { isPosted } from '@craftsman/domain/payments/invoice-account';
import { getOpenAmount, isOpenItem } from '@craftsman/domain/payments/open-items';
import type { CollectionName } from '@craftsman/domain/records/collections';
import { buildCustomerFields, buildLine } from '@craftsman/domain/test/record-builders';
import { buildTimeEntry } from '@craftsman/domain/test/site-builders';
import { buildEntry, buildPayment } from '@craftsman/paperwork/test/build-statement';
import { updateCompany } from '../../src/data/company/company';
import { deleteCustomer } from '../../src/data/customers/customers';
import { createDraft, updateDraft } from '../../src/data/documents/drafts';
import { issueDocument, signDocument } from '../../src/data/documents/issue-document';
import { answerQuote, convertQuoteToInvoice } from '../../src/data/documents/quotes';
import { deleteManualEntry } from '../../src/data/ledger/manual-entry-commands';
import {
  discardConflictCopy,
  findCopyNotice,
  keepConflictCopy,
} from '../../src/data/notices/conflict-copies';
import { listNotices } from '../../src/data/notices/notices';
import { findLostAssignment, restoreVersion } from '../../src/data/notices/restore-version';
import { cancelAndCopyInvoice, cancelDocument } from '../../src/data/payments/cancellation';
import { createCreditNote } from '../../src/data/payments/credit-notes';
import {
  markInvoicePaid,
  recordPayment,
  recordRefund,
  undoEntry,
  writeOffOpenAmount,
} from '../../src/data/payments/payments';
import { prepareSigning, signReport } from '../../src/data/reports/sign-report';
import { createReport, deleteReport, updateReport } from '../../src/data/reports/work-reports';
import { deleteRecord, getToday } from '../../src/data/store/record-commands';
import type { Store } from '../../src/data/store/store';
import { assignEntry, importAsNewEntry, importEntries } from '../bookkeeping-helpers';
import { buildSignatureInput } from '../signature-builders';
import type { Random } from './create-random';

interface User extends Random {
  store: Store;
  /** Returns a text that occurs nowhere else, so that its loss can be detected. */
  typeText: () => string;
}

export interface UserAction {
  name: string;
  /** The relative frequency. */
  weight: number;
  /** The action applies to one undeleted record of this collection. */
  collection: CollectionName;
  isApplicable?: (record) => boolean;
  run: (user: User, record) => Promise<unknown>;
}

/** Both paid through the bank and booked by hand, so that a statement can confirm an entry. */
const INSTALMENT_AMOUNT = '40.00';

/** The date of the only bank transaction without a reference. */
export const UNREFERENCED_DATE = '2027-01-10';

/** That transaction as a statement reports it with and without its details. */
const UNREFERENCED_REPORTS = [
  buildPayment({ id: 'unreferenced', date: UNREFERENCED_DATE, amount: '95.00' }),
  buildEntry({ id: 'entry-unreferenced', date: UNREFERENCED_DATE, amount: '95.00' }),
];
const signature = buildSignatureInput();

const isDraft = (document) => document.status === 'draft';
const isUnfrozen = (record) => record.snapshot === null;
const isIssuedQuote = ({ kind, status }) => kind === 'quote' && status !== 'draft';
const isIssuedInvoice = ({ kind, status }) =>
  kind === 'invoice' && ['sent', 'paid'].includes(status);
const getOverpayment = (invoice) => negateAmount(getOpenAmount(invoice));

function createLine({ store, typeText, drawInteger }: User) {
  return buildLine({
    id: store.createId(),
    description: typeText(),
    qty: String(1 + drawInteger(5)),
  });
}

export function addDraft(
  user: User,
  customer,
  kind = user.pickItem(['quote', 'invoice', 'invoice']),
) {
  return createDraft(user.store, { kind, customerId: customer.id, lines: [createLine(user)] });
}

function addHours({ store, typeText }: User, report) {
  const position = (report.timeEntries.at(-1)?.position ?? 0) + 1;
  const entry = buildTimeEntry({ id: store.createId(), worker: typeText(), position });
  return updateReport(store, report.id, ({ timeEntries }) => ({
    timeEntries: [...timeEntries, entry],
  }));
}

export async function addReport(user: User, project) {
  return addHours(user, await createReport(user.store, project.id, getToday(user.store)));
}

/** Every device sees the same two bank transactions for a reference. Their dates tell them apart. */
function importStatement({ store, drawInteger }: User, { reference }) {
  const credits = [
    { date: '2027-01-08', amount: INSTALMENT_AMOUNT },
    { date: '2027-01-09', amount: '324.30' },
  ].map((credit) => buildPayment({ ...credit, id: `${reference}/${credit.date}`, reference }));
  return importEntries(store, ...credits.slice(0, 1 + drawInteger(credits.length)));
}

async function settleCopy({ store, pickItem }: User, copy) {
  await pickItem([keepConflictCopy, discardConflictCopy])(
    store,
    await findCopyNotice(store, copy.id),
  );
}

async function restoreAssignment({ store }: User, entry) {
  const notice = (await listNotices(store, entry.id)).find(findLostAssignment);
  if (notice) await restoreVersion(store, notice);
}

function defineActions(
  collection: CollectionName,
  actions: Record<string, Omit<UserAction, 'name' | 'collection'>>,
) {
  return Object.entries(actions).map(([name, action]) => ({ name, collection, ...action }));
}

const settleCopyAction = {
  weight: 2,
  isApplicable: (record) => record.conflictOfId !== null,
  run: settleCopy,
};

export const USER_ACTIONS: UserAction[] = [
  ...defineActions('company', {
    importAsIncome: {
      weight: 1,
      run: ({ store, pickItem }) => importAsNewEntry(store, pickItem(UNREFERENCED_REPORTS)),
    },
    editCompany: {
      weight: 1,
      run: ({ store, typeText }) => updateCompany(store, { website: typeText() }),
    },
  }),
  ...defineActions('projects', { addReport: { weight: 2, run: addReport } }),
  ...defineActions('customers', {
    addCustomer: {
      weight: 1,
      run: ({ store, typeText }) =>
        store.insert('customers', buildCustomerFields({ notes: typeText() })),
    },
    editCustomer: {
      weight: 6,
      run: ({ store, typeText, pickItem }, { id }) =>
        store.update('customers', id, { [pickItem(['notes', 'street', 'town'])]: typeText() }),
    },
    deleteCustomer: { weight: 1, run: ({ store }, { id }) => deleteCustomer(store, id) },
    addDraft: { weight: 3, run: (user, customer) => addDraft(user, customer) },
  }),
  ...defineActions('documents', {
    addLine: {
      weight: 4,
      isApplicable: isUnfrozen,
      run: (user, { id, lines }) =>
        updateDraft(user.store, id, { lines: [...lines, createLine(user)] }),
    },
    deleteDraft: {
      weight: 1,
      isApplicable: isDraft,
      run: ({ store }, { id }) => deleteRecord(store, 'documents', id),
    },
    issueDocument: {
      weight: 4,
      isApplicable: isDraft,
      run: ({ store }, { id }) => issueDocument(store, id),
    },
    signDocument: { weight: 2, run: ({ store }, { id }) => signDocument(store, id, signature) },
    answerQuote: {
      weight: 1,
      isApplicable: isIssuedQuote,
      run: ({ store, pickItem }, { id }) =>
        answerQuote(store, id, pickItem(['accepted', 'rejected'])),
    },
    convertQuote: {
      weight: 2,
      isApplicable: isIssuedQuote,
      run: ({ store }, { id }) => convertQuoteToInvoice(store, id),
    },
    markPaid: {
      weight: 3,
      isApplicable: isIssuedInvoice,
      run: ({ store }, { id }) => markInvoicePaid(store, id),
    },
    recordPayment: {
      weight: 2,
      isApplicable: isIssuedInvoice,
      run: ({ store, drawInteger, pickItem }, { id }) =>
        recordPayment(store, id, {
          date: getToday(store),
          amount: pickItem([INSTALMENT_AMOUNT, String(1 + drawInteger(90))]),
        }),
    },
    importStatement: {
      weight: 6,
      // The reference of a cancelled invoice finds its replacement.
      isApplicable: (document) =>
        document.kind === 'invoice' && isPosted(document) && document.replacedInvoiceId === null,
      run: importStatement,
    },
    assignTransaction: {
      weight: 3,
      isApplicable: isIssuedInvoice,
      run: ({ store, pickItem }, invoice) =>
        assignEntry(store, pickItem(UNREFERENCED_REPORTS), invoice),
    },
    recordRefund: {
      weight: 3,
      isApplicable: (document) => isOpenItem(document) && isPositive(getOverpayment(document)),
      run: ({ store }, invoice) =>
        recordRefund(store, invoice.id, { date: getToday(store), amount: getOverpayment(invoice) }),
    },
    writeOff: {
      weight: 2,
      isApplicable: isOpenItem,
      run: ({ store }, { id }) => writeOffOpenAmount(store, id),
    },
    issueCreditNote: {
      weight: 1,
      isApplicable: isIssuedInvoice,
      run: async ({ store }, { id }) =>
        issueDocument(store, (await createCreditNote(store, id, '20.00')).id),
    },
    cancelInvoice: {
      weight: 2,
      isApplicable: isIssuedInvoice,
      run: ({ store, pickItem }, { id }) =>
        pickItem([cancelDocument, cancelAndCopyInvoice])(store, id),
    },
    settleDocumentCopy: settleCopyAction,
  }),
  ...defineActions('ledgerEntries', {
    deleteIncome: {
      weight: 3,
      isApplicable: ({ source }) => source === 'manual',
      run: ({ store }, { id }) => deleteManualEntry(store, id),
    },
    restoreAssignment: {
      weight: 1,
      isApplicable: ({ source, date }) => source === 'bank' && date === UNREFERENCED_DATE,
      run: restoreAssignment,
    },
    undoPayment: {
      weight: 3,
      isApplicable: ({ documentId }) => documentId !== null,
      run: ({ store }, { id, documentId }) => undoEntry(store, documentId, id),
    },
  }),
  ...defineActions('workReports', {
    addHours: { weight: 3, isApplicable: isUnfrozen, run: addHours },
    removeHours: {
      weight: 1,
      isApplicable: isUnfrozen,
      run: ({ store }, { id }) =>
        updateReport(store, id, ({ timeEntries }) => ({ timeEntries: timeEntries.slice(1) })),
    },
    describeWork: {
      weight: 2,
      isApplicable: isUnfrozen,
      run: ({ store, typeText }, { id }) =>
        updateReport(store, id, () => ({ description: typeText() })),
    },
    signReport: {
      weight: 2,
      isApplicable: isUnfrozen,
      run: async ({ store }, { id }) =>
        signReport(store, await prepareSigning(store, id), signature),
    },
    deleteReport: {
      weight: 1,
      isApplicable: isUnfrozen,
      run: ({ store }, { id }) => deleteReport(store, id),
    },
    settleReportCopy: settleCopyAction,
  }),
];
