import 'fake-indexeddb/auto';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openBlobStore } from './blobs.web';

test.each([1, 60_000, 60_001])('content of %i bytes reads back unchanged', async (byteCount) => {
  const blobs = await openBlobStore(randomUUID());
  const bytes = new Uint8Array(randomBytes(byteCount));
  await blobs.write('file', bytes);

  expect(await blobs.read('file')).toEqual(bytes);
});

test('a view is stored without the rest of its buffer', async () => {
  const blobs = await openBlobStore(randomUUID());
  await blobs.write('file', new Uint8Array(1_000).subarray(10, 13));

  expect((await blobs.read('file')).buffer.byteLength).toBe(3);
});

test('concurrent calls of openUri each return their own content', async () => {
  const blobs = await openBlobStore(randomUUID());
  await blobs.write('small', new Uint8Array([1, 2, 3]));
  await blobs.write('large', new Uint8Array(100_000));

  const handles = await Promise.all(['small', 'missing', 'large'].map(blobs.openUri));

  expect(handles.map((handle) => handle?.uri)).toEqual([
    'data:application/octet-stream;base64,AQID',
    undefined,
    expect.stringMatching(/^blob:/),
  ]);
});
