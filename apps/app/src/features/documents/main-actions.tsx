import { canBeInvoiced, canBeSigned } from '@craftsman/domain/documents/document-status';
import type { Document } from '@craftsman/domain/records/document';
import type { ReactNode } from 'react';
import { convertQuoteToInvoice, findQuoteInvoice } from '../../data/documents/quotes';
import { useQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { useLocalization } from '../../ui/localization';
import { useOpenDerivedDocument } from './use-open-derived-document';

interface MainActionsProps {
  document: Document;
  onSign: () => Promise<void>;
  onExport: () => Promise<void>;
}

function QuoteInvoiceButton({ quoteId }: { quoteId: string }): ReactNode {
  const { t } = useLocalization();
  const openDerivedDocument = useOpenDerivedDocument(quoteId);
  const invoice = useQuery(findQuoteInvoice, quoteId);
  return (
    <Button
      variant="primary"
      label={t(invoice ? 'documents.showInvoice' : 'documents.createInvoice')}
      onPress={() => openDerivedDocument(convertQuoteToInvoice)}
    />
  );
}

export function MainActions({ document, onSign, onExport }: MainActionsProps): ReactNode {
  const { t } = useLocalization();
  const exportAction = { label: t('documents.export'), onPress: onExport };
  const isAcceptedQuote = canBeInvoiced(document) && document.status !== 'sent';
  return isAcceptedQuote ? (
    <ButtonBar>
      <Button {...exportAction} />
      <QuoteInvoiceButton quoteId={document.id} />
    </ButtonBar>
  ) : (
    <ButtonBar>
      {canBeSigned(document) && <Button label={t('signing.sign')} onPress={onSign} />}
      <Button variant="primary" {...exportAction} />
    </ButtonBar>
  );
}
