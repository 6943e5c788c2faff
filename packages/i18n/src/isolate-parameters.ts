import type { Problem } from '@craftsman/domain/result';
import type { Translator } from './translator';

const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
/** A screen takes a paragraph's direction from its first letter. */
const STARTS_WITH_RIGHT_TO_LEFT_LETTER = /^[\u0590-\u08ff]/;
const HAS_RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

function isolateValues(params: Problem['params']): Problem['params'] {
  if (!params) return undefined;
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      typeof value === 'string' ? FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE : value,
    ]),
  );
}

function markDirection(text: string): string {
  const needsMark =
    HAS_RIGHT_TO_LEFT_LETTER.test(text) && !STARTS_WITH_RIGHT_TO_LEFT_LETTER.test(text);
  return needsMark ? RIGHT_TO_LEFT_MARK + text : text;
}

/**
 * For screens. A name or a number inside a right-to-left sentence keeps its own order, and the
 * sentence runs right to left even if it starts with a Latin word.
 */
export function isolateParameters<Source extends Translator>(source: Source): Source {
  if (source.direction === 'ltr') return source;
  const overrides: Pick<Translator, 't' | 'translateProblem'> = {
    t: (key, params) => markDirection(source.t(key, isolateValues(params))),
    translateProblem: (problem) =>
      markDirection(source.translateProblem({ ...problem, params: isolateValues(problem.params) })),
  };
  return { ...source, ...overrides };
}
