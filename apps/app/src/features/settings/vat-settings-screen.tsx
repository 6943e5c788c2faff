import { checkVatForm, vatForm } from '@craftsman/domain/company/company-forms';
import { isSameVatSetting } from '@craftsman/domain/company/vat-history';
import { parsePercent } from '@craftsman/domain/input/parse-number';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { updateVatSettings } from '../../data/company/company';
import { useCompany } from '../../data/company/use-company';
import { useToday } from '../../data/store/use-today';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from '../common/use-command';
import { useCommandForm } from '../common/use-command-form';
import { EarlierVatMethods } from '../company/earlier-vat-methods';
import { VatFields } from '../company/vat-fields';
import { VatStartFields } from '../company/vat-start-fields';
import { SettingsFormScreen } from './settings-form-screen';

export function VatSettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const today = useToday();
  const runCommand = useCommand();
  const showToast = useToast();
  const [startDate, setStartDate] = useState<string | null>(today);
  const form = useCommandForm({
    draftKey: 'settings/vat',
    definition: vatForm,
    checkFields: checkVatForm,
    initialValues: company,
    save: (_, changes) => runCommand(updateVatSettings, changes, startDate),
    onSaved() {
      showToast({ message: t('common.saved') });
      setStartDate(today);
    },
  });
  const [vatMethod, netTaxRate] = useWatch({
    control: form.control,
    name: ['vatMethod', 'netTaxRate'],
  });
  const parsedRate = parsePercent(netTaxRate);
  const isUnchanged =
    parsedRate.ok && isSameVatSetting(company, { vatMethod, netTaxRate: parsedRate.value });

  return (
    <SettingsFormScreen section="vat" form={form}>
      <VatFields
        form={form}
        startFields={
          !isUnchanged && <VatStartFields startDate={startDate} onChange={setStartDate} />
        }
      />
      <EarlierVatMethods />
    </SettingsFormScreen>
  );
}
