import { getEntryType } from '@craftsman/domain/ledger/entry-type';
import { isZero } from '@craftsman/domain/money/decimal';
import {
  calculateEntryBalance,
  listOwnEntries,
  type AccountEntry,
  type InvoiceAccount,
} from '@craftsman/domain/payments/invoice-account';
import type { Reminder } from '@craftsman/domain/records/document';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { undoEntry } from '../../data/payments/payments';
import { removeReminder } from '../../data/payments/reminders';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useConfirmation } from '../../ui/overlays/confirmation';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';
import { DocumentRow } from '../documents/document-row';
import { Row } from '../../ui/layout';
import { getReminderHref } from './reminder-href';

function EntryRow({ account, entry }: { account: InvoiceAccount; entry: AccountEntry }): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const requestConfirmation = useConfirmation();
  const title = t(`ledger.types.${getEntryType(entry)}`);
  const originalEntryId = entry.originalEntryId ?? entry.id;
  const canUndo =
    (entry.originalEntryId === null || entry.source === 'transfer') &&
    !isZero(calculateEntryBalance(account, originalEntryId).amount);

  async function handleUndo(): Promise<void> {
    const question = { title, message: t('payments.undoHint'), confirmLabel: t('common.undo') };
    if (await requestConfirmation(question))
      await runCommand(undoEntry, account.invoice.id, originalEntryId);
  }

  return (
    <ListRow
      title={title}
      subtitle={formats.formatDate(entry.date)}
      trailing={
        <Row gap="xs">
          {canUndo && <IconButton label={t('common.undo')} icon={Undo2} onPress={handleUndo} />}
          <Text numeric>{formats.formatMoney(entry.amount, entry.currency)}</Text>
        </Row>
      }
    />
  );
}

function ReminderRow({
  invoiceId,
  reminder,
}: {
  invoiceId: string;
  reminder: Reminder;
}): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const requestConfirmation = useConfirmation();
  const name = t(`reminders.level${reminder.level}`);
  const date = formats.formatDate(reminder.date);
  const removeLabel = t('common.removeItem', { name });

  async function handleRemove(): Promise<void> {
    const question = { title: removeLabel, message: date, confirmLabel: t('common.remove') };
    if (await requestConfirmation(question))
      await runCommand(removeReminder, invoiceId, reminder.id);
  }

  return (
    <ListRow
      title={name}
      subtitle={date}
      href={getReminderHref(invoiceId, reminder.level)}
      action={<IconButton label={removeLabel} icon={Trash} onPress={handleRemove} />}
    />
  );
}

/** The payments, credit notes and reminders of an invoice, oldest first. */
export function AccountHistory({ account }: { account: InvoiceAccount }): ReactNode {
  const { t } = useLocalization();
  const { invoice, creditNotes } = account;
  const events = [
    ...listOwnEntries(account)
      .filter((entry) => !isZero(entry.amount))
      .map((entry) => ({
        date: entry.date,
        row: <EntryRow key={entry.id} account={account} entry={entry} />,
      })),
    ...creditNotes.map((note) => ({
      date: note.date,
      row: (
        <DocumentRow key={note.id} document={note} customerName={t('documents.kinds.creditNote')} />
      ),
    })),
    ...invoice.reminders.map((reminder) => ({
      date: reminder.date,
      row: <ReminderRow key={reminder.id} invoiceId={invoice.id} reminder={reminder} />,
    })),
  ];
  events.sort((left, right) => left.date.localeCompare(right.date));
  return <ListCard>{events.map((event) => event.row)}</ListCard>;
}
