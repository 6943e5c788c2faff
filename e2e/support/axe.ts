import type { Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Call it before the page loads. */
export function installAxe(page: Page) {
  return page.addInitScript(axe.source);
}

export function findAxeViolations(page: Page): Promise<string[]> {
  return page.evaluate(async (tags) => {
    const options = { runOnly: tags, resultTypes: ['violations'], selectors: false };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  }, WCAG_22_AA_TAGS);
}
