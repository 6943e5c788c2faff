import { cleanText } from './clean-text';

/** Markup in which all text is escaped, with the ids of the stored images that it uses. */
export interface Html {
  markup: string;
  imageFileIds: string[];
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

export function escapeHtml(text: string): string {
  return cleanText(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function appendValue(target: Html, value: HtmlValue): void {
  if (Array.isArray(value)) {
    for (const item of value) appendValue(target, item);
  } else if (typeof value === 'string' || typeof value === 'number') {
    target.markup += escapeHtml(String(value));
  } else if (value) {
    target.markup += value.markup;
    target.imageFileIds.push(...value.imageFileIds);
  }
}

function isText(value: HtmlValue): boolean {
  return typeof value === 'number' || (typeof value === 'string' && value !== '');
}

/**
 * A template tag that escapes every string. `false`, `null` and `undefined` add nothing.
 * Pages preserve white space, so the template's own white space is dropped next to any element.
 */
export function html(sources: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const result: Html = { markup: '', imageFileIds: [] };
  sources.forEach((source, index) => {
    const compactSource = source.replace(/\s+/g, ' ').replace(/(>) | (?=<)/g, '$1');
    const isBetweenTexts = isText(values[index - 1]) && isText(values[index]);
    if (compactSource !== ' ' || isBetweenTexts) result.markup += compactSource;
    appendValue(result, values[index]);
  });
  return result;
}

/** The `src` attribute under which the host provides the content of `fileId`. */
export function getImageSource(fileId: string): string {
  return `stored-file:${fileId}`;
}
