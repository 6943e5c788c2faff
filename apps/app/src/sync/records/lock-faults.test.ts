import { expect, it } from 'vitest';
import { addDraft, addHours, addReport, signReportAs } from '../../../test/sync/device-commands';
import { createDevice, setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { updateDraft } from '../../data/documents/drafts';
import { issueDocument } from '../../data/documents/issue-document';
import { discardConflictCopy, keepConflictCopy } from '../../data/notices/conflict-copies';
import { listRecordNotices } from '../../data/notices/list-record-notices';
import { listNotices } from '../../data/notices/notices';
import { restoreVersion } from '../../data/notices/restore-version';
import { deleteRecord } from '../../data/store/record-commands';

const { createFirmWith } = setUpSyncTests();

async function issueTwoVersions() {
  const firm = await createFirmWith(addDraft);
  const { phone, office, id } = firm;
  await office.run(issueDocument, id);
  await phone.run(updateDraft, id, { title: 'Phone' });
  await phone.run(issueDocument, id);
  await syncInOrder(office, phone);
  const [notice] = await phone.run(listNotices);
  return { ...firm, notice };
}

it('fault 8: an issued invoice ignores a later edit, which is recovered as a draft', async () => {
  const { phone, office, id } = await createFirmWith(addDraft);
  const issued = await office.run(issueDocument, id);
  await phone.run(updateDraft, id, { title: 'Stale edit' });
  await syncInOrder(phone, office, phone);

  expect(await phone.get('documents', id)).toEqual(issued);
  const [notice] = await phone.run(listNotices);
  expect(await phone.run(restoreVersion, notice)).toMatchObject({
    status: 'draft',
    title: 'Stale edit',
  });
});

it('fault 8: a signed report ignores a later delete and later hours, which are recovered', async () => {
  const { phone, office, id } = await createFirmWith(addReport);
  const signed = await office.run(signReportAs, id, 'Regula Müller');
  await office.sync();
  await phone.run(addHours, id, 'Ana');
  await phone.run(deleteRecord, 'workReports', id);
  await phone.sync();

  expect(await phone.get('workReports', id)).toEqual(signed);
  const [notice] = await phone.run(listNotices);
  expect(await phone.run(restoreVersion, notice)).toMatchObject({
    locked: false,
    timeEntries: [{ worker: 'Ana' }],
  });
});

it('fault 9: two signed versions of a report are both kept', async () => {
  const { phone, office, id } = await createFirmWith(addReport);
  await office.run(signReportAs, id, 'First');
  await phone.run(addHours, id, 'Ana');
  await phone.run(signReportAs, id, 'Second');
  await syncInOrder(office, phone, office);

  const [notice] = await office.run(listNotices);
  expect(await office.get('workReports', id)).toMatchObject({
    signerName: 'First',
    timeEntries: [{}],
  });
  expect(await office.get('workReports', notice.lost.id)).toMatchObject({
    signerName: 'Second',
    timeEntries: [{}, { worker: 'Ana' }],
    locked: true,
    conflictOfId: id,
  });
});

it('fault 9: keeping the second issued version gives it a number of its own', async () => {
  const { phone, office, id, notice } = await issueTwoVersions();
  await phone.run(keepConflictCopy, notice);
  await syncInOrder(phone, office);

  expect(await office.get('documents', id)).toMatchObject({ number: 'R-2027-0001', title: '' });
  expect(await office.get('documents', notice.lost.id)).toMatchObject({
    number: 'R-2027-0002',
    title: 'Phone',
    conflictOfId: null,
  });
});

it('lets a device that joins later discard a conflict copy', async () => {
  const { session, phone, notice } = await issueTwoVersions();
  const tablet = createDevice(session);
  await tablet.sync();
  const [copyNotice] = await tablet.run(listRecordNotices, notice.lost.id);
  await tablet.run(discardConflictCopy, copyNotice);
  await syncInOrder(tablet, phone);

  expect(await phone.get('documents', notice.lost.id)).toMatchObject({ deleted: true });
});
