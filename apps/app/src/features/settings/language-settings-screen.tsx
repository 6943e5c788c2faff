import { createFormats } from '@craftsman/i18n/formats';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { Card } from '../../ui/card';
import { SelectField } from '../../ui/fields/select-field';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { useListBackHref } from '../common/use-back-href';
import { LanguageField } from '../forms/option-fields';
import { useSetLanguage } from '../shell/localized-ui';
import { useSaveCompany } from './use-save-company';

/** One locale for each combination of number and date format that is common in the served countries. */
const FORMAT_LOCALES = ['de-CH', 'fr-CH', 'de-DE', 'fr-FR', 'it-IT', 'en-GB', 'en-US', 'sv-SE'];
const AUTOMATIC = 'automatic';

function formatExample(locale: string): string {
  const { formatAmount, formatDate } = createFormats(locale);
  return `${formatAmount('12345.6')} · ${formatDate('2027-12-31')}`;
}

export function LanguageSettingsScreen(): ReactNode {
  const { t, language } = useLocalization();
  const { formatLocale } = useCompany();
  const setLanguage = useSetLanguage();
  const saveCompany = useSaveCompany();
  const options = [
    { value: AUTOMATIC, label: t('settings.automaticFormats') },
    ...FORMAT_LOCALES.map((value) => ({ value, label: formatExample(value) })),
  ];

  return (
    <Screen
      title={t('settings.sections.language')}
      backHref={useListBackHref('/settings')}
      width="form"
    >
      <Card>
        <LanguageField
          value={language}
          onChange={setLanguage}
          hint={t('settings.interfaceLanguageHint')}
        />
        <SelectField
          label={t('settings.formats')}
          hint={t('settings.formatsHint')}
          options={options}
          value={formatLocale ?? AUTOMATIC}
          onChange={(value) =>
            saveCompany({ changes: { formatLocale: value === AUTOMATIC ? null : value } })
          }
        />
      </Card>
    </Screen>
  );
}
