import { isPositive, negateAmount } from '@craftsman/domain/money/decimal';
import {
  calculateOpenAmount,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import { listPaymentProblems } from '@craftsman/domain/payments/payment-entries';
import { dateForm, paymentForm, refundForm } from '@craftsman/domain/payments/payment-forms';
import type { ReactNode } from 'react';
import {
  markInvoicePaid,
  recordPayment,
  recordRefund,
  writeOffOpenAmount,
} from '../../data/payments/payments';
import { useToday } from '../../data/store/use-today';
import { Checkbox } from '../../ui/fields/checkbox';
import { DateField } from '../../ui/fields/date-field';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';
import { FormField, FormTextField } from '../forms/form-fields';
import { FormSheet } from '../forms/form-frame';
import { OpenAmountRow } from './open-amount-row';
import { useCommandForm } from '../common/use-command-form';

export interface AccountSheetProps {
  account: InvoiceAccount;
  onClose: () => void;
}

/** Books all that is open, on a day that the user chooses. */
function SettleSheet({
  account,
  onClose,
  action,
  children,
}: AccountSheetProps & { action: 'markPaid' | 'writeOff'; children?: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const command = action === 'markPaid' ? markInvoicePaid : writeOffOpenAmount;
  const form = useCommandForm({
    draftKey: `${action}/${account.invoice.id}`,
    definition: dateForm,
    initialValues: { date: useToday() },
    save: ({ date }) => runCommand(command, account.invoice.id, date),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t(`payments.${action}`)} onClose={onClose}>
      <OpenAmountRow account={account} />
      {children}
      <FormField control={form.control} name="date">
        {(field) => <DateField {...field} label={t('fields.date')} />}
      </FormField>
    </FormSheet>
  );
}

export function MarkPaidSheet(props: AccountSheetProps): ReactNode {
  return <SettleSheet {...props} action="markPaid" />;
}

export function WriteOffSheet(props: AccountSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <SettleSheet {...props} action="writeOff">
      <Text color="secondaryText">{t('payments.writeOffHint')}</Text>
    </SettleSheet>
  );
}

export function PaymentSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const invoiceId = account.invoice.id;
  const openAmount = calculateOpenAmount(account);
  const form = useCommandForm({
    draftKey: `payment/${invoiceId}`,
    definition: paymentForm,
    checkFields: (payment) => listPaymentProblems(account, payment),
    initialValues: {
      date: useToday(),
      amount: isPositive(openAmount) ? openAmount : '',
      writesOffRest: false,
      isAdditional: false,
    },
    async save({ writesOffRest, ...payment }) {
      const result = await runCommand(recordPayment, invoiceId, payment);
      if (result.ok && writesOffRest) await runCommand(writeOffOpenAmount, invoiceId, payment.date);
      return result;
    },
    onSaved: onClose,
  });
  const { control } = form;
  const isImported = form.formState.errors.amount?.type === 'paymentAlreadyImported';

  return (
    <FormSheet form={form} title={t('payments.payment')} onClose={onClose}>
      <OpenAmountRow account={account} />
      <FormTextField
        control={control}
        name="amount"
        label={t('fields.amount')}
        numeric
        selectTextOnFocus
      />
      <FormField control={control} name="isAdditional">
        {({ value, onChange }) =>
          (isImported || value) && (
            <Checkbox value={value} onChange={onChange} label={t('payments.isAdditional')} />
          )
        }
      </FormField>
      <FormField control={control} name="date">
        {(field) => <DateField {...field} label={t('fields.date')} />}
      </FormField>
      <FormField control={control} name="writesOffRest">
        {({ value, onChange }) => (
          <Checkbox
            value={value}
            onChange={onChange}
            label={t('payments.writeOff')}
            hint={t('payments.writeOffHint')}
          />
        )}
      </FormField>
    </FormSheet>
  );
}

export function RefundSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const form = useCommandForm({
    draftKey: `refund/${account.invoice.id}`,
    definition: refundForm,
    initialValues: { date: useToday(), amount: negateAmount(calculateOpenAmount(account)) },
    save: (refund) => runCommand(recordRefund, account.invoice.id, refund),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('payments.refund')} onClose={onClose}>
      <OpenAmountRow account={account} />
      <FormTextField control={form.control} name="amount" label={t('fields.amount')} numeric />
      <FormField control={form.control} name="date">
        {(field) => <DateField {...field} label={t('fields.date')} />}
      </FormField>
    </FormSheet>
  );
}
