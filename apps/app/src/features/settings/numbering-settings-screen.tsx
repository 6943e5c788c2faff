import { validateForm } from '@craftsman/domain/input/form-types';
import { expandPrefix, formatDocumentNumber } from '@craftsman/domain/numbering/document-number';
import {
  convertNumberingToChanges,
  createNumberingInput,
  numberingForm,
  numberSeriesForm,
} from '@craftsman/domain/numbering/numbering-form';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getDevicePrefix, setDevicePrefix } from '../../data/company/device-prefix';
import { useCompany } from '../../data/company/use-company';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { Section } from '../../ui/card';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';
import { FormTextField } from '../forms/form-fields';
import { useDraftForm, type FormFor } from '../forms/use-draft-form';
import { SettingsFormScreen } from './settings-form-screen';
import { useSaveCompany } from './use-save-company';

const SERIES_TITLES = {
  quote: 'navigation.quotes',
  invoice: 'navigation.invoices',
  creditNote: 'settings.creditNotes',
} as const;

interface SeriesFieldsProps {
  form: FormFor<typeof numberingForm>;
  kind: keyof typeof SERIES_TITLES;
}

function SeriesFields({ form: { control }, kind }: SeriesFieldsProps): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const series = validateForm(numberSeriesForm, useWatch({ control, name: kind }));
  const example =
    series.ok &&
    formatDocumentNumber(expandPrefix(series.value.prefix, today), series.value.firstNumber);
  return (
    <Section title={t(SERIES_TITLES[kind])}>
      <Row role="group" aria-label={t(SERIES_TITLES[kind])} gap="md" align="flex-start">
        <FormTextField
          control={control}
          name={`${kind}.prefix`}
          label={t('settings.prefix')}
          autoCapitalize="none"
          autoCorrect={false}
          style={{ flex: 1 }}
        />
        <FormTextField
          control={control}
          name={`${kind}.firstNumber`}
          label={t('settings.firstNumber')}
          inputMode="numeric"
          style={{ flex: 1 }}
        />
      </Row>
      {example && (
        <Text variant="caption" color="secondaryText">
          {t('settings.example', { example: isolateLeftToRight(example) })}
        </Text>
      )}
    </Section>
  );
}

function NumberingForm({ devicePrefix }: { devicePrefix: string }): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const today = useToday();
  const saveCompany = useSaveCompany();
  const runCommand = useCommand();
  const form = useDraftForm({
    draftKey: 'settings/numbering',
    definition: numberingForm,
    initialValues: createNumberingInput(company, devicePrefix, today),
    async onSubmit({ fields }) {
      const { ok } = await runCommand(setDevicePrefix, fields.devicePrefix);
      return ok && saveCompany({ changes: convertNumberingToChanges(company, fields, today) });
    },
  });

  return (
    <SettingsFormScreen section="numbering" form={form}>
      <Text color="secondaryText">{t('settings.numberingHint')}</Text>
      <SeriesFields form={form} kind="quote" />
      <SeriesFields form={form} kind="invoice" />
      <SeriesFields form={form} kind="creditNote" />
      <FormTextField
        control={form.control}
        name="devicePrefix"
        label={t('settings.devicePrefix')}
        hint={t('settings.devicePrefixHint')}
        autoCorrect={false}
      />
    </SettingsFormScreen>
  );
}

export function NumberingSettingsScreen(): ReactNode {
  const devicePrefix = useQuery(getDevicePrefix);
  return devicePrefix !== undefined && <NumberingForm devicePrefix={devicePrefix} />;
}
