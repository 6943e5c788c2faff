import { COMPANY_ID } from '@craftsman/domain/records/company';
import { buildCompanyFields, buildCustomerFields } from '@craftsman/domain/test/record-builders';
import { expect, it } from 'vitest';
import { addHours, addReport, createInvoice } from '../../../test/sync/device-commands';
import { listRecords } from '../../../test/sync/list-records';
import { createDevice, setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { deleteCustomer } from '../../data/customers/customers';
import { listNotices } from '../../data/notices/notices';
import { restoreVersion } from '../../data/notices/restore-version';
import { deleteProject } from '../../data/projects/delete-project';
import { deleteRecord } from '../../data/store/record-commands';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const { createFirm, createFirmWith } = setUpSyncTests();

it('fault 2: a correction wins over a value from a clock that is years ahead', async () => {
  const { phone, office, customerId } = await createFirm();
  phone.clockErrorMs = 5 * YEAR_MS;
  await phone.update('customers', customerId, { phone: '079 000' });
  await syncInOrder(phone, office);

  await office.update('customers', customerId, { phone: '079 111' });
  await syncInOrder(office, phone);

  expect(await phone.get('customers', customerId)).toMatchObject({ phone: '079 111' });
  expect(await phone.run(listNotices)).toEqual([]);
});

it('fault 5: edits of different fields both stay', async () => {
  const { phone, office, customerId } = await createFirm();
  await phone.update('customers', customerId, { phone: '079 111' });
  await office.update('customers', customerId, { email: 'regula@example.org' });
  await syncInOrder(office, phone, office);

  for (const device of [office, phone]) {
    expect(await device.get('customers', customerId)).toMatchObject({
      phone: '079 111',
      email: 'regula@example.org',
    });
    expect(await device.run(listNotices)).toEqual([]);
  }
});

it.each(['first', 'last'])(
  'fault 6: the later edit wins, and a loser that synced %s can be restored',
  async (order) => {
    const { phone, office, customerId } = await createFirm();
    await phone.update('customers', customerId, { notes: 'earlier' });
    await office.update('customers', customerId, { notes: 'later' });
    if (order === 'first') await phone.sync();
    await syncInOrder(office, phone);

    const notices = await phone.run(listNotices);
    expect(await phone.get('customers', customerId)).toMatchObject({ notes: 'later' });
    expect(notices).toMatchObject([{ kept: { notes: 'later' }, lost: { notes: 'earlier' } }]);

    await phone.run(restoreVersion, notices[0]);
    await syncInOrder(phone, office);
    expect(await office.get('customers', customerId)).toMatchObject({ notes: 'earlier' });
  },
);

it("fault 15: a second onboarded device keeps its records and yields to the account's company", async () => {
  const { session, office } = await createFirm();
  const tablet = createDevice(session);
  await tablet.insert('company', buildCompanyFields({ name: 'Zweite Eingabe' }), COMPANY_ID);
  await tablet.insert('customers', buildCustomerFields({ name: 'Beat Keller' }));
  await tablet.sync();

  expect(await tablet.run(listRecords, 'company')).toMatchObject([{ name: 'Malerei Aebi GmbH' }]);
  expect(await tablet.run(listNotices)).toMatchObject([{ lost: { name: 'Zweite Eingabe' } }]);
  await office.sync();
  expect(await office.run(listRecords, 'customers')).toHaveLength(2);
});

it('fault 19: an edit keeps the fields of a newer version of the app', async () => {
  const { phone, office, customerId } = await createFirm();
  await phone.update('customers', customerId, { loyalty: { level: 3 } });
  await syncInOrder(phone, office);
  await office.update('customers', customerId, { notes: 'edited' });
  await syncInOrder(office, phone);

  expect(await phone.get('customers', customerId)).toMatchObject({
    notes: 'edited',
    loyalty: { level: 3 },
  });
});

it.each(['first', 'last'])(
  'fault 21: an invoice restores a customer whose delete synced %s',
  async (order) => {
    const { phone, office, customerId } = await createFirm();
    await phone.run(deleteCustomer, customerId);
    if (order === 'first') await phone.sync();
    await office.run(createInvoice, customerId);
    await syncInOrder(office, phone);

    expect(await phone.get('customers', customerId)).toMatchObject({ deleted: false });
  },
);

it('fault 28: hours that two workers add to one report both stay', async () => {
  const { phone, office, id } = await createFirmWith(addReport);
  await office.run(addHours, id, 'Beat');
  await phone.run(addHours, id, 'Ana');
  await syncInOrder(phone, office);

  const { timeEntries } = await office.get('workReports', id);
  expect(timeEntries.map(({ worker }) => worker).sort()).toEqual(['Ana', 'Beat', 'Luca Bianchi']);
  expect(await office.run(listNotices)).toEqual([]);
});

it('restores a record that was edited here and deleted there', async () => {
  const { phone, office, projectId } = await createFirm();
  await phone.update('projects', projectId, { notes: 'Key under the mat' });
  await office.run(deleteRecord, 'projects', projectId);
  await syncInOrder(office, phone);

  const [notice] = await phone.run(listNotices);
  expect(await phone.run(restoreVersion, notice)).toMatchObject({
    deleted: false,
    notes: 'Key under the mat',
  });
});

it.each(['first', 'last'])('a report restores a project whose delete synced %s', async (order) => {
  const firm = await createFirm();
  const { phone, office, projectId } = firm;
  await office.run(deleteProject, projectId);
  if (order === 'first') await office.sync();
  await phone.run(addReport, firm);
  await syncInOrder(phone, office);

  expect(await office.get('projects', projectId)).toMatchObject({ deleted: false });
});
