import type { LineAction, LineProposal } from '@craftsman/domain/bank/line-proposal';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { bookImport } from '../../data/bank/book-import';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { PagedList } from '../../ui/paged-list';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { useProgressCommand } from '../common/use-progress-command';
import { LineActionSheet } from './line-action-sheet';
import type { ImportPreview } from './preview-files';
import { ProposalRow } from './proposal-row';

interface ImportReviewProps {
  preview: ImportPreview;
  onBooked: (lineCount: number) => void;
  onDiscard: () => void;
}

export function ImportReview({ preview, onBooked, onDiscard }: ImportReviewProps): ReactNode {
  const { t } = useLocalization();
  const { progress, runWithProgress } = useProgressCommand();
  const [proposals, setProposals] = useState(preview.proposals);
  const [editedProposal, setEditedProposal] = useState<LineProposal>();
  const selectedCount = proposals.filter((proposal) => proposal.action.type !== 'skip').length;
  const bookLabel = t('bank.book', { number: selectedCount });

  function changeAction(action: LineAction): void {
    setProposals(
      proposals.map((proposal) =>
        proposal === editedProposal ? { ...proposal, action, remark: undefined } : proposal,
      ),
    );
    setEditedProposal(undefined);
  }

  async function handleBook(): Promise<void> {
    const result = await runWithProgress((store, onProgress) =>
      bookImport(store, proposals, onProgress),
    );
    if (result.ok) onBooked(selectedCount);
  }

  const footer =
    progress === undefined ? (
      <ButtonBar>
        <Button label={t('common.discard')} onPress={onDiscard} />
        <Button
          variant="primary"
          label={bookLabel}
          disabled={selectedCount === 0}
          onPress={handleBook}
        />
      </ButtonBar>
    ) : (
      <ProgressBar label={bookLabel} fraction={progress} />
    );
  const header = (
    <Column gap="sm" style={{ marginBottom: SPACING.lg }}>
      <Banner message={t('bank.reviewHint')} />
      {preview.pendingCount > 0 && (
        <Banner tone="neutral" message={t('bank.pending', { number: preview.pendingCount })} />
      )}
    </Column>
  );

  return (
    <Screen title={t('bank.title')} backHref="/money" footer={footer} scrolls={false}>
      <PagedList
        items={proposals}
        header={header}
        emptyState={<EmptyState icon={Inbox} title={t('bank.noLines')} />}
        renderRow={(proposal) => (
          <ProposalRow proposal={proposal} onPress={() => setEditedProposal(proposal)} />
        )}
      />
      {editedProposal && (
        <LineActionSheet
          proposal={editedProposal}
          onSelect={changeAction}
          onClose={() => setEditedProposal(undefined)}
        />
      )}
    </Screen>
  );
}
