import { expect, it } from 'vitest';
import { createBackupBytes, dumpStore, restoreBackupBytes } from '../../../test/backup-helpers';
import { addInvoice, createInvoice } from '../../../test/sync/device-commands';
import { createDevice, setUpSyncTests, syncInOrder } from '../../../test/sync/test-devices';
import { markInvoicePaid } from '../../data/payments/payments';

const { createFirm, createFirmWith } = setUpSyncTests();

it('sends the records of a backup to the other devices', async () => {
  const { session, phone, office, customerId } = await createFirm();
  const unsentInvoice = await phone.run(createInvoice, customerId);
  await office.run(restoreBackupBytes, await phone.run(createBackupBytes));
  const tablet = createDevice(session);
  await syncInOrder(office, tablet);

  expect(await tablet.get('documents', unsentInvoice.id)).toEqual(unsentInvoice);
});

it.each(['before', 'after'])(
  'an old backup that is restored %s the first sync changes no record',
  async (order) => {
    const { session, phone, id, customerId } = await createFirmWith(addInvoice);
    const backup = await phone.run(createBackupBytes);
    await phone.run(markInvoicePaid, id);
    await phone.update('customers', customerId, { notes: 'newer' });
    await phone.sync();
    const expected = await phone.run(dumpStore);

    const tablet = createDevice(session);
    if (order === 'after') await tablet.sync();
    await tablet.run(restoreBackupBytes, backup);
    await tablet.sync();

    expect(await tablet.run(dumpStore)).toEqual(expected);
  },
);

it("renumbers a backup's invoice whose number the account has used since", async () => {
  const { phone, office, customerId } = await createFirm();
  const unsentInvoice = await phone.run(createInvoice, customerId);
  const syncedInvoice = await office.run(createInvoice, customerId);
  await office.sync();
  await office.run(restoreBackupBytes, await phone.run(createBackupBytes));
  await office.sync();

  expect(await office.get('documents', syncedInvoice.id)).toEqual(syncedInvoice);
  expect(await office.get('documents', unsentInvoice.id)).toMatchObject({ number: 'R-2027-0002' });
});
