import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { isEffective } from '@craftsman/domain/documents/document-status';
import { compareDecimals, isZero, sumAmounts } from '@craftsman/domain/money/decimal';
import { deriveUndoId } from '@craftsman/domain/payments/invoice-account';
import { limitAmount } from '@craftsman/domain/payments/limit-amount';
import { splitIntoGroups } from '@craftsman/domain/records/field-groups';
import { getFrozenContent, listTypedTexts, listVisibleTexts } from './journal';
import { UNREFERENCED_DATE } from './user-actions';

function checkConvergence(records, devices) {
  for (const device of devices) {
    assert.ok(isDeepStrictEqual(device.records, records), 'A device differs from the server');
    assert.equal(device.unsentCount, 0, 'A device has unsent or rejected records');
  }
}

/** Lists the texts that "restore" brings back. */
function listRestorableTexts({ type, collection, lost, groups }) {
  if (type !== 'overwritten') return [];
  if (groups.includes('deleted') && !lost.deleted) return listTypedTexts(lost);
  const values = splitIntoGroups(collection, lost);
  return groups.flatMap((group) => listTypedTexts(values.get(group)));
}

function checkTypedTexts(records, devices) {
  const accountedTexts = new Set([
    ...Object.values(records).flat().flatMap(listVisibleTexts),
    ...devices.flatMap(({ notices }) => notices.flatMap(listRestorableTexts)),
    ...devices.flatMap(({ journal }) => journal.removedTexts),
  ]);
  for (const text of devices.flatMap(({ journal }) => journal.typedTexts)) {
    assert.ok(accountedTexts.has(text), `The text ${text} is lost`);
  }
}

function checkFrozenVersions(records, devices) {
  for (const { collection, record } of devices.flatMap(({ journal }) => journal.frozenVersions)) {
    const isKept = records[collection].some(
      (candidate) =>
        isDeepStrictEqual(
          getFrozenContent(collection, candidate),
          getFrozenContent(collection, record),
        ) &&
        [null, candidate.signatureFileId].includes(record.signatureFileId) &&
        (record.status !== 'cancelled' || candidate.status === 'cancelled') &&
        (!candidate.deleted || candidate.conflictOfId !== null),
    );
    assert.ok(isKept, `A signed, issued or cancelled version of ${record.id} is lost`);
  }
}

function checkNumbers({ documents }) {
  const numbers = documents
    .filter(({ status, conflictOfId }) => status !== 'draft' && conflictOfId === null)
    .map(({ number }) => number);
  assert.ok(!numbers.includes(null), 'An issued document has no number');
  assert.equal(new Set(numbers).size, numbers.length, `A number is used twice: ${numbers}`);
}

function checkCustomers({ documents, customers }) {
  for (const { kind, deleted, customerId } of documents) {
    if (kind !== 'invoice' || deleted) continue;
    assert.ok(
      !customers.find(({ id }) => id === customerId).deleted,
      `The invoiced customer ${customerId} is deleted`,
    );
  }
}

const sumEntries = (entries) => sumAmounts(entries.map(({ amount }) => amount));

function checkInvoiceLedger(invoice, { documents, ledgerEntries }) {
  const entries = ledgerEntries.filter(({ documentId }) => documentId === invoice.id);
  if (!isEffective(invoice)) {
    assert.equal(sumEntries(entries), '0.00', `The ineffective invoice ${invoice.id} has income`);
    return;
  }
  const creditNotes = documents.filter(
    (note) => note.creditedInvoiceId === invoice.id && isEffective(note),
  );
  const settledAmount = sumAmounts([sumEntries(entries), ...creditNotes.map(({ total }) => total)]);
  const status = compareDecimals(settledAmount, invoice.total) >= 0 ? 'paid' : 'sent';
  assert.ok(
    invoice.status === status && compareDecimals(invoice.settledAmount, settledAmount) === 0,
    `The status of ${invoice.id} disagrees with the ledger`,
  );

  const getBalance = ({ id }) =>
    sumEntries(entries.filter((entry) => [entry.id, entry.originalEntryId].includes(id)));
  for (const payment of entries.filter(({ source }) => ['payment', 'refund'].includes(source))) {
    const isUndone = entries.some(
      ({ source, originalEntryId }) => source === 'undo' && originalEntryId === payment.id,
    );
    assert.equal(
      getBalance(payment),
      isUndone ? '0.00' : payment.amount,
      `The ${payment.source} ${payment.id} is booked wrongly`,
    );
  }

  for (const credit of entries.filter(({ source }) => source === 'bank')) {
    const isExplained = ledgerEntries.some(
      ({ id, source, amount }) =>
        id === deriveUndoId(credit) || (source === 'payment' && amount === credit.amount),
    );
    assert.ok(
      isExplained || getBalance(credit) === credit.amount,
      `The credit ${credit.id} is reversed without an undo or an equal payment`,
    );
  }

  const writtenOffAmount = sumEntries(entries.filter(({ kind }) => kind === 'writeOff'));
  assert.ok(
    isZero(writtenOffAmount) ||
      compareDecimals(settledAmount, invoice.total) !== compareDecimals(writtenOffAmount, '0'),
    `More than was open is written off on ${invoice.id}`,
  );
}

/** Identifies a transaction by its reference and date, independently of the ids that the app derives. */
function checkBankTransactions({ documents, ledgerEntries, bankTransactions }) {
  function getOriginalReference(invoiceId) {
    const { reference, replacedInvoiceId } = documents.find(({ id }) => id === invoiceId);
    return replacedInvoiceId === null ? reference : getOriginalReference(replacedInvoiceId);
  }
  const getKey = ({ documentId, date }) =>
    date === UNREFERENCED_DATE ? date : `${getOriginalReference(documentId)}/${date}`;

  for (const transaction of bankTransactions) {
    const key = getKey(transaction);
    const bookings = ledgerEntries.filter(
      (entry) =>
        entry.id === transaction.confirmedEntryId ||
        (['bank', 'manual'].includes(entry.source) && getKey(entry) === key),
    );
    assert.ok(bookings.length > 0, `The bank transaction ${key} is not booked`);

    // "Mark paid" may stand for several transactions.
    const bookingIds = bookings
      .filter(({ source, deleted }) => source !== 'markedPaid' && !deleted)
      .map(({ id }) => id);
    const bookedAmount = sumEntries(
      ledgerEntries.filter((entry) => bookingIds.includes(entry.originalEntryId ?? entry.id)),
    );
    assert.ok(
      compareDecimals(bookedAmount, transaction.amount) <= 0,
      `The bank transaction ${key} of ${transaction.amount} is booked as ${bookedAmount}`,
    );
  }
}

function checkConfirmations({ ledgerEntries, bankTransactions }) {
  for (const { id, date, amount, confirmedEntryId, ledgerEntryId } of bankTransactions.filter(
    ({ isSuperseded }) => !isSuperseded,
  )) {
    const undo = ledgerEntries.find(
      ({ source, originalEntryId }) => source === 'undo' && originalEntryId === confirmedEntryId,
    );
    if (!undo || undo.knownEntryIds.includes(ledgerEntryId)) continue;
    assert.ok(
      ledgerEntries.some(
        (entry) =>
          ['bank', 'manual'].includes(entry.source) &&
          entry.date === date &&
          entry.amount === amount,
      ),
      `The bank transaction ${id} lost its amount to an undo that had not seen it`,
    );
  }
}

/** Corrections can lower an entry or move it to another invoice, but never multiply it. */
function checkEntryBalances({ ledgerEntries }) {
  for (const { id, amount } of ledgerEntries.filter((entry) => entry.originalEntryId === null)) {
    const balance = sumEntries(
      ledgerEntries.filter((entry) => (entry.originalEntryId ?? entry.id) === id),
    );
    assert.equal(
      limitAmount(balance, amount),
      balance,
      `The entry ${id} of ${amount} counts as ${balance}`,
    );
  }
}

function checkLedger(records, devices) {
  for (const entryId of devices.flatMap(({ journal }) => journal.ledgerEntryIds)) {
    assert.ok(
      records.ledgerEntries.some(({ id }) => id === entryId),
      `The ledger entry ${entryId} is lost`,
    );
  }
  for (const invoice of records.documents.filter(({ kind }) => kind === 'invoice'))
    checkInvoiceLedger(invoice, records);
}

/** `records` are the server's, by collection. `devices` are the final states of the devices. */
export function checkInvariants(records, devices) {
  checkConvergence(records, devices);
  checkTypedTexts(records, devices);
  checkFrozenVersions(records, devices);
  checkNumbers(records);
  checkCustomers(records);
  checkLedger(records, devices);
  checkEntryBalances(records);
  checkBankTransactions(records);
  checkConfirmations(records);
}
