import { expect, test } from 'vitest';
import { wrapText } from './wrap-text';

function wrapToLength(text, maxLength) {
  const lines = wrapText(text, maxLength, { fontSize: 1 }, (line) => line.length);
  return lines.map((line) => line.text);
}

test('Thai breaks between words', () => {
  expect(wrapToLength('ผนังเพดานประตู', 7)).toEqual(['ผนัง', 'เพดาน', 'ประตู']);
});

test('Chinese punctuation does not start a line', () => {
  expect(wrapToLength('粉刷墙壁，发票', 4)).toEqual(['粉刷墙', '壁，发票']);
});

test('a small kana does not start a line', () => {
  expect(wrapToLength('壁のシャッター', 3).slice(0, 2)).toEqual(['壁の', 'シャッ']);
});

test('a document number is not broken', () => {
  expect(wrapToLength('Rechnung R-2027-0017', 17)).toEqual(['Rechnung', 'R-2027-0017']);
});
