import { usePathname } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Contact from 'lucide-react-native/icons/contact';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { listWorkers } from '../../data/team/workers';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { createSplitView } from '../../ui/navigation/split-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatUnitPrice } from '../catalog/format-unit-price';
import { useTabBackHref } from '../common/use-back-href';
import { WorkerDot } from './worker-dot';

function TeamList(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const pathname = usePathname();
  const backHref = useTabBackHref('/more');
  const workers = useQuery(listWorkers);
  return (
    <Screen
      title={t('navigation.team')}
      backHref={backHref}
      createAction={{ label: t('team.new'), href: '/team/new' }}
    >
      <ListCard>
        <ListRow
          icon={Clock}
          title={t('team.hoursSheet')}
          href="/team/hours"
          selected={pathname === '/team/hours'}
        />
      </ListCard>
      <ListCard>
        {workers?.map((worker) => (
          <ListRow
            key={worker.id}
            leading={<WorkerDot color={worker.color} size={20} />}
            title={worker.name}
            trailing={
              <Text numeric color="secondaryText">
                {formatUnitPrice({ unitPrice: worker.hourlyRate, unit: 'h' }, localization)}
              </Text>
            }
            href={`/team/${worker.id}`}
            selected={pathname.includes(worker.id)}
          />
        ))}
      </ListCard>
      {workers?.length === 0 && (
        <EmptyState icon={Contact} title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
      )}
    </Screen>
  );
}

export const { Layout: TeamLayout, Index: TeamIndex } = createSplitView({
  href: '/team',
  icon: Contact,
  List: TeamList,
});
