import { isolateParameters } from '@craftsman/i18n/isolate-parameters';
import { findLanguage } from '@craftsman/i18n/languages';
import { loadLocalization, type Localization } from '@craftsman/i18n/localization';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { applyLanguage } from '../../platform/apply-language';
import { readPreference, subscribeToPreference, writePreference } from '../../platform/preferences';
import { UiProvider } from '../../ui/ui-provider';

const LANGUAGE_PREFERENCE = 'language';

const SetLanguageContext = createContext<(language: string) => void>(() => undefined);

/** Returns the function that changes this device's interface language. */
export function useSetLanguage(): (language: string) => void {
  return use(SetLanguageContext);
}

export function readLanguage(): string {
  return (
    readPreference(LANGUAGE_PREFERENCE) ??
    findLanguage(...getLocales().map((locale) => locale.languageTag)).code
  );
}

interface LocalizedUiProps {
  country?: string;
  formatLocale?: string | null;
  children: ReactNode;
}

/** Loads the catalog of the interface language, then renders `children` in it. */
export function LocalizedUi({
  country = 'CH',
  formatLocale = null,
  children,
}: LocalizedUiProps): ReactNode {
  const [language, setLanguage] = useState(readLanguage);
  const [localization, setLocalization] = useState<Localization>();

  useEffect(() => {
    let isCurrent = true;
    void loadLocalization({ language, country, formatLocale }).then((loaded) => {
      if (!isCurrent) return;
      applyLanguage(findLanguage(language));
      setLocalization(isolateParameters(loaded));
      hideSplashScreen();
    });
    return () => {
      isCurrent = false;
    };
  }, [language, country, formatLocale]);

  useEffect(
    () => subscribeToPreference(LANGUAGE_PREFERENCE, () => setLanguage(readLanguage())),
    [],
  );

  const changeLanguage = useCallback((newLanguage: string) => {
    setLanguage(newLanguage);
    writePreference(LANGUAGE_PREFERENCE, newLanguage);
  }, []);

  return (
    localization && (
      <SetLanguageContext value={changeLanguage}>
        <UiProvider localization={localization}>{children}</UiProvider>
      </SetLanguageContext>
    )
  );
}
