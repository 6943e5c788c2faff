import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { SECTIONS, type SectionName } from './sections';

const SECTION_GROUPS: SectionName[][] = [
  ['customers', 'catalog', 'team'],
  ['quotes', 'invoices', 'ledger', 'summary'],
  ['settings'],
];

export function MoreScreen(): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  return (
    <Screen title={t('navigation.more')} subtitle={company.name}>
      {SECTION_GROUPS.map((names) => (
        <ListCard key={names[0]}>
          {names.map((name) => (
            <ListRow key={name} {...SECTIONS[name]} title={t(`navigation.${name}`)} />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}
