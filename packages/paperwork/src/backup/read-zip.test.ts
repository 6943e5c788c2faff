import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createSourceFile } from '../../test/import-files';
import { streamZip } from '../exports/zip';
import { readZipDirectory, readZipEntry } from './read-zip';

it('reads an entry that itself contains ZIP signatures', async () => {
  const bytes = zipSync({ inner: Uint8Array.of(1) });
  const file = createSourceFile(await buffer(streamZip([{ path: 'outer', bytes }])));
  const [entry] = await readZipDirectory(file);
  expect(await readZipEntry(file, entry)).toEqual(bytes);
});

it('reads the ZIP64 directory of more than 65,535 entries', async () => {
  const entries = Array.from({ length: 65_536 }, (_, index) => [index, new Uint8Array()]);
  const file = createSourceFile(zipSync(Object.fromEntries(entries), { level: 0 }));
  expect(await readZipDirectory(file)).toHaveLength(65_536);
});
