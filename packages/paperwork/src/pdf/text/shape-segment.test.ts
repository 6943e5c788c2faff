import { create as createFont } from 'fontkit';
import { expect, test } from 'vitest';
import { loadNodeAsset } from '../../../cli/load-node-asset';
import { shapeSegment } from './shape-segment';

const stack = [createFont(await loadNodeAsset('noto-sans-bengali-bengali-400-normal.woff'))];

function listGlyphIds(word) {
  return shapeSegment(word, stack).glyphs.map(({ glyph }) => glyph.id);
}

test('a Bengali vowel sign has its initial form only at the start of a word', () => {
  const [initialVowel, , medialVowel] = listGlyphIds('বেবে');
  expect(medialVowel).not.toBe(initialVowel);
});

test('a Bengali reph stays in its syllable', () => {
  const expectedIds = listGlyphIds('র্তন');
  expect(listGlyphIds('পরিবর্তন').slice(-expectedIds.length)).toEqual(expectedIds);
});

test.each(['\u2066', '\u200f', '\u00ad'])('the invisible character %j has no glyph', (text) => {
  expect(listGlyphIds(text)).toEqual([]);
});
