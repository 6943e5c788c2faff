import { CATEGORIES } from '@craftsman/domain/ledger/manual-entry';
import type { ReactNode } from 'react';
import type { OptionFieldProps } from '../../ui/fields/option-sheet-field';
import { SelectField } from '../../ui/fields/select-field';
import { useLocalization } from '../../ui/localization';

interface CategoryFieldProps extends Omit<OptionFieldProps<string>, 'options' | 'label'> {
  kind: keyof typeof CATEGORIES;
}

export function CategoryField({ kind, ...props }: CategoryFieldProps): ReactNode {
  const { t } = useLocalization();
  const options = CATEGORIES[kind].map((value) => ({
    value,
    label: t(`ledger.categories.${value}`),
  }));
  return <SelectField {...props} label={t('ledger.category')} options={options} />;
}
