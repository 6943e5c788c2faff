import type { Letterhead } from '../records/letterhead';
import type { PaymentRequest } from './bank-transfer';
import { createEpcPayload, createSwissPayload } from './payload';
import { createQrBill } from './qr-bill';

export interface PaymentCode {
  standard: 'swiss' | 'epc';
  payload: string;
}

/** Returns the code that a banking app can scan for `payment`, or `null` if there is none. */
export function createPaymentCode(
  letterhead: Letterhead,
  payment: PaymentRequest,
): PaymentCode | null {
  const bill = createQrBill(letterhead, payment);
  if (bill.ok) return { standard: 'swiss', payload: createSwissPayload(bill.value) };
  const epcPayload = createEpcPayload(letterhead.company, payment);
  return epcPayload === null ? null : { standard: 'epc', payload: epcPayload };
}
