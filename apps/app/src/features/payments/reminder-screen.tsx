import { getRecipientName } from '@craftsman/domain/payments/invoice-account';
import { findLastReminder } from '@craftsman/domain/payments/reminders';
import type { Document } from '@craftsman/domain/records/document';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { createReminderLayout } from '@craftsman/paperwork/pdf/templates/reminder';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadLetterhead } from '../../data/company/company';
import { useQuery } from '../../data/store/use-query';
import { useLocalization } from '../../ui/localization';
import { NotFoundScreen } from '../common/not-found-screen';
import { RouteRecord } from '../common/route-record';
import { getDocumentHref } from '../documents/document-href';
import { PdfScreen } from '../pdf/pdf-screen';

/** Unlike the frozen invoice, a reminder goes to the current address and names the current account. */
function ReminderExport({ invoice }: { invoice: Document }): ReactNode {
  const { t } = useLocalization();
  const { level } = useLocalSearchParams<{ level?: string }>();
  const { projectId, customerId } = invoice;
  const letterhead = useQuery(loadLetterhead, { projectId, customerId });
  const reminder =
    invoice.reminders.find((candidate) => String(candidate.level) === level) ??
    findLastReminder(invoice);
  if (!reminder) return <NotFoundScreen />;
  if (!letterhead) return null;

  return (
    <PdfScreen
      title={t(`reminders.level${reminder.level}`)}
      subtitle={joinNonEmpty([invoice.number, getRecipientName(invoice)])}
      backHref={getDocumentHref(invoice)}
      template={createReminderLayout}
      data={{ invoice, reminder }}
      letterhead={letterhead}
    />
  );
}

export function ReminderScreen(): ReactNode {
  return (
    <RouteRecord collection="documents">
      {(invoice) => <ReminderExport invoice={invoice} />}
    </RouteRecord>
  );
}
