import { expect, test } from './support/fixtures';
import { findLayoutProblems } from './support/layout-problems';
import { openSampleApp } from './support/sample-app';
import { MAIN_SCREENS, PHONE_DIALOGS } from './support/screens';
import { collectProblems } from './support/visit-screens';

const SCREENS = [...MAIN_SCREENS, ...PHONE_DIALOGS];
const MIN_SCROLL_AREA_HEIGHT = 150;

/** Enlarges the text alone, as a phone's font setting does. */
function doubleTextSize(page) {
  return page.evaluate(() => {
    // On a phone, the calendar and the avatars size themselves by properties that a browser ignores.
    const selfSizingSelector = '[role=radio][aria-label], h2[aria-label], [aria-hidden]:not([dir])';
    const tabBarScale = 1.3;
    function getScale(element) {
      if (element.closest('nav')) return tabBarScale;
      return element.closest(selfSizingSelector) ? 1 : 2;
    }
    for (const element of document.querySelectorAll('[dir=auto], input, select')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${getScale(element)})`;
      element.style.lineHeight = `calc(${lineHeight} * ${getScale(element)})`;
    }
  });
}

/** Finds scrolling content for which the fixed header and footer leave too little room. */
function findSmallScrollAreas(page) {
  return page.evaluate(
    (minHeight) =>
      [...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter(
          ({ clientHeight, scrollHeight }) => clientHeight < Math.min(scrollHeight, minHeight),
        )
        .map(({ clientHeight }) => `scroll area of ${clientHeight} px`),
    MIN_SCROLL_AREA_HEIGHT,
  );
}

async function findProblems({ page, userTexts }) {
  return [...(await findLayoutProblems(page, userTexts)), ...(await findSmallScrollAreas(page))];
}

test('the main screens fit at a browser zoom of 200% @desktop', async ({ page, viewport }) => {
  await page.setViewportSize({ width: viewport.width / 2, height: viewport.height / 2 });
  const app = await openSampleApp(page);
  expect(await collectProblems(app, SCREENS, () => findProblems(app))).toEqual([]);
});

test('the main screens fit at a text size of 200% @phone', async ({ page }) => {
  const app = await openSampleApp(page);
  const problems = await collectProblems(app, SCREENS, async () => {
    await doubleTextSize(page);
    return findProblems(app);
  });
  expect(problems).toEqual([]);
});
