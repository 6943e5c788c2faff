import { getListedAmount } from '@craftsman/domain/documents/listed-amount';
import { getRecipientName } from '@craftsman/domain/payments/invoice-account';
import type { Document } from '@craftsman/domain/records/document';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { RejectionBadge } from '../sync/rejection-badge';
import { getDocumentHref } from './document-href';
import { getKindLabel, getListedTitle } from './document-name';
import { DocumentStatusBadge } from './document-status-badge';

interface DocumentRowProps {
  document: Document;
  /** Defaults to a frozen document's recipient. An empty name leaves the customer out. */
  customerName?: string;
  /** Replaces the total, for example with the open amount. */
  amount?: string;
  /** Replaces the status badge. */
  badge?: ReactNode;
  onPress?: () => void;
}

export function DocumentRow({
  document,
  customerName = getRecipientName(document),
  amount = getListedAmount(document, 'total'),
  badge = <DocumentStatusBadge document={document} />,
  onPress,
}: DocumentRowProps): ReactNode {
  const { t, formats } = useLocalization();
  const kindLabel = getKindLabel(document, t);
  const [title = kindLabel, subject] = [customerName, getListedTitle(document, t)].filter(Boolean);
  const details = joinNonEmpty([document.number ?? kindLabel, formats.formatDate(document.date)]);
  return (
    <ListRow
      title={title}
      subtitle={subject}
      href={getDocumentHref(document)}
      onPress={onPress}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text numeric>{formats.formatMoney(amount, document.currency)}</Text>
          {badge}
        </Column>
      }
    >
      <Text variant="caption" color="secondaryText">
        {details}
      </Text>
      <RejectionBadge recordId={document.id} />
    </ListRow>
  );
}
