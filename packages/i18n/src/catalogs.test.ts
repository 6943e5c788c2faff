import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { findLanguage, LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

async function loadMessages(language) {
  return new Map(flattenCatalog((await language.loadBundle()).catalog));
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

const englishMessages = await loadMessages(findLanguage('en'));

describe.each(LANGUAGES)('catalog $code', async (language) => {
  const messages = await loadMessages(language);

  it("has the English keys, with the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language.code).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders', () => {
    const mismatches = [...messages].filter(([key, message]) => {
      const expected = listPlaceholders(
        englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '',
      );
      // A form for a single number may spell that number out.
      const implicitCount =
        /_(zero|one|two)$/.test(key) && expected.includes('{{count}}') ? '{{count}}' : '';
      return listPlaceholders(message + implicitCount).join() !== expected.join();
    });
    expect(mismatches).toEqual([]);
  });
});

it('has 48 languages', () => {
  expect(new Set(LANGUAGES.map((language) => language.code)).size).toBe(48);
});

it('has no catalog that shares most of its sentences with another', async () => {
  const catalogs = await Promise.all(
    LANGUAGES.map(async (language) => ({
      code: language.code,
      messages: await loadMessages(language),
    })),
  );
  const sentenceKeys = [...englishMessages]
    .filter(([, message]) => message.length > 40)
    .map(([key]) => key);
  const countShared = (left, right) =>
    sentenceKeys.filter((key) => left.messages.get(key) === right.messages.get(key)).length;
  const similarPairs = catalogs.flatMap((left, index) =>
    catalogs
      .slice(0, index)
      .filter((right) => countShared(left, right) > sentenceKeys.length / 2)
      .map((right) => [left.code, right.code]),
  );
  expect(similarPairs).toEqual([]);
});

it('has a message for every problem code in the source', () => {
  const repositoryRoot = new URL('../../../', import.meta.url);
  const sourceDirectories = ['apps', 'packages'].flatMap((parent) =>
    readdirSync(new URL(parent, repositoryRoot)).map(
      (name) => new URL(`${parent}/${name}/src/`, repositoryRoot),
    ),
  );
  const sources = sourceDirectories.filter(existsSync).flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
      .map((path) => readFileSync(new URL(path, directory), 'utf8')),
  );
  const codes = Array.from(
    sources.join().matchAll(/create(?:Problem|Failure)\(\s*'(\w+)'/g),
    (match) => match[1],
  );
  const translatedKeys = new Set(
    [...englishMessages.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')),
  );

  expect(codes).toContain('required');
  expect(codes.filter((code) => !translatedKeys.has(`problems.${code}`))).toEqual([]);
});
