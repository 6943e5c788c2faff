import { isEffective } from '@craftsman/domain/documents/document-status';
import { deriveReplacementId } from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import type { ReactNode } from 'react';
import { loadInvoiceAccount } from '../../data/payments/load-invoice-account';
import { useQuery } from '../../data/store/use-query';
import { useRecord } from '../../data/store/use-record';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { useLocalization } from '../../ui/localization';
import { getDocumentHref } from '../documents/document-href';
import { AccountHistory } from './account-history';
import { AccountSection } from './account-section';
import { useCancellationActions } from './use-cancellation-actions';

function CancellationBanner({ document }: { document: Document }): ReactNode {
  const { t, formats } = useLocalization();
  const replacement = useRecord('documents', deriveReplacementId(document.id));
  if (document.cancelledAt === null) return null;
  return (
    <Banner
      tone="neutral"
      message={t('payments.cancelledOn', { date: formats.formatDate(document.cancelledAt) })}
      action={
        replacement
          ? { label: t('payments.openCopy'), href: getDocumentHref(replacement) }
          : undefined
      }
    />
  );
}

function CancelButton({ document }: { document: Document }): ReactNode {
  const { cancel } = useCancellationActions(document);
  return (
    <ButtonBar>
      <Button {...cancel} />
    </ButtonBar>
  );
}

/** What is open on an issued invoice, and all that can be booked on it. A credit note can only be cancelled. */
export function InvoicePaymentsSection({ invoice }: { invoice: Document }): ReactNode {
  const account = useQuery(loadInvoiceAccount, invoice.id);
  if (invoice.kind === 'creditNote') {
    return isEffective(invoice) ? (
      <CancelButton document={invoice} />
    ) : (
      <CancellationBanner document={invoice} />
    );
  }
  if (!account || invoice.conflictOfId !== null) return null;

  if (!isEffective(invoice)) {
    return (
      <>
        <CancellationBanner document={invoice} />
        <AccountHistory account={account} />
      </>
    );
  }
  return <AccountSection account={account} />;
}
