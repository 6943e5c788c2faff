import type { Localization } from '@craftsman/i18n/localization';
import { createContext, use } from 'react';

export const LocalizationContext = createContext<Localization | null>(null);

/** Returns the texts and formats of the interface language. */
export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a UiProvider');
  return localization;
}
