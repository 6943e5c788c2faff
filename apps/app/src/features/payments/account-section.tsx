import { isPositive, isZero } from '@craftsman/domain/money/decimal';
import {
  calculateDueSplit,
  calculateOpenAmount,
  isOvercredited,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import { getDueDate } from '@craftsman/domain/payments/open-items';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import Eraser from 'lucide-react-native/icons/eraser';
import FileMinus from 'lucide-react-native/icons/file-minus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { ActionMenu, type MenuAction } from '../../ui/overlays/action-menu';
import { ValueRow } from '../../ui/value-row';
import { AccountHistory } from './account-history';
import { CreditNoteSheet } from './credit-note-sheet';
import { OpenAmountRow } from './open-amount-row';
import { MarkPaidSheet, PaymentSheet, RefundSheet, WriteOffSheet } from './payment-sheets';
import { ReminderSheet } from './reminder-sheet';
import { useCancellationActions } from './use-cancellation-actions';

/** Each name is also the catalog key `payments.<name>`. */
const SHEETS = {
  markPaid: { Sheet: MarkPaidSheet, icon: CircleCheck },
  payment: { Sheet: PaymentSheet, icon: Coins },
  refund: { Sheet: RefundSheet, icon: HandCoins },
  writeOff: { Sheet: WriteOffSheet, icon: Eraser },
  creditNote: { Sheet: CreditNoteSheet, icon: FileMinus },
  reminder: { Sheet: ReminderSheet, icon: BellRing },
};
type SheetName = keyof typeof SHEETS;

/** The account of an invoice that is not cancelled, with everything that can be booked on it. */
export function AccountSection({ account }: { account: InvoiceAccount }): ReactNode {
  const { t, formats } = useLocalization();
  const [sheetName, setSheetName] = useState<SheetName>();
  const { cancel, cancelAndCopy } = useCancellationActions(account.invoice);
  const openAmount = calculateOpenAmount(account);
  const isUnpaid = isPositive(openAmount);
  const canSettle = !isZero(openAmount) && !isOvercredited(account);
  const OpenSheet = sheetName && SHEETS[sheetName].Sheet;

  function createSheetAction(name: SheetName): MenuAction {
    return {
      label: t(`payments.${name}`),
      icon: SHEETS[name].icon,
      onPress: () => setSheetName(name),
    };
  }

  const correctionMenu = (
    <ActionMenu
      title={t('payments.correct')}
      actions={[
        canSettle && createSheetAction('writeOff'),
        isPositive(calculateDueSplit(account).amount) && createSheetAction('creditNote'),
        cancelAndCopy,
        { ...cancel, destructive: true },
      ]}
      renderTrigger={(openMenu) => (
        <Button variant="plain" label={t('payments.correct')} icon={Wrench} onPress={openMenu} />
      )}
    />
  );

  return (
    <Section title={t('payments.title')} action={correctionMenu}>
      <Card>
        <Column gap="sm">
          <OpenAmountRow account={account} />
          {isUnpaid && (
            <ValueRow
              label={t('documents.dueDate')}
              value={formats.formatDate(getDueDate(account.invoice))}
            />
          )}
        </Column>
        <ButtonBar>
          {isUnpaid && <Button {...createSheetAction('reminder')} />}
          <Button {...createSheetAction('payment')} />
          {canSettle && (
            <Button variant="primary" {...createSheetAction(isUnpaid ? 'markPaid' : 'refund')} />
          )}
        </ButtonBar>
      </Card>
      <AccountHistory account={account} />
      {OpenSheet && <OpenSheet account={account} onClose={() => setSheetName(undefined)} />}
    </Section>
  );
}
