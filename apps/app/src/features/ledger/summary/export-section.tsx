import type { Period } from '@craftsman/domain/ledger/period';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { createDocumentPdf } from '../../../data/pdf/document-pdf';
import type { Store } from '../../../data/store/store';
import { exportFile } from '../../../platform/export-file';
import { exportStream } from '../../../platform/export-stream';
import { downloadFiles } from '../../../sync/files/download-files';
import { ListCard, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useLocalization } from '../../../ui/localization';
import { ProgressBar } from '../../../ui/progress';
import { useCommand } from '../../common/use-command';
import { useProgressCommand } from '../../common/use-progress-command';
import { useIsSyncRunning } from '../../sync/use-is-sync-running';

const TABLES = ['summary', 'journal'] as const;

export function ExportSection({ period }: { period: Period }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const isSyncRunning = useIsSyncRunning();
  const { progress: archiveProgress, runWithProgress } = useProgressCommand();
  const periodName = `${period.startDate} ${period.endDate}`;

  async function shareTable(store: Store, table: (typeof TABLES)[number]): Promise<void> {
    const { exportJournal, exportSummary } =
      await import('../../../data/ledger/bookkeeping-exports');
    const bytes = await (table === 'summary' ? exportSummary : exportJournal)(store, period, t);
    await exportFile({
      name: `${t(`summary.${table}`)} ${periodName}.csv`,
      mime: 'text/csv',
      bytes,
    });
  }

  async function shareArchive(store: Store, onProgress: (fraction: number) => void): Promise<void> {
    const { exportArchive, listArchiveFileIds } =
      await import('../../../data/ledger/bookkeeping-exports');
    if (isSyncRunning) await downloadFiles(store, await listArchiveFileIds(store, period));
    const chunks = exportArchive(store, period, {
      t,
      renderDocument: async ({ id }) => (await createDocumentPdf(store, id)).bytes,
      onProgress,
    });
    await exportStream(
      { name: `${t('navigation.ledger')} ${periodName}.zip`, mime: 'application/zip' },
      chunks,
    );
  }

  return (
    <Section title={t('summary.export')}>
      <ListCard>
        {TABLES.map((table) => (
          <ListRow
            key={table}
            icon={FileSpreadsheet}
            title={t(`summary.${table}`)}
            subtitle={t('summary.csvHint')}
            onPress={() => runCommand(shareTable, table)}
          />
        ))}
        <ListRow
          icon={FileArchive}
          title={t('summary.archive')}
          subtitle={t('summary.archiveHint')}
          disabled={archiveProgress !== undefined}
          onPress={() => runWithProgress(shareArchive)}
        />
      </ListCard>
      {archiveProgress !== undefined && (
        <ProgressBar label={t('summary.archive')} fraction={archiveProgress} />
      )}
    </Section>
  );
}
