import type { Problem } from '@craftsman/domain/result';
import { createInstance } from 'i18next';
import { findLanguage, type TextDirection } from './languages';
import type { MessageKey } from './message-key';

/** A numeric `count` parameter selects the plural form. The result is plain, unescaped text. */
export type Translate = (key: MessageKey, params?: Record<string, string | number>) => string;

export interface Translator {
  language: string;
  direction: TextDirection;
  t: Translate;
  translateProblem: (problem: Problem) => string;
}

export async function loadTranslator(languageTag: string): Promise<Translator> {
  const { code, direction, loadBundle } = findLanguage(languageTag);
  const { catalog } = await loadBundle();
  const translate = await createInstance().init({
    lng: code,
    fallbackLng: false,
    resources: { [code]: { translation: catalog } },
    interpolation: { escapeValue: false },
  });

  // A render asks for hundreds of texts, and i18next resolves each key anew.
  const fixedTextsByKey = new Map<string, string>();

  function formatText(key: string, params: Problem['params'] = {}): string {
    const count = typeof params.count === 'number' ? params.count : undefined;
    // `replace` keeps parameter names such as `context` from being read as i18next options.
    return translate(key, { replace: params, count });
  }

  function translateKey(key: string, params?: Problem['params']): string {
    if (params) return formatText(key, params);
    const text = fixedTextsByKey.get(key) ?? formatText(key);
    fixedTextsByKey.set(key, text);
    return text;
  }

  return {
    language: code,
    direction,
    t: translateKey,
    translateProblem: (problem) => translateKey(`problems.${problem.code}`, problem.params),
  };
}
