import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const FONTSOURCE_FILE_NAME = /^(?<family>.+)-\w+-(?<weight>\w+)-normal\.woff2?$/;

function getModuleSpecifier(fileName: string): string {
  const font = FONTSOURCE_FILE_NAME.exec(fileName)?.groups;
  if (!font) return `../fonts/${fileName}`;
  const scope = font.weight === 'wght' ? '@fontsource-variable' : '@fontsource';
  return `${scope}/${font.family}/files/${fileName}`;
}

export function loadNodeAsset(fileName: string): Promise<Uint8Array> {
  return readFile(createRequire(import.meta.url).resolve(getModuleSpecifier(fileName)));
}
