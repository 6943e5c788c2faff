import type { Page } from '@playwright/test';
import englishCatalog from '../../packages/i18n/locales/en.json' with { type: 'json' };

const RAW_KEY_PATTERN = `(?<![\\w@.])(${Object.keys(englishCatalog).join('|')})\\.[a-z]|\\{\\{`;

/** Runs in the page, so it can use nothing from this module. */
function inspectLayout(rawKeyPattern: string) {
  const TOLERANCE_PX = 1;
  const BREAKABLE_WORD = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\u00ad]/u;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.documentElement;
  const segmenter = new Intl.Segmenter(document.documentElement.lang, { granularity: 'word' });
  const canvasContext = new OffscreenCanvas(1, 1).getContext('2d');
  const problems: { kind: string; text: string }[] = [];

  function createRange(node: Text, start = 0, end = node.data.trimEnd().length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function spansLines(range: Range) {
    const rects = [...range.getClientRects()];
    return rects.some((rect) => rect.top > rects[0].top + rects[0].height / 2);
  }

  function hasBrokenWord(node: Text) {
    if (!spansLines(createRange(node))) return false;
    return [...segmenter.segment(node.data)]
      .filter(({ segment, isWordLike }) => isWordLike && !BREAKABLE_WORD.test(segment))
      .some(({ segment, index }) => spansLines(createRange(node, index, index + segment.length)));
  }

  function isTruncated(element: Element) {
    // Tall scripts exceed their line box a little. A hidden line exceeds it by more than the font size.
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight + fontSize
    );
  }

  function overflowsAncestor(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const isControl = parent.matches('a, button, [tabindex="0"]');
      if (!isControl && getComputedStyle(parent).overflowX === 'visible') continue;
      if (isCarousel(parent)) return false;
      const bounds = parent.getBoundingClientRect();
      if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
    }
    return false;
  }

  /** A horizontal `ScrollView`, such as a row of photos. */
  function isCarousel(element: Element) {
    return getComputedStyle(element).overflow === 'auto hidden';
  }

  function fitsField(field: Element, text: string) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(field);
    canvasContext.font = `${fontSize} ${fontFamily}`;
    const contentWidth = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return canvasContext.measureText(text).width <= contentWidth + TOLERANCE_PX;
  }

  function scrollsSideways(element: Element) {
    if (element.scrollWidth <= element.clientWidth + TOLERANCE_PX) return false;
    return element.matches('html, body') || getComputedStyle(element).overflowY === 'auto';
  }

  for (const element of [root, ...root.querySelectorAll(':not(svg *, option)')]) {
    if (!element.checkVisibility()) continue;
    const nodes = [...element.childNodes].filter(
      (node) => node instanceof Text && node.data.trim(),
    );
    const fieldText = element.selectedOptions?.[0]?.text ?? element.getAttribute('placeholder');
    const text = fieldText ?? nodes.map((node) => node.data).join('');
    const allTexts = `${text} ${element.ariaLabel ?? ''}`.trim();

    if (allTexts.match(rawKeyPattern)) problems.push({ kind: 'raw key', text: allTexts });
    if (scrollsSideways(element)) problems.push({ kind: 'sideways scroll', text: '' });
    if (element.matches('select, input') && !fitsField(element, text))
      problems.push({ kind: 'truncated', text });
    if (nodes.length === 0 || element.matches('textarea')) continue;
    if (isTruncated(element)) problems.push({ kind: 'truncated', text });
    if (overflowsAncestor(element)) problems.push({ kind: 'overflow', text });
    if (nodes.some(hasBrokenWord)) problems.push({ kind: 'broken word', text });
  }
  return problems;
}

/**
 * Inspects the open dialog, or else the screen. A text that contains one of `userTexts` may be cut short
 * or broken, as the titles in lists and calendar bars are.
 */
export async function findLayoutProblems(page: Page, userTexts: string[] = []) {
  const problems = await page.evaluate(inspectLayout, RAW_KEY_PATTERN);
  const containsUserText = (text: string) => userTexts.some((userText) => text.includes(userText));
  const descriptions = problems
    .filter(
      ({ kind, text }) => !(['truncated', 'broken word'].includes(kind) && containsUserText(text)),
    )
    .map(({ kind, text }) => `${kind}: ${text}`);
  return [...new Set(descriptions)];
}
