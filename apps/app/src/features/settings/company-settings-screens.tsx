import { bankAccountForm, companyDetailsForm } from '@craftsman/domain/company/company-forms';
import { formatIban } from '@craftsman/domain/company/iban';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { BankAccountFields } from '../company/bank-account-fields';
import { CompanyDetailsFields } from '../company/company-details-fields';
import { useDraftForm } from '../forms/use-draft-form';
import { SettingsFormScreen } from './settings-form-screen';
import { useSaveCompany } from './use-save-company';

export function CompanySettingsScreen(): ReactNode {
  const company = useCompany();
  const saveCompany = useSaveCompany();
  const form = useDraftForm({
    draftKey: 'settings/company',
    definition: companyDetailsForm,
    initialValues: company,
    onSubmit: saveCompany,
  });
  return (
    <SettingsFormScreen section="company" form={form}>
      <CompanyDetailsFields form={form} />
    </SettingsFormScreen>
  );
}

export function BankSettingsScreen(): ReactNode {
  const company = useCompany();
  const saveCompany = useSaveCompany();
  const initialValues = {
    ...company,
    iban: formatIban(company.iban),
    qrIban: formatIban(company.qrIban),
  };
  const form = useDraftForm({
    draftKey: 'settings/bank',
    definition: bankAccountForm,
    initialValues,
    onSubmit: saveCompany,
  });
  return (
    <SettingsFormScreen section="bank" form={form}>
      <BankAccountFields form={form} />
    </SettingsFormScreen>
  );
}
