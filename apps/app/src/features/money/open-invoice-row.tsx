import { isPositive } from '@craftsman/domain/money/decimal';
import { getOpenAmount } from '@craftsman/domain/payments/open-items';
import { findLastReminder } from '@craftsman/domain/payments/reminders';
import type { Document } from '@craftsman/domain/records/document';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useToday } from '../../data/store/use-today';
import { Badge } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';
import { DocumentRow } from '../documents/document-row';

/** Shows the open amount, and the last reminder. Its badge turns red once its term has passed too. */
export function OpenInvoiceRow({ invoice }: { invoice: Document }): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const openAmount = getOpenAmount(invoice);
  const reminder = isPositive(openAmount) ? findLastReminder(invoice) : undefined;
  const badge = reminder && (
    <Badge
      label={t('reminders.badge', { level: reminder.level })}
      icon={BellRing}
      tone={reminder.dueDate < today ? 'danger' : 'warning'}
    />
  );
  return <DocumentRow document={invoice} amount={openAmount} badge={badge} />;
}
