import type { Language } from '@craftsman/i18n/languages';

export function applyLanguage({ code, direction }: Language): void {
  document.documentElement.lang = code;
  document.documentElement.dir = direction;
}
