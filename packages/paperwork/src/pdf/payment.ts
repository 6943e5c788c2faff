import { formatIban } from '@craftsman/domain/company/iban';
import { findPlainTarget, type PaymentRequest } from '@craftsman/domain/qr-bill/bank-transfer';
import { isPositive } from '@craftsman/domain/money/decimal';
import { createEpcPayload } from '@craftsman/domain/qr-bill/payload';
import { formatReference } from '@craftsman/domain/qr-bill/print-formats';
import { createQrBill, type QrBill } from '@craftsman/domain/qr-bill/qr-bill';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { Localization } from '@craftsman/i18n/localization';
import { createHtmlBlock } from './blocks';
import { renderDetails, type Detail } from './details';
import { html, type Html } from './html';
import { isolateText } from './isolate-text';
import type { Block } from './layout';
import { renderQrCodePath } from './qr-code';

/** At most one of the two is set. */
export interface PaymentSection {
  slip: QrBill | null;
  /** The account and the reference as text, with an EPC code where one applies. */
  bankDetails: Block | null;
}

function renderEpcCode(payload: string, { t }: Localization): Html {
  return html`
    <div style="width:30mm">
      <svg
        xmlns="http://www.w3.org/2000/svg"
        viewBox="0 0 30 32"
        style="display:block;width:30mm;height:32mm"
      >
        ${renderQrCodePath(payload, 30)}
      </svg>
      <div class="caption">${t('pdf.scanToPay')}</div>
    </div>
  `;
}

function createBankDetails(
  payment: PaymentRequest,
  { company }: Letterhead,
  localization: Localization,
): Block | null {
  const { t, direction } = localization;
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
  const epcPayload = createEpcPayload(company, payment);
  return createHtmlBlock(html`
    <div class="columns">
      ${renderDetails(details, 130, direction)}
      ${epcPayload && renderEpcCode(epcPayload, localization)}
    </div>
  `);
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
