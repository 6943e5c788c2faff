import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';

const WEB_DIRECTORY = '../app/dist';
const COMPRESSIBLE_FILE = /\.(html|css|m?js|json|svg|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Writes the variants that `@fastify/static` serves, so that no request pays for compression. */
async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

// The workspaces export TypeScript source, so they are bundled.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@craftsman/')),
});

const webFiles = await readdir(WEB_DIRECTORY, { recursive: true });
await Promise.all(
  webFiles
    .filter((path) => COMPRESSIBLE_FILE.test(path))
    .map((path) => compressFile(join(WEB_DIRECTORY, path))),
);
