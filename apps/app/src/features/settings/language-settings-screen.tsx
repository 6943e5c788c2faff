import { FORMAT_PRESETS } from '@craftsman/i18n/format-presets';
import type { Formats } from '@craftsman/i18n/formats';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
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

const AUTOMATIC = 'automatic';

function formatExample({ formatAmount, formatDate }: Formats): string {
  return isolateLeftToRight(`${formatAmount('12345.6')} · ${formatDate('2027-12-31')}`);
}

export function LanguageSettingsScreen(): ReactNode {
  const { t, language, previewFormats } = useLocalization();
  const { formatLocale } = useCompany();
  const setLanguage = useSetLanguage();
  const saveCompany = useSaveCompany();
  const options = [
    { value: AUTOMATIC, label: t('settings.automaticFormats') },
    ...Array.from(FORMAT_PRESETS.keys(), (value) => ({
      value,
      label: formatExample(previewFormats(value)),
    })),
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
