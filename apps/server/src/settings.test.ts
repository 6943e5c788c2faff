import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseSettings } from './settings';

const exampleText = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
const environment = {
  ...parseEnv(exampleText),
  JWT_SECRET: 'k3Jx9QpL2vTz7WmB5nRc8YdF4hGs6AeU1oXi0w==',
};

it.each([
  'DATABASE_URL',
  'JWT_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'PUBLIC_URL',
  'FILES_DIR',
  'HOST',
  'PORT',
])('names %s if it is missing', (name) => {
  expect(() => parseSettings({ ...environment, [name]: '' })).toThrow(`${name} is not set`);
});

it.each([
  ['JWT_SECRET', 'secret'],
  ['JWT_SECRET', 'changeme'.repeat(8)],
  ['PUBLIC_URL', 'http://craftsman.example.org'],
  ['PUBLIC_URL', 'https://example.org/craftsman'],
  ['SMTP_URL', 'mail.example.org'],
  ['PORT', '70000'],
  ['STORAGE_QUOTA_MB', '1GB'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseSettings({ ...environment, [name]: value })).toThrow(`${name} must`);
});

it('accepts the optional settings of .env.example', () => {
  const example = parseEnv(exampleText.replace(/^#(?=\w+=)/gm, ''));
  const settings = parseSettings({ ...example, JWT_SECRET: environment.JWT_SECRET });
  expect(Object.keys(settings).sort()).toEqual(Object.keys(example).sort());
});
