import type { Letterhead } from '@craftsman/domain/records/letterhead';
import { isolateParameters } from '@craftsman/i18n/isolate-parameters';
import {
  loadLocalization,
  type LocaleSettings,
  type Localization,
} from '@craftsman/i18n/localization';
import { useMemo, type ReactNode } from 'react';
import type { StoreReader } from '../../data/store/store';
import { useQuery } from '../../data/store/use-query';
import { LocalizationContext } from '../../ui/localization';
import { createTheme, ThemeContext, useTheme } from '../../ui/theme';

function queryLocalization(_store: StoreReader, settings: LocaleSettings): Promise<Localization> {
  return loadLocalization(settings).then(isolateParameters);
}

/** Gives `children` the texts, formats and direction of the letterhead's language. */
export function CustomerLanguage({
  letterhead: { language, company, formatLocale },
  children,
}: {
  letterhead: Letterhead;
  children: ReactNode;
}): ReactNode {
  const { isDark, hasSidebar, hasSplitView, hasPreviewPane } = useTheme();
  const localization = useQuery(queryLocalization, {
    language,
    country: company.country,
    formatLocale,
  });
  const direction = localization?.direction ?? 'ltr';
  const theme = useMemo(
    () => createTheme(isDark, direction, { hasSidebar, hasSplitView, hasPreviewPane }),
    [isDark, direction, hasSidebar, hasSplitView, hasPreviewPane],
  );
  return (
    localization && (
      <LocalizationContext value={localization}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </LocalizationContext>
    )
  );
}
