import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

function runPreview(kind, content) {
  const directory = mkdtempSync(join(tmpdir(), 'import-preview-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'list.csv');
  writeFileSync(path, content);
  const script = join(import.meta.dirname, 'import-preview.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, kind, path], { encoding: 'utf8' });
}

it('prints the records of a Windows-1252 file as JSON', () => {
  const { stdout } = runPreview(
    'catalogue',
    Buffer.from('Artikel;Preis\r\nGerüst;1\x92250.\x96', 'latin1'),
  );
  expect(JSON.parse(stdout)).toEqual([
    { name: 'Gerüst', articleNo: '', unit: 'pc', unitPrice: '1250', vatRate: '8.1' },
  ]);
});

it('exits with 1 and the message if it refuses the file', () => {
  expect(runPreview('customers', '')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'list.csv is empty.\n',
  });
});
