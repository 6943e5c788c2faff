import type { Language } from '@craftsman/i18n/languages';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { readPreference, writePreference } from './preferences';

const RELOADED_FOR_KEY = 'reloadedForDirection';

/** React Native reads the layout direction at start-up only, so a change needs a reload. */
export function applyLanguage({ direction }: Language): void {
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  // The preference prevents a reload loop on a system that applies the direction only at launch.
  if (I18nManager.isRTL === isRtl || readPreference(RELOADED_FOR_KEY) === direction) return;
  writePreference(RELOADED_FOR_KEY, direction);
  void reloadAppAsync('The layout direction changed');
}
