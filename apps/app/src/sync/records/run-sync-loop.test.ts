import {
  buildCustomerFields,
  buildLine,
  buildRecord,
} from '@craftsman/domain/test/record-builders';
import { afterEach, expect, it } from 'vitest';
import { listServerRecords } from '../../../test/sync/list-records';
import { connectTransport, setUpSyncTests } from '../../../test/sync/test-devices';
import { createDraft } from '../../data/documents/drafts';
import { issueDocument } from '../../data/documents/issue-document';
import { runSyncLoop } from './run-sync-loop';
import { settleNumbers } from './sync-requests';
import { getSyncStatus } from './sync-status';

const POLL_OPTIONS = { timeout: 30_000 };

const { createFirm } = setUpSyncTests();
let stopLoop;
afterEach(() => stopLoop());

async function startLoop(device, transport) {
  const controller = new AbortController();
  const completion = runSyncLoop(await device.run((store) => store), transport, controller.signal);
  stopLoop = () => {
    controller.abort();
    return completion;
  };
}

function expectState(device) {
  return expect.poll(async () => (await device.run(getSyncStatus)).state, POLL_OPTIONS);
}

async function pushCustomer(session) {
  const record = buildRecord('customers', buildCustomerFields());
  const rows = [{ record, replacedValues: null }];
  await connectTransport(session).push('customers', {
    mark: null,
    lostMark: null,
    deviceId: record.id,
    rows,
  });
  return record;
}

it('pushes a write without being asked', async () => {
  const { session, phone, customerId } = await createFirm();
  const transport = connectTransport(session);
  await startLoop(phone, transport);
  await expectState(phone).toEqual({ phase: 'synced' });

  await phone.update('customers', customerId, { notes: 'live' });

  await expect
    .poll(() => listServerRecords(transport, 'customers'), POLL_OPTIONS)
    .toMatchObject([{ notes: 'live' }]);
});

it('polls while the WebSocket is down', async () => {
  const { session, phone } = await createFirm();
  await startLoop(phone, { ...connectTransport(session), watchChanges: () => () => undefined });
  await expectState(phone).toEqual({ phase: 'synced' });

  const customer = await pushCustomer(session);

  await expect.poll(() => phone.get('customers', customer.id), POLL_OPTIONS).toEqual(customer);
});

it('counts unsent records while offline, and retries by itself', async () => {
  const { session, phone, customerId } = await createFirm();
  let isOnline = false;
  const sendRequest = (url, init) =>
    isOnline ? fetch(url, init) : Promise.reject(new TypeError('offline'));
  await startLoop(phone, connectTransport(session, sendRequest));
  await phone.update('customers', customerId, { notes: 'offline' });
  await expectState(phone).toEqual({ phase: 'offline', unsentCount: 1 });

  isOnline = true;
  await expectState(phone).toEqual({ phase: 'synced' });
});

it("reports a refusal with the server's message", async () => {
  const { session, phone } = await createFirm();
  await startLoop(phone, connectTransport({ ...session, token: 'invalid' }));

  await expectState(phone).toMatchObject({
    phase: 'failed',
    reason: expect.stringMatching(/sign in/i),
  });
});

it('settles a colliding number before the PDF is made', async () => {
  const { session, phone, office, customerId } = await createFirm();
  const content = { kind: 'invoice', customerId, lines: [buildLine()] };
  await office.run(issueDocument, (await office.run(createDraft, content)).id);
  await office.sync();
  const { id } = await phone.run(issueDocument, (await phone.run(createDraft, content)).id);

  await startLoop(phone, connectTransport(session));
  await phone.run(settleNumbers);

  expect(await phone.get('documents', id)).toMatchObject({ number: 'R-2027-0002' });
});
