import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import type { ReactNode } from 'react';
import { loadComparison } from '../../data/notices/load-comparison';
import type { Notice } from '../../data/notices/notices';
import { useQuery } from '../../data/store/use-query';
import { ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describeDifferences } from './describe-differences';
import { describeNotice } from './describe-notice';
import { describeRecord } from './describe-record';
import { DifferenceTable } from './difference-table';
import { NoticeActions } from './notice-actions';

export function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const localization = useLocalization();
  const comparison = useQuery(loadComparison, notice);
  if (!comparison) return null;

  const { collection, timeMs } = notice;
  const { current, other, namesById } = comparison;
  const { title, href } = describeRecord(collection, current, localization);
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={localization.formats.formatDateTime(getLocalInstant(timeMs))}
        href={current.deleted ? undefined : href}
      />
      <Column gap="lg" style={{ padding: SPACING.lg }}>
        <Text tone={notice.type === 'rejected' ? 'danger' : undefined}>
          {describeNotice(notice, localization)}
        </Text>
        {notice.type !== 'renumbered' && (
          <DifferenceTable
            differences={describeDifferences(current, other, {
              collection,
              localization,
              namesById,
            })}
          />
        )}
        <NoticeActions notice={notice} current={current} />
      </Column>
    </ListCard>
  );
}
