import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

export const FIXTURE_EMAIL = 'aebi@example.org';
const VERSIONS_DIRECTORY = new URL('versions/', import.meta.url);

export function listFixtureVersions() {
  return readdirSync(VERSIONS_DIRECTORY);
}

export function readFixture(version: string, fileName: string) {
  return gunzipSync(readFileSync(new URL(`${version}/${fileName}.gz`, VERSIONS_DIRECTORY)));
}

/** Fails if the file exists, because the fixtures of a released version must never change. */
export function writeFixture(version: string, fileName: string, content: string | Uint8Array) {
  mkdirSync(new URL(version, VERSIONS_DIRECTORY), { recursive: true });
  writeFileSync(new URL(`${version}/${fileName}.gz`, VERSIONS_DIRECTORY), gzipSync(content), {
    flag: 'wx',
  });
}
