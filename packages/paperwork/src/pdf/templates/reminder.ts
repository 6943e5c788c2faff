import { isZero, negateAmount } from '@craftsman/domain/money/decimal';
import { getDueDate, getOpenAmount } from '@craftsman/domain/payments/open-items';
import type { Document, Reminder } from '@craftsman/domain/records/document';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { Localization } from '@craftsman/i18n/localization';
import { createParagraph, createSummary, createTable, type SummaryRow } from '../blocks';
import { isolateText } from '../isolate-text';
import type { Block, PdfLayout } from '../layout';
import { createLetter } from '../letter';
import { createPaymentSection } from '../payment';
import { createSignOff } from '../sign-off';
import { createPaymentRequest, formatDocumentTitle } from './document';

export interface ReminderPdfData {
  invoice: Document;
  reminder: Reminder;
}

function createInvoiceTable(invoice: Document, localization: Localization): Block {
  const { t, formats } = localization;
  const cells = [
    formatDocumentTitle(invoice, localization),
    formats.formatDate(invoice.date),
    formats.formatDate(getDueDate(invoice)),
    formats.formatAmount(invoice.total),
  ];
  return createTable({
    columns: [
      { heading: t('fields.description'), width: 'fill' },
      { heading: t('fields.date') },
      { heading: t('pdf.dueDate') },
      { heading: t('pdf.amountIn', { currency: invoice.currency }), align: 'right' },
    ],
    rows: [{ cells }],
  });
}

function createOpenAmountSummary(invoice: Document, { t, formats }: Localization): Block {
  const settledRow: SummaryRow = {
    label: t('reminders.settled'),
    value: formats.formatAmount(negateAmount(invoice.settledAmount)),
  };
  const openRow: SummaryRow = {
    label: t('payments.open'),
    value: formats.formatMoney(getOpenAmount(invoice), invoice.currency),
    style: 'total',
  };
  return createSummary(isZero(invoice.settledAmount) ? [openRow] : [settledRow, openRow]);
}

/** Its slip asks for what is open now, under the reference of the invoice. */
export function createReminderLayout(
  { invoice, reminder }: ReminderPdfData,
  letterhead: Letterhead,
  localization: Localization,
): PdfLayout {
  const { t, formats, direction } = localization;
  const dueDate = formats.formatDate(reminder.dueDate);
  const number = isolateText(invoice.number ?? '', direction);
  const request = { ...createPaymentRequest(invoice, getOpenAmount(invoice)), prefersSlip: true };
  const payment = createPaymentSection(request, letterhead, localization);
  return createLetter(
    {
      title: t(`reminders.level${reminder.level}`),
      fileNameDetail: invoice.number,
      subject: invoice.title,
      details: [
        [t('fields.date'), formats.formatDate(reminder.date)],
        [t('pdf.dueDate'), dueDate],
        [t('pdf.formerNumber'), invoice.previousNumbers.join(', ')],
      ],
      blocks: [
        createParagraph(t(`reminders.text${reminder.level}`, { number, date: dueDate })),
        createInvoiceTable(invoice, localization),
        createOpenAmountSummary(invoice, localization),
        payment.bankDetails,
        createParagraph(t('reminders.closing')),
      ],
      signOff: createSignOff(letterhead, localization),
      slip: payment.slip,
    },
    letterhead,
    localization,
  );
}
