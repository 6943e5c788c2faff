import { expect, test } from 'vitest';
import { listVisualSegments, splitSegments } from './segments';

function listShownTexts(line, direction) {
  return listVisualSegments(line, direction).map(({ text, mirroredText }) => mirroredText ?? text);
}

test.each([
  ['a Persian word with a non-joiner', 'گچ\u200cکاری'],
  ['a Devanagari word', 'क्षेत्रफल'],
  ['a Thai consonant with its vowel and tone', 'น้ำ'],
  ['a letter with a combining accent', 'q\u0303'],
  ['an emoji sequence', '👨🏽\u200d🔧'],
  ['a flag', '🇨🇭'],
])('%s is one segment', (_, text) => {
  expect(splitSegments(`${text}.`)).toEqual([text, '.']);
});

test('digits run left to right between right-to-left words', () => {
  expect(listShownTexts('غرفة 12 دهان', 'rtl')).toEqual(['دهان', ' ', '1', '2', ' ', 'غرفة']);
});

test('brackets are mirrored in right-to-left text', () => {
  expect(listShownTexts('(دهان)', 'rtl')).toEqual(['(', 'دهان', ')']);
});

test('emoji follow the direction of their text', () => {
  expect(listShownTexts('دهان😀👍', 'rtl')).toEqual(['👍', '😀', 'دهان']);
});
