import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { discardConflictCopy, keepConflictCopy } from '../../data/notices/conflict-copies';
import { discardDuplicateEntry, keepDuplicateEntry } from '../../data/notices/duplicate-entries';
import { dismissNotices, type Notice } from '../../data/notices/notices';
import {
  findLostAssignment,
  getRestoreMode,
  listLostGroups,
  restoreVersion,
} from '../../data/notices/restore-version';
import { syncNow } from '../../sync/records/sync-requests';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { useConfirmation } from '../../ui/overlays/confirmation';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from '../common/use-command';
import { describeRecord } from './describe-record';

interface KeepOrDiscardProps {
  notice: Notice;
  discardMessage: string;
  onKeep: () => Promise<unknown>;
  onDiscard: () => Promise<unknown>;
}

function KeepOrDiscardActions({
  notice,
  discardMessage,
  onKeep,
  onDiscard,
}: KeepOrDiscardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const requestConfirmation = useConfirmation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notices.discardOther'),
      message: discardMessage,
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  return (
    <Row wrap>
      <Button label={t('notices.keepBoth')} onPress={onKeep} />
      <Button variant="danger" label={t('notices.discardOther')} onPress={confirmDiscard} />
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
    const collection = findLostAssignment(notice) ? 'documents' : notice.collection;
    const { href } = describeRecord(collection, result.value, localization);
    showToast({
      message: t('common.saved'),
      action: { label: t('notices.show'), onPress: () => router.navigate(href) },
    });
  }

  if (notice.type === 'frozenTwice') {
    return (
      <KeepOrDiscardActions
        notice={notice}
        discardMessage={t('notices.discardQuestion')}
        onKeep={() => runCommand(keepConflictCopy, notice)}
        onDiscard={() => runCommand(discardConflictCopy, notice)}
      />
    );
  }
  if (notice.type === 'possibleDuplicate') {
    const { title } = describeRecord(notice.collection, notice.lost, localization);
    const amount = localization.formats.formatMoney(notice.lost.amount, notice.lost.currency);
    return (
      <KeepOrDiscardActions
        notice={notice}
        discardMessage={`${title}\n${amount}`}
        onKeep={() => runCommand(keepDuplicateEntry, notice)}
        onDiscard={() => runCommand(discardDuplicateEntry, notice)}
      />
    );
  }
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
