import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import type { SearchHit } from '../../data/search/search-everything';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { formatUnitPrice } from '../catalog/format-unit-price';
import { describeCustomer } from '../customers/describe-customer';
import { getDocumentHref } from '../documents/document-href';
import { DocumentRow } from '../documents/document-row';
import { ProjectStatusBadge } from '../projects/project-status-badge';

export function getHitHref(hit: SearchHit): string {
  if (hit.collection === 'documents') return getDocumentHref(hit.record);
  return `/${hit.collection === 'catalogItems' ? 'catalog' : hit.collection}/${hit.record.id}`;
}

export function SearchHitRow({ hit, onPress }: { hit: SearchHit; onPress: () => void }): ReactNode {
  const localization = useLocalization();
  const target = { href: getHitHref(hit), onPress };
  switch (hit.collection) {
    case 'customers':
      return <ListRow {...target} {...describeCustomer(hit.record)} />;
    case 'projects':
      return (
        <ListRow
          {...target}
          title={hit.record.title}
          subtitle={joinNonEmpty([hit.customerName, hit.record.siteAddress])}
          trailing={<ProjectStatusBadge status={hit.record.status} />}
        />
      );
    case 'documents':
      return (
        <DocumentRow document={hit.record} customerName={hit.customerName} onPress={onPress} />
      );
    case 'catalogItems':
      return (
        <ListRow
          {...target}
          title={hit.record.name}
          subtitle={joinNonEmpty([hit.record.articleNo, formatUnitPrice(hit.record, localization)])}
        />
      );
  }
}
