import { isQrIban } from '../company/iban';
import type { Letterhead } from '../records/letterhead';
import { findOrdinaryTarget, type PaymentRequest } from './bank-transfer';
import { normalizeSlipText } from './characters';
import type { Party } from './party';
import { isSwissIban, parsePaymentAmount, type QrBill } from './qr-bill';

const PARTY_LINE_COUNT = 7;
const MAX_EPC_NAME_LENGTH = 70;

function listPartyLines(party: Party | null): string[] {
  if (!party) return Array<string>(PARTY_LINE_COUNT).fill('');
  return ['S', party.name, party.street, party.houseNo, party.postcode, party.town, party.country];
}

/** Returns the text of the Swiss QR code. */
export function createSwissPayload(bill: QrBill): string {
  const ultimateCreditor = null;
  return [
    'SPC',
    '0200',
    '1',
    bill.iban,
    ...listPartyLines(bill.creditor),
    ...listPartyLines(ultimateCreditor),
    bill.amount ?? '',
    bill.currency,
    ...listPartyLines(bill.debtor),
    isQrIban(bill.iban) ? 'QRR' : 'SCOR',
    bill.reference,
    bill.message,
    'EPD',
  ].join('\n');
}

/** Returns the text of the EPC code, or `null` unless EUR are due on an account outside CH and LI. */
export function createEpcPayload(
  company: Letterhead['company'],
  payment: PaymentRequest,
): string | null {
  const target = findOrdinaryTarget(company, payment);
  const amount = parsePaymentAmount(payment);
  if (payment.currency !== 'EUR' || !target || isSwissIban(target.iban) || !amount.ok) return null;

  const purposeCode = '';
  return [
    'BCD',
    '002',
    '1',
    'SCT',
    company.bic,
    Array.from(normalizeSlipText(company.name)).slice(0, MAX_EPC_NAME_LENGTH).join(''),
    target.iban,
    amount.value === null ? '' : `EUR${amount.value}`,
    purposeCode,
    target.reference,
  ].join('\n');
}
