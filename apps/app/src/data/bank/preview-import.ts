import { findForeignAccount } from '@craftsman/domain/bank/foreign-account';
import { createLineSet } from '@craftsman/domain/bank/line-identity';
import { createProposal, type LineProposal } from '@craftsman/domain/bank/line-proposal';
import { createManualEntryMatcher } from '@craftsman/domain/bank/match-manual-entries';
import { isIncomeLine, type StatementLine } from '@craftsman/domain/bank/statement-line';
import { createInvoiceSuggester } from '@craftsman/domain/bank/suggest-invoices';
import { getOpenAmount } from '@craftsman/domain/payments/open-items';
import type { Document } from '@craftsman/domain/records/document';
import { currency } from '@craftsman/domain/records/field-types';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { getCompany } from '../company/company';
import { listOpenInvoices } from '../payments/open-items';
import type { StoreReader } from '../store/store';
import {
  listBookedTransactions,
  listNearbyTransactions,
  listUnconfirmedEntries,
} from './booked-transactions';
import { createPaymentProposer, findReferencedInvoice } from './match-by-reference';

const MAX_ACCOUNT_LENGTH = 34;

/** Maps line ids to invoices. Rejects if a line is on an account that is not the company's. */
async function findReferencedInvoices(
  store: StoreReader,
  lines: StatementLine[],
): Promise<Map<string, Document>> {
  const invoices = new Map<string, Document>();
  for (const line of lines) {
    const invoice = await findReferencedInvoice(store, line);
    if (invoice) invoices.set(line.id, invoice);
  }
  const matchedLines = lines.filter((line) => invoices.has(line.id));
  const account = findForeignAccount(await getCompany(store), lines, matchedLines);
  if (account === undefined) return invoices;
  const params = { account: account.slice(0, MAX_ACCOUNT_LENGTH) };
  throw new ProblemError(createProblem('foreignAccount', { params }));
}

/** Proposes what to do with each of `lines`. It writes nothing. */
export async function previewImport(
  store: StoreReader,
  lines: StatementLine[],
): Promise<LineProposal[]> {
  if (lines.length === 0) return [];
  const referencedInvoices = await findReferencedInvoices(store, lines);
  const transactions = await listNearbyTransactions(store, lines);
  const bookedLines = createLineSet(await listBookedTransactions(store, lines, transactions));
  const proposePayment = createPaymentProposer(store);
  const suggestInvoices = createInvoiceSuggester(await listOpenInvoices(store));
  const unconfirmedEntries = await listUnconfirmedEntries(store, lines, transactions);
  // The entries of a referenced invoice are left for the lines that carry its reference.
  const referencedIds = new Set<string | null>(
    Array.from(referencedInvoices.values(), (invoice) => invoice.id),
  );
  const findManualEntry = createManualEntryMatcher(
    unconfirmedEntries.filter((entry) => !referencedIds.has(entry.documentId)),
  );

  function proposeWithoutReference(line: StatementLine): LineProposal {
    const isPayment = isIncomeLine(line) && !line.isReversal;
    const suggestions = isPayment ? suggestInvoices(line) : [];
    const fitsOpenInvoice = suggestions.some((invoice) => getOpenAmount(invoice) === line.amount);
    const entry = fitsOpenInvoice ? undefined : findManualEntry(line);
    if (!entry) return createProposal(line, { suggestions });
    const action = { type: 'confirmEntry', entry } as const;
    return createProposal(line, { suggestions, action, matchedEntryId: entry.id });
  }

  async function proposeLine(line: StatementLine): Promise<LineProposal> {
    if (bookedLines.has(line)) return createProposal(line, { blocker: 'imported' });
    if (!currency.allows(line.currency))
      return createProposal(line, { blocker: 'foreignCurrency' });
    if (line.isBatchSum && isIncomeLine(line)) return createProposal(line, { blocker: 'batchSum' });
    const invoice = referencedInvoices.get(line.id);
    return invoice ? await proposePayment(line, invoice) : proposeWithoutReference(line);
  }

  const proposals: LineProposal[] = [];
  for (const line of lines) proposals.push(await proposeLine(line));
  return proposals;
}
