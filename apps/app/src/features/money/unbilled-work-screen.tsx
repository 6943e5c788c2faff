import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { loadUnbilledWork } from '../../data/money/overview';
import { useQuery } from '../../data/store/use-query';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { MoneySums } from './money-sums';

export function UnbilledWorkScreen(): ReactNode {
  const { t } = useLocalization();
  const unbilledWork = useQuery(loadUnbilledWork);
  return (
    <Screen title={t('money.unbilledReports')} backHref="/money" scrolls={false}>
      <PagedList
        items={unbilledWork?.projects}
        emptyState={<EmptyState icon={CircleCheck} title={t('money.allBilled')} />}
        renderRow={({ id, title, count, sums }) => (
          <ListRow
            title={title}
            subtitle={t('money.reportCount', { number: count })}
            trailing={<MoneySums sums={sums} align="end" />}
            href={`/projects/${id}?tab=reports`}
          />
        )}
      />
    </Screen>
  );
}
