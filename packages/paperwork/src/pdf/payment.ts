import { formatIban } from '@craftsman/domain/company/iban';
import { findPlainTarget, type PaymentRequest } from '@craftsman/domain/qr-bill/bank-transfer';
import { isPositive } from '@craftsman/domain/money/decimal';
import { createEpcPayload } from '@craftsman/domain/qr-bill/payload';
import { formatReference } from '@craftsman/domain/qr-bill/print-formats';
import { createQrBill, type QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { Localization } from '@craftsman/i18n/localization';
import { createDetailsTable, type Detail } from './details';
import type { Block } from './layout';

const BANK_DETAILS_WIDTH_MM = 130;
const EPC_CODE_BOX = { widthMm: 30, heightMm: 30 };

/** At most one of the two is set. */
interface PaymentSection {
  slip: QrBill | null;
  /** The account and the reference as text, with an EPC code where one applies. */
  bankDetails: Block | null;
}

function createBankDetails(
  payment: PaymentRequest,
  { company }: Letterhead,
  localization: Localization,
): Block | null {
  const { t } = localization;
  const target = findPlainTarget(company, payment);
  if (!target || !isPositive(payment.amount)) return null;

  const details: Detail[] = [
    [t('pdf.payableTo'), company.name],
    [
      t(target.iban === company.qrIban ? 'company.qrIban' : 'company.iban'),
      formatIban(target.iban),
    ],
    [t('company.bic'), company.bic],
    [t('pdf.reference'), formatReference(target.reference)],
  ];
  const table = createDetailsTable(details, { widthMm: BANK_DETAILS_WIDTH_MM });
  const qrPayload = createEpcPayload(company, payment);
  if (qrPayload === null) return { type: 'frame', tables: [table] };

  table.rows.push({ cells: [{ text: t('pdf.scanToPay'), span: 2 }], style: 'muted' });
  return {
    type: 'frame',
    tables: [table],
    graphics: [{ content: { qrPayload }, side: 'end', ...EPC_CODE_BOX }],
  };
}

/** Returns the QR slip if `prefersSlip` and the data allows one, and the bank details otherwise. */
export function createPaymentSection(
  payment: PaymentRequest & { prefersSlip: boolean },
  letterhead: Letterhead,
  localization: Localization,
): PaymentSection {
  const bill = createQrBill(letterhead, payment);
  return payment.prefersSlip && bill.ok
    ? { slip: bill.value, bankDetails: null }
    : { slip: null, bankDetails: createBankDetails(payment, letterhead, localization) };
}
