import { HOME_COUNTRY_CODES, listCountryCodes } from '@craftsman/domain/customers/country-codes';
import { CURRENCIES, UNITS, type Unit } from '@craftsman/domain/records/field-types';
import { LANGUAGES } from '@craftsman/i18n/languages';
import { useMemo, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { OptionSheetField, type OptionFieldProps } from '../../ui/fields/option-sheet-field';
import { SelectField } from '../../ui/fields/select-field';
import { useLocalization } from '../../ui/localization';

export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

type PresetFieldProps<Value extends string> = Omit<OptionFieldProps<Value>, 'options' | 'label'> & {
  label?: string;
};

export function UnitField(props: PresetFieldProps<Unit>): ReactNode {
  const { t } = useLocalization();
  return (
    <SelectField
      label={t('fields.unit')}
      {...props}
      options={UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
    />
  );
}

/** Offers the company's rates, and the current `value` if the company no longer has it. */
export function VatRateField(props: PresetFieldProps<string>): ReactNode {
  const { t, formats } = useLocalization();
  const rates = new Set([...useCompany().vatRates, props.value]);
  return (
    <SelectField
      label={t('fields.vatRate')}
      {...props}
      options={Array.from(rates, (rate) => ({ value: rate, label: formats.formatPercent(rate) }))}
    />
  );
}

export function CountryField(props: PresetFieldProps<string>): ReactNode {
  const { t, formats } = useLocalization();
  const options = useMemo(() => {
    const { formatCountry, compareText } = formats;
    const sortedCodes = listCountryCodes().sort((left, right) =>
      compareText(formatCountry(left), formatCountry(right)),
    );
    return Array.from(new Set([...HOME_COUNTRY_CODES, ...sortedCodes]), (code) => ({
      value: code,
      label: formatCountry(code),
    }));
  }, [formats]);
  return <SelectField label={t('fields.country')} {...props} options={options} />;
}

export function LanguageField(props: PresetFieldProps<string>): ReactNode {
  const { t, formats } = useLocalization();
  return (
    <OptionSheetField
      label={t('fields.language')}
      {...props}
      options={LANGUAGES.map(({ code, name }) => ({
        value: code,
        label: name,
        description: formats.formatLanguage(code),
      }))}
    />
  );
}
