import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { PrintableDocument } from '@craftsman/domain/documents/printable-document';
import type { SignatureInput } from '@craftsman/domain/signing/signature-input';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import { signDocument } from '../../data/documents/issue-document';
import { loadPrintableDocument } from '../../data/documents/load-printable-document';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { useCommand } from '../common/use-command';
import { CustomerLanguage } from '../signing/customer-language';
import { SignatureSheet } from '../signing/signature-sheet';
import { getDocumentName } from './document-name';
import { DocumentBody } from './view/document-body';

interface SheetProps extends PrintableDocument {
  onSign: (signature: SignatureInput) => Promise<void>;
  onClose: () => void;
}

function DocumentSignatureSheet({ document, letterhead, ...callbacks }: SheetProps): ReactNode {
  const { t, formats } = useLocalization();
  const { company, customer, siteAddress } = letterhead;
  const total = formats.formatMoney(document.total, document.currency);
  return (
    <SignatureSheet
      {...callbacks}
      title={getDocumentName(document, t)}
      subtitle={total}
      defaultSignerName={customer?.name}
    >
      <Column>
        <Text variant="caption" color="secondaryText">
          {company.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinNonEmpty([customer && getCustomerName(customer), siteAddress])}
        </Text>
      </Column>
      <DocumentBody document={document} />
    </SignatureSheet>
  );
}

/** Shows the document as signing will freeze it, in the customer's language. */
export function DocumentSigning({
  documentId,
  onClose,
}: {
  documentId: string;
  onClose: () => void;
}): ReactNode {
  const runCommand = useCommand();
  const printable = useQuery(loadPrintableDocument, documentId, useToday());

  async function storeSignature(signature: SignatureInput): Promise<void> {
    const result = await runCommand(signDocument, documentId, signature);
    if (result.ok) onClose();
  }

  return (
    printable && (
      <CustomerLanguage letterhead={printable.letterhead}>
        <DocumentSignatureSheet {...printable} onSign={storeSignature} onClose={onClose} />
      </CustomerLanguage>
    )
  );
}
