import {
  onAccountForm,
  planOnAccountInvoice,
  type OnAccountRequest,
  type QuoteBilling,
} from '@craftsman/domain/payments/on-account';
import type { Problem } from '@craftsman/domain/result';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { createOnAccountInvoice } from '../../data/payments/quote-billing';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { useLocalization } from '../../ui/localization';
import { ValueRow } from '../../ui/value-row';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from '../documents/document-href';
import { FormField, FormTextField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';
import { useCommandForm } from '../common/use-command-form';

function listShareProblems(billing: QuoteBilling, request: OnAccountRequest): Problem[] {
  const plan = planOnAccountInvoice(billing, request);
  return plan.ok ? [] : plan.problems.map((problem) => ({ ...problem, field: 'share' }));
}

export function OnAccountSheet({
  billing,
  onClose,
}: {
  billing: QuoteBilling;
  onClose: () => void;
}): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const { quote } = billing;
  const form = useCommandForm({
    draftKey: `onAccount/${quote.id}`,
    definition: onAccountForm,
    checkFields: (request) => listShareProblems(billing, request),
    initialValues: { mode: 'percent', share: '' },
    save: (request) => runCommand(createOnAccountInvoice, quote.id, request),
    onSaved(draft) {
      onClose();
      router.push(getDocumentHref(draft));
    },
  });
  const { control } = form;
  const [mode, share] = useWatch({ control, name: ['mode', 'share'] });
  const plan = planOnAccountInvoice(billing, { mode, share });
  const isFinal = plan.ok && plan.value.invoiceType === 'final';
  const labels = { percent: t('payments.percent'), amount: t('fields.amount') };

  return (
    <FormSheet
      form={form}
      title={t('documents.kinds.onAccount')}
      submitLabel={t('common.continue')}
      onClose={onClose}
    >
      <FormField control={control} name="mode">
        {(field) => (
          <SegmentedField
            {...field}
            label={t('ledger.type')}
            labelHidden
            options={[
              { value: 'percent', label: labels.percent },
              { value: 'amount', label: labels.amount },
            ]}
          />
        )}
      </FormField>
      <FormTextField control={control} name="share" label={labels[mode]} numeric autoFocus />
      <ValueRow
        bold
        label={t(isFinal ? 'documents.kinds.final' : 'fields.total')}
        value={formats.formatMoney(plan.ok ? plan.value.total : '0', quote.currency)}
      />
    </FormSheet>
  );
}
