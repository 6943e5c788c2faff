import { createFailure, createSuccess, type Result } from '../result';

/** A customer cannot be deleted while invoices refer to it. */
export function checkCustomerDeletion(invoiceCount: number): Result<null> {
  return invoiceCount === 0
    ? createSuccess(null)
    : createFailure('customerHasInvoices', { params: { count: invoiceCount } });
}
