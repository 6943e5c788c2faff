import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { listRecordNotices } from '../../data/notices/list-record-notices';
import { dismissNotices, getNoticeKey, saveNotices } from '../../data/notices/notices';
import { useQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { Screen } from '../../ui/screen';
import { useCommand } from '../common/use-command';
import { NoticeCard } from './notice-card';

const PAGE_SIZE = 20;

/** With the parameter `record`, the screen shows the notices of that record only. */
export function NoticesScreen(): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const { record: recordId } = useLocalSearchParams<{ record?: string }>();
  const notices = useQuery(listRecordNotices, recordId ?? null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // A conflict copy or a rejected record needs a decision of its own.
  const dismissible = (notices ?? []).filter(
    ({ type }) => type === 'overwritten' || type === 'renumbered',
  );

  async function dismissAll(): Promise<void> {
    if (!(await runCommand(dismissNotices, dismissible)).ok) return;
    const action = { label: t('common.undo'), onPress: () => runCommand(saveNotices, dismissible) };
    showToast({ message: t('common.done'), action });
  }

  return (
    <Screen title={t('notices.title')} backHref="/" width="form">
      {notices?.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
        />
      )}
      {notices?.slice(0, visibleCount).map((notice) => (
        <NoticeCard key={getNoticeKey(notice)} notice={notice} />
      ))}
      {notices && notices.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {dismissible.length > 1 && (
        <Button variant="plain" label={t('notices.dismissAll')} onPress={dismissAll} />
      )}
    </Screen>
  );
}
