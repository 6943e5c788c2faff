import {
  createCompanyDefaults,
  getCountryPresets,
} from '@craftsman/domain/company/company-defaults';
import {
  bankAccountForm,
  companyDetailsForm,
  checkVatForm,
  vatForm,
} from '@craftsman/domain/company/company-forms';
import type { CompanyFields } from '@craftsman/domain/records/company';
import { Redirect, router } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { createCompany } from '../../data/company/company';
import { CompanyContext } from '../../data/company/use-company';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Navigator } from '../../ui/navigation/navigator';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AccountCompanyGate } from '../account/account-company-gate';
import { useCommand } from '../common/use-command';
import { BankAccountFields } from '../company/bank-account-fields';
import { CompanyDetailsFields } from '../company/company-details-fields';
import { VatFields } from '../company/vat-fields';
import { useDraftForm } from '../forms/use-draft-form';
import { useDraftStorage } from '../forms/use-draft-storage';

const STEPS = ['company', 'bank', 'vat'] as const;

interface OnboardingDraft {
  company: CompanyFields;
  /** Keeps the values of a completed step, and opens `nextStep`. */
  completeStep: (
    values: Partial<CompanyFields>,
    nextStep: (typeof STEPS)[number],
  ) => Promise<boolean>;
  clearDraft: () => void;
}

/** The company is stored only after the last step. Until then its values are a draft. */
function useOnboardingDraft(): OnboardingDraft {
  const { language } = useLocalization();
  const { readDraft, writeDraft } = useDraftStorage<CompanyFields>('onboarding');
  const [company] = useState(() => ({
    ...createCompanyDefaults('CH', language),
    ...readDraft(),
    language,
  }));
  return {
    company,
    async completeStep(values, nextStep) {
      writeDraft({ ...readDraft(), ...values });
      router.push(`/onboarding/${nextStep}`);
      return true;
    },
    clearDraft: () => writeDraft({}),
  };
}

interface StepScreenProps {
  step: (typeof STEPS)[number];
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

function StepScreen({ step, onSubmit, children }: StepScreenProps): ReactNode {
  const { t } = useLocalization();
  const stepNumber = STEPS.indexOf(step) + 1;
  const submitLabel = t(stepNumber === STEPS.length ? 'onboarding.finish' : 'common.continue');
  return (
    <Screen
      title={t(`settings.sections.${step}`)}
      backHref="/onboarding"
      width="form"
      toolbar={
        <ProgressBar
          label={t('onboarding.step', { number: stepNumber, total: STEPS.length })}
          fraction={stepNumber / STEPS.length}
        />
      }
      footer={
        <ButtonBar>
          <Button variant="primary" label={submitLabel} onPress={onSubmit} />
        </ButtonBar>
      }
    >
      <Text color="secondaryText">{t(`onboarding.hints.${step}`)}</Text>
      <Card>{children}</Card>
    </Screen>
  );
}

export function OnboardingLayout(): ReactNode {
  return use(CompanyContext) ? (
    <Redirect href="/" />
  ) : (
    <AccountCompanyGate>
      <Navigator />
    </AccountCompanyGate>
  );
}

export function CompanyStep(): ReactNode {
  const { company, completeStep } = useOnboardingDraft();
  const form = useDraftForm({
    draftKey: 'onboarding/company',
    definition: companyDetailsForm,
    initialValues: company,
    onSubmit: ({ changes }) =>
      completeStep(
        { ...changes, ...(changes.country !== undefined && getCountryPresets(changes.country)) },
        'bank',
      ),
  });
  return (
    <StepScreen step="company" onSubmit={form.submitForm}>
      <CompanyDetailsFields form={form} />
    </StepScreen>
  );
}

export function BankStep(): ReactNode {
  const { company, completeStep } = useOnboardingDraft();
  const form = useDraftForm({
    draftKey: 'onboarding/bank',
    definition: bankAccountForm,
    initialValues: company,
    onSubmit: ({ changes }) => completeStep(changes, 'vat'),
  });
  return (
    <StepScreen step="bank" onSubmit={form.submitForm}>
      <BankAccountFields form={form} />
    </StepScreen>
  );
}

export function VatStep(): ReactNode {
  const { company, clearDraft } = useOnboardingDraft();
  const runCommand = useCommand();
  const form = useDraftForm({
    draftKey: 'onboarding/vat',
    definition: vatForm,
    checkFields: checkVatForm,
    initialValues: company,
    async onSubmit({ changes }) {
      const { ok } = await runCommand(createCompany, { ...company, ...changes });
      if (ok) clearDraft();
      return ok;
    },
  });
  if (company.name === '') return <Redirect href="/onboarding/company" />;
  return (
    <StepScreen step="vat" onSubmit={form.submitForm}>
      <VatFields form={form} />
    </StepScreen>
  );
}
