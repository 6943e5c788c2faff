import {
  buildCompanyFields,
  buildCustomerFields,
  buildLine,
  QR_IBAN,
} from '@craftsman/domain/test/record-builders';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createBackupBytes, dumpStore, restoreBackupBytes } from '../../../test/backup-helpers';
import { openSeededStore, openTestStore } from '../../../test/open-test-store';
import { createCompany, getCompany, updateCompany } from '../company/company';
import { createDraft } from '../documents/drafts';
import { issueDocument } from '../documents/issue-document';
import { saveFile } from '../files/file-content';
import { markInvoicePaid } from '../payments/payments';
import { getBackupStatus, postponeBackupReminder } from './backup-status';

const OTHER_FIRM = { name: 'Gipserei Zürcher', vatNo: '', qrIban: '' };
const LATER_CLOCK = { getTime: () => Date.parse('2027-02-01T09:00:00Z') };

async function issueInvoice(store, projectId) {
  const draft = await createDraft(store, { kind: 'invoice', projectId, lines: [buildLine()] });
  return issueDocument(store, draft.id);
}

async function openFirm() {
  const firm = await openSeededStore();
  const invoice = await issueInvoice(firm.store, firm.project.id);
  const file = await saveFile(firm.store, {
    purpose: 'attachment',
    projectId: firm.project.id,
    name: 'Plan.pdf',
    mime: 'application/pdf',
    bytes: Buffer.from('%PDF plan'),
  });
  return { ...firm, invoice, file };
}

/** Closes the store, because only one can be open at a time. */
async function backUpFirm() {
  const { store, ...records } = await openFirm();
  const backup = {
    ...records,
    bytes: await createBackupBytes(store),
    dump: await dumpStore(store),
  };
  await store.close();
  return backup;
}

/** `editText` returns the new text of the entries whose path contains `pathPart`, or `null` to remove them. */
function editArchive(bytes, pathPart, editText) {
  const entries = Object.entries(unzipSync(bytes)).flatMap(([path, content]) => {
    if (!path.includes(pathPart)) return [[path, content]];
    const text = editText(Buffer.from(content).toString());
    return text === null ? [] : [[path, Buffer.from(text)]];
  });
  return zipSync(Object.fromEntries(entries));
}

describe('restoring on a fresh install', () => {
  it('brings back every record and file', async () => {
    const { bytes, dump } = await backUpFirm();
    const store = await openTestStore();
    await restoreBackupBytes(store, bytes);
    expect(await dumpStore(store)).toEqual(dump);
  });

  it('brings back a collection that fills several pages', async () => {
    const { store: source } = await openSeededStore();
    for (let index = 0; index < 15; index += 1) {
      await source.insert('customers', buildCustomerFields({ notes: 'ü'.repeat(50_000) }));
    }
    const bytes = await createBackupBytes(source);
    await source.close();
    const store = await openTestStore();
    await restoreBackupBytes(store, bytes);
    expect(await store.count('customers', 'byName')).toBe(16);
  });

  it.each(['R-2027-0041', '41'])('continues after the last number %j', async (lastNumber) => {
    const { bytes, project } = await backUpFirm();
    const store = await openTestStore();
    await restoreBackupBytes(store, bytes, lastNumber);
    expect((await issueInvoice(store, project.id)).number).toBe('R-2027-0042');
  });

  it('refuses a last number with an unknown prefix', async () => {
    const { bytes } = await backUpFirm();
    await expect(restoreBackupBytes(await openTestStore(), bytes, '2027-41')).rejects.toThrow(
      'invalidInvoiceNumber',
    );
  });

  it('replaces a company that was only onboarded', async () => {
    const { bytes } = await backUpFirm();
    const store = await openTestStore(LATER_CLOCK);
    await createCompany(store, buildCompanyFields({ ...OTHER_FIRM, phone: '031 1' }));
    await restoreBackupBytes(store, bytes);
    expect(await getCompany(store)).toMatchObject(buildCompanyFields());
  });
});

describe('restoring over existing work', () => {
  it('keeps all that is newer than the backup, also after the firm was renamed', async () => {
    const { store, customer, invoice } = await openFirm();
    const bytes = await createBackupBytes(store);
    await updateCompany(store, OTHER_FIRM);
    await store.update('customers', customer.id, { phone: '079 1' });
    await markInvoicePaid(store, invoice.id);
    const expected = await dumpStore(store);
    await restoreBackupBytes(store, bytes);
    expect(await dumpStore(store)).toEqual(expected);
  });

  it('combines the company with one that was onboarded again', async () => {
    const { bytes } = await backUpFirm();
    const { store } = await openSeededStore({ qrIban: '', phone: '031 1' }, LATER_CLOCK);
    await restoreBackupBytes(store, bytes);
    expect(await getCompany(store)).toMatchObject({ qrIban: QR_IBAN, phone: '031 1' });
  });

  it('leaves no number used twice, however often it runs', async () => {
    const { bytes } = await backUpFirm();
    const { store, project } = await openSeededStore({}, LATER_CLOCK);
    await issueInvoice(store, project.id);
    await restoreBackupBytes(store, bytes);
    await restoreBackupBytes(store, bytes);
    expect(await store.list('documents', 'bySeries')).toMatchObject([
      { number: 'R-2027-0002' },
      { number: 'R-2027-0001' },
    ]);
  });

  it("refuses another firm's backup", async () => {
    const { bytes } = await backUpFirm();
    const { store } = await openSeededStore(OTHER_FIRM);
    await expect(restoreBackupBytes(store, bytes)).rejects.toThrow('backupOfAnotherFirm');
  });
});

it.each([
  ['is empty', () => new Uint8Array(), 'backupDamaged'],
  ['is truncated', (bytes) => bytes.subarray(0, -30), 'backupDamaged'],
  ['has a changed byte', (bytes) => bytes.with(bytes.indexOf('%PDF'), 0), 'backupDamaged'],
  ['lacks a file', (bytes) => editArchive(bytes, '.pdf', () => null), 'backupDamaged'],
  ['lacks records', (bytes) => editArchive(bytes, 'documents', () => null), 'backupDamaged'],
  [
    'has an invalid record',
    (bytes) => editArchive(bytes, 'documents', () => '{"id":"../x"}'),
    'backupDamaged',
  ],
  [
    'is newer',
    (bytes) =>
      editArchive(bytes, 'manifest', (text) => text.replace('"version": 1', '"version": 2')),
    'backupTooNew',
  ],
])('refuses a backup that %s before anything changes', async (_, damage, code) => {
  const { bytes } = await backUpFirm();
  const store = await openTestStore();
  await expect(restoreBackupBytes(store, damage(bytes))).rejects.toThrow(code);
  expect(await dumpStore(store)).toEqual({ records: {}, contents: {} });
  expect(await store.countLocal('')).toBe(0);
});

it('counts the files whose content is not on the device', async () => {
  const { store, file } = await openFirm();
  await store.blobs.remove(file.id);
  const manifestBytes = unzipSync(await createBackupBytes(store))['manifest.json'];
  expect(JSON.parse(Buffer.from(manifestBytes))).toMatchObject({
    fileCount: 0,
    missingFileCount: 1,
  });
});

describe('the reminder', () => {
  it.each([
    ['2027-01-14', 6, false],
    ['2027-01-15', 7, true],
  ])('is due a week after the last backup (%s)', async (today, ageDays, isReminderDue) => {
    const { store } = await openSeededStore();
    await createBackupBytes(store);
    expect(await getBackupStatus(store, today)).toEqual({ ageDays, isReminderDue });
  });

  it('is due a week after onboarding if there is no backup', async () => {
    const { store } = await openSeededStore();
    expect(await getBackupStatus(store, '2027-01-15')).toEqual({
      ageDays: null,
      isReminderDue: true,
    });
  });

  it('can be postponed', async () => {
    const { store } = await openSeededStore();
    await postponeBackupReminder({ ...store, ...LATER_CLOCK });
    expect(await getBackupStatus(store, '2027-02-03')).toMatchObject({ isReminderDue: false });
  });
});
