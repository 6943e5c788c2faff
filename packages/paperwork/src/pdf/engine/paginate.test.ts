import { buildLine } from '@craftsman/domain/test/record-builders';
import { describe, expect, test } from 'vitest';
import { readPdfPages } from '../../../test/read-pdf';
import { renderDocument } from '../../../test/render-document';

const SLIP_TOP_MM = 192;
const FOOTER_TOP_MM = 283;

function buildLines(lineCount, overrides) {
  return Array.from({ length: lineCount }, () => buildLine(overrides));
}

async function renderPages(overrides) {
  return readPdfPages(await renderDocument(overrides));
}

function findLowestBaseline(pages, pattern) {
  const items = pages.flatMap((page) => page.items).filter((item) => pattern.test(item.text));
  return Math.max(0, ...items.map((item) => item.baseline));
}

test('no text touches the slip with 1 to 60 or 300 lines', async () => {
  for (const lineCount of [...Array.from({ length: 60 }, (_, index) => index + 1), 300]) {
    const pages = await renderPages({ lines: buildLines(lineCount), closingText: 'Schlusswort' });
    const lowestBaseline = findLowestBaseline(pages.slice(-1), /Wände|Total|Schlusswort|\d \/ \d/);
    expect(lowestBaseline, `${lineCount} lines`).toBeLessThan(SLIP_TOP_MM - 3);
  }
});

describe.each([
  ['plain text', 'Malerarbeiten'],
  ['text that needs shaping', 'دهان'],
])('with %s', (_, title) => {
  test('every page has its number and the page count', async () => {
    const pages = await renderPages({ title, lines: buildLines(70) });
    expect(pages.map((page) => page.text.match(/\d \/ \d/)[0])).toEqual([
      '1 / 3',
      '2 / 3',
      '3 / 3',
    ]);
  });

  test('a broken table repeats its header and carries the sum over', async () => {
    const [first, second] = await renderPages({ title, lines: buildLines(35, { unitPrice: '1' }) });
    const carriedSum = `Übertrag ${first.text.match(/Wände/g).length}.00`;

    expect(first.text).toContain(carriedSum);
    expect(second.text).toContain(`Betrag CHF ${carriedSum}`);
  });

  test('a description of three pages keeps every word above the footer', async () => {
    const words = Array.from({ length: 1200 }, (_, index) => `Wort${index}`);
    const pages = await renderPages({
      title,
      lines: buildLines(1, { description: words.join(' ') }),
    });

    expect(pages.flatMap((page) => page.text.match(/Wort\d+/g) ?? [])).toEqual(words);
    expect(findLowestBaseline(pages, /Wort|Übertrag/)).toBeLessThan(FOOTER_TOP_MM);
  });

  test('a word wider than its column is broken', async () => {
    const [page] = await renderPages({
      title,
      lines: buildLines(1, { description: 'Q'.repeat(300) }),
    });
    const fragments = page.items.filter((item) => item.text.includes('Q'));

    expect(fragments.map((item) => item.text).join('')).toHaveLength(300);
    expect(Math.max(...fragments.map((item) => item.right))).toBeLessThan(145);
  });
});

test('a heading does not end a page', async () => {
  const lines = buildLines(40).flatMap((line) => [
    buildLine({ type: 'heading', description: 'Raum' }),
    line,
  ]);
  for (const page of await renderPages({ lines })) expect(page.text).not.toMatch(/Raum Übertrag/);
});

test.each(['Zeile', 'Zeile 😀', 'Zeile ไทย', 'Zeile ', 'Zeile\t\r'])(
  'the line break after %j is kept',
  async (line) => {
    const [{ items }] = await renderPages({ closingText: `${line}\nFolge` });
    const findItem = (text) => items.find((item) => item.text.includes(text));
    expect(findItem('Folge').top).toBeGreaterThan(findItem('Zeile').baseline);
  },
);
