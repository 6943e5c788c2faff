import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { discardConflictCopy, keepConflictCopy } from '../../data/notices/conflict-copies';
import { dismissNotices, type Notice } from '../../data/notices/notices';
import { getRestoreMode, listLostGroups, restoreVersion } from '../../data/notices/restore-version';
import { syncNow } from '../../sync/records/sync-requests';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { useConfirmation } from '../../ui/overlays/confirmation';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from '../common/use-command';
import { describeRecord } from './describe-record';

function ConflictCopyActions({ notice }: { notice: Notice }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const runCommand = useCommand();
  const requestConfirmation = useConfirmation();

  async function discardCopy(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notices.discardOther'),
      message: t('notices.discardQuestion'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await runCommand(discardConflictCopy, notice);
  }

  return (
    <Row wrap>
      <Button label={t('notices.keepBoth')} onPress={() => runCommand(keepConflictCopy, notice)} />
      <Button variant="danger" label={t('notices.discardOther')} onPress={discardCopy} />
      <Button
        variant="plain"
        label={t('notices.showOther')}
        href={describeRecord(notice.collection, notice.lost, localization).href}
      />
    </Row>
  );
}

export function NoticeActions({
  notice,
  current,
}: {
  notice: Notice;
  current: RecordOf<CollectionName>;
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const runCommand = useCommand();
  const showToast = useToast();
  const restoreMode = getRestoreMode(notice, current);
  // Dismissing it would hide that this device differs from the others.
  const isStillRejected =
    notice.type === 'rejected' && listLostGroups(notice, current).length === 0;

  async function restoreOtherVersion(): Promise<void> {
    const result = await runCommand(restoreVersion, notice);
    if (!result.ok) return;
    const { href } = describeRecord(notice.collection, result.value, localization);
    showToast({
      message: t('common.saved'),
      action: { label: t('notices.show'), onPress: () => router.navigate(href) },
    });
  }

  if (notice.type === 'frozenTwice') return <ConflictCopyActions notice={notice} />;
  return (
    <Row wrap>
      {restoreMode !== null && (
        <Button
          label={t(restoreMode === 'asDraft' ? 'notices.restoreAsDraft' : 'notices.restore')}
          icon={Undo2}
          onPress={restoreOtherVersion}
        />
      )}
      {notice.type === 'renumbered' && (
        <Button label={t('notices.resend')} icon={Send} href={`/export/${current.id}`} />
      )}
      {isStillRejected ? (
        <Button label={t('common.retry')} onPress={() => runCommand(syncNow)} />
      ) : (
        <Button
          variant="plain"
          label={t('notices.dismiss')}
          onPress={() => runCommand(dismissNotices, [notice])}
        />
      )}
    </Row>
  );
}
