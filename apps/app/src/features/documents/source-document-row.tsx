import type { DocumentContent } from '@craftsman/domain/records/document';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/store/use-record';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { getDocumentHref } from './document-href';
import { getDocumentName } from './document-name';

/** Links to the invoice that `content` credits or replaces, or to the quote that it bills. */
export function SourceDocumentRow({ content }: { content: DocumentContent }): ReactNode {
  const { t } = useLocalization();
  const source = useRecord(
    'documents',
    content.creditedInvoiceId ?? content.replacedInvoiceId ?? content.sourceQuoteId,
  );
  if (!source) return null;
  return (
    <ListCard>
      <ListRow
        icon={Link}
        title={t('documents.basedOn', { name: getDocumentName(source, t) })}
        href={getDocumentHref(source)}
      />
    </ListCard>
  );
}
