import type { DocumentKind } from '@craftsman/domain/records/document';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getDocumentSection } from '../../../data/documents/document-indexes';
import { listCustomerDocuments } from '../../../data/documents/list-documents';
import { usePagedQuery } from '../../../data/store/use-query';
import { Button } from '../../../ui/button';
import { ListCard, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useLocalization } from '../../../ui/localization';
import { DocumentRow } from '../document-row';

function DocumentsOfKind({
  customerId,
  kind,
}: {
  customerId: string;
  kind: DocumentKind;
}): ReactNode {
  const { t } = useLocalization();
  const {
    items = [],
    hasMore,
    loadMore,
  } = usePagedQuery(listCustomerDocuments, { customerId, kind });
  const section = getDocumentSection({ kind });
  const isCreditNote = kind === 'creditNote';
  if (isCreditNote && items.length === 0) return null;
  return (
    <Section title={t(isCreditNote ? 'settings.creditNotes' : `navigation.${section}`)}>
      <ListCard>
        {items.map((document) => (
          <DocumentRow key={document.id} document={document} customerName="" />
        ))}
        {hasMore && <Button variant="plain" label={t('common.showMore')} onPress={loadMore} />}
        {!isCreditNote && (
          <ListRow
            icon={Plus}
            title={t(`documents.${section}.new`)}
            href={`/${section}/new?customerId=${customerId}`}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function CustomerDocuments({ customerId }: { customerId: string }): ReactNode {
  return (
    <>
      <DocumentsOfKind customerId={customerId} kind="quote" />
      <DocumentsOfKind customerId={customerId} kind="invoice" />
      <DocumentsOfKind customerId={customerId} kind="creditNote" />
    </>
  );
}
