import { expect, it } from 'vitest';
import { findLanguage } from './languages';

it.each([
  [['fr-CH'], 'fr'],
  [['gsw-CH'], 'de'],
  [['sr-Cyrl-RS'], 'sr-Latn'],
  [['no'], 'nb'],
  [['is-IS', 'da-DK'], 'da'],
  [['is-IS'], 'en'],
])('finds for the device languages %j the language %s', (tags, expected) => {
  expect(findLanguage(...tags).code).toBe(expected);
});
