/** The keys, paths and values below are those that version 0.1.0 stored. They must never change. */
import 'fake-indexeddb/auto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createAuthStateStore } from '@craftsman/api-client/create-auth-state-store';
import { startTestServer } from '@craftsman/server/test/start-test-server';
import { openDB } from 'idb';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openBlobStore } from '../../src/platform/blobs.web';
import { getStoreName, readRegistry } from '../../src/sync/account/store-registry';

const SESSION = {
  serverUrl: 'https://craftsman.example.org',
  accountId: 'b2b83bb1-8e7b-4da9-9f1d-4a273ebaf56a',
  signInId: '0b1c7f4e-52d3-4c0a-9a57-6f1f0c3d9e21',
  email: 'aebi@example.org',
  token: 'token',
};
const ACCOUNT_KEY = 'ac52771f-4a70-5871-ba48-918714ddbf9a';
const FILE_ID = '5d0e3a52-8c1b-4f67-b2a4-97c6e1f08d33';
const CONTENT = new Uint8Array([1, 2, 3]);

function readStoredRegistry(preferences: Record<string, string>) {
  return readRegistry({ readPreference: (key) => preferences[key] ?? null });
}

it('reads a stored session', async () => {
  const json = JSON.stringify({ session: SESSION, isExpired: false });
  const store = createAuthStateStore({ read: async () => json, onExternalChange: vi.fn() });
  expect(await store.getState()).toMatchObject({ session: SESSION, isExpired: false });
});

it('finds the store of a device without an account', () => {
  expect(getStoreName(readStoredRegistry({}), null)).toBe('craftsman');
});

it('finds the store that a sign-in created', () => {
  expect(getStoreName(readStoredRegistry({}), SESSION)).toBe(`craftsman-${ACCOUNT_KEY}`);
});

it('finds the local store that joined an account', () => {
  const storeRegistry = `{"localName":"other","namesByAccount":{"${ACCOUNT_KEY}":"craftsman"},"pendingRemovals":[]}`;
  expect(getStoreName(readStoredRegistry({ storeRegistry }), SESSION)).toBe('craftsman');
});

it.each([
  ['bytes', CONTENT],
  ['blob', new Blob([CONTENT])],
])("reads a browser's file content that is stored as %s", async (storeName, value) => {
  const database = await openDB(`${storeName}-blobs`, 1, {
    upgrade: (newDatabase) => newDatabase.createObjectStore('blobs'),
  });
  await database.put('blobs', value, FILE_ID);
  database.close();

  expect(await (await openBlobStore(storeName)).read(FILE_ID)).toEqual(CONTENT);
});

it("serves a file from the server's directory", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { accountId, token } = await server.signIn();
  const accountDirectory = join(server.environment.FILES_DIR, accountId);
  await mkdir(accountDirectory, { recursive: true });
  await writeFile(join(accountDirectory, FILE_ID), CONTENT);

  const response = await fetch(`${server.url}/files/${FILE_ID}`, {
    headers: { authorization: `Bearer ${token}` },
  });

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(CONTENT);
});
