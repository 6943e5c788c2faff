import { listCreditNoteProblems } from '@craftsman/domain/payments/corrections';
import { calculateDueSplit } from '@craftsman/domain/payments/invoice-account';
import { creditNoteForm } from '@craftsman/domain/payments/payment-forms';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createCreditNote } from '../../data/payments/credit-notes';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from '../documents/document-href';
import { FormTextField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';
import type { AccountSheetProps } from './payment-sheets';
import { useCommandForm } from '../common/use-command-form';

export function CreditNoteSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const { id, currency } = account.invoice;
  const form = useCommandForm({
    draftKey: `creditNote/${id}`,
    definition: creditNoteForm,
    checkFields: ({ amount }) => listCreditNoteProblems(account, { currency, total: amount }),
    initialValues: { amount: calculateDueSplit(account).amount },
    save: ({ amount }) => runCommand(createCreditNote, id, amount),
    onSaved(draft) {
      onClose();
      router.push(getDocumentHref(draft));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('payments.creditNote')}
      submitLabel={t('common.continue')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="amount"
        label={t('fields.total')}
        hint={t('payments.creditNoteHint')}
        numeric
        selectTextOnFocus
      />
    </FormSheet>
  );
}
