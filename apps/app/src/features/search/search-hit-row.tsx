import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import type { SearchHit } from '../../data/search/search-everything';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { formatPeriod } from '../agenda/format-appointment';
import { formatUnitPrice } from '../catalog/format-unit-price';
import { describeCustomer } from '../customers/describe-customer';
import { getDocumentHref } from '../documents/document-href';
import { DocumentRow } from '../documents/document-row';
import { ProjectStatusBadge } from '../projects/project-status-badge';

const ROUTES = {
  customers: '/customers',
  projects: '/projects',
  catalogItems: '/catalog',
  workReports: '/reports',
  appointments: '/appointments',
};

export function getHitHref(hit: SearchHit): string {
  if (hit.collection === 'documents') return getDocumentHref(hit.record);
  return `${ROUTES[hit.collection]}/${hit.record.id}`;
}

interface HitRowProps {
  hit: SearchHit;
  onOpen: (hit: SearchHit) => void;
}

function HitRow({ hit, onOpen }: HitRowProps): ReactNode {
  const onPress = (): void => onOpen(hit);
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
    case 'workReports':
      return (
        <ListRow
          {...target}
          title={localization.t('reports.title', {
            date: localization.formats.formatDate(hit.record.date),
          })}
          subtitle={hit.record.description}
        />
      );
    case 'appointments':
      return (
        <ListRow
          {...target}
          title={hit.record.title}
          subtitle={joinNonEmpty([formatPeriod(hit.record, localization), hit.customerName])}
        />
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

/** Most keystrokes leave most hits as they are. */
export const SearchHitRow = memo(HitRow, isDeepEqual);
