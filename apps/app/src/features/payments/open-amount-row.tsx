import { isPositive, negateAmount } from '@craftsman/domain/money/decimal';
import {
  calculateOpenAmount,
  isOvercredited,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import type { ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { ValueRow } from '../../ui/value-row';

export function OpenAmountRow({ account }: { account: InvoiceAccount }): ReactNode {
  const { t, formats } = useLocalization();
  const openAmount = calculateOpenAmount(account);
  const overpaidAmount = negateAmount(openAmount);
  const isOverpaid = isPositive(overpaidAmount) && !isOvercredited(account);
  return (
    <ValueRow
      bold
      label={t(isOverpaid ? 'payments.overpaid' : 'payments.open')}
      value={formats.formatMoney(
        isOverpaid ? overpaidAmount : openAmount,
        account.invoice.currency,
      )}
    />
  );
}
