import { toggleId } from '@craftsman/domain/lists/toggle-id';
import type { Document } from '@craftsman/domain/records/document';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { addReportsToInvoice, invoiceReports } from '../../data/reports/invoice-reports';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Checkbox } from '../../ui/fields/checkbox';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { ValueRow } from '../../ui/value-row';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from '../documents/document-href';
import { formatReportsTotal } from './format-reports-total';

interface InvoiceReportsSheetProps {
  projectId: string;
  /** The project's unbilled reports. */
  reports: WorkReport[];
  /** True if a quote sets the price of the work that is not extra work. */
  isQuoted: boolean;
  /** A draft that receives the reports. Without it, the sheet creates an invoice. */
  invoice?: Document;
  onClose: () => void;
}

/** An unsigned report may still change, and a quote covers all but the extra work. */
function isPreselected(report: WorkReport, isQuoted: boolean): boolean {
  return report.locked && (report.isExtraWork || !isQuoted);
}

export function InvoiceReportsSheet({
  projectId,
  reports,
  isQuoted,
  invoice,
  onClose,
}: InvoiceReportsSheetProps): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const [selectedIds, setSelectedIds] = useState(() =>
    reports.filter((report) => isPreselected(report, isQuoted)).map((report) => report.id),
  );
  const selectedReports = reports.filter((report) => selectedIds.includes(report.id));
  const reportIds = selectedReports.map((report) => report.id);

  async function createInvoice(): Promise<void> {
    const result = await runCommand(invoiceReports, projectId, reportIds);
    if (!result.ok) return;
    onClose();
    router.push(getDocumentHref(result.value));
  }

  async function addToInvoice(invoiceId: string): Promise<void> {
    const result = await runCommand(addReportsToInvoice, projectId, reportIds, invoiceId);
    if (result.ok) onClose();
  }

  const footer = (
    <Column gap="sm">
      <ValueRow
        label={t('fields.total')}
        value={formatReportsTotal(selectedReports, formats)}
        bold
      />
      <ButtonBar>
        <Button
          variant="primary"
          label={t(invoice ? 'common.add' : 'reports.createInvoice')}
          disabled={selectedReports.length === 0}
          onPress={() => (invoice ? addToInvoice(invoice.id) : createInvoice())}
        />
      </ButtonBar>
    </Column>
  );

  return (
    <Sheet title={t('reports.invoiceUnbilled')} onClose={onClose} footer={footer}>
      {reports.map((report) => (
        <Checkbox
          key={report.id}
          label={t('reports.title', { date: formats.formatDate(report.date) })}
          hint={joinNonEmpty([
            formatReportsTotal([report], formats),
            t(report.locked ? 'documents.status.signed' : 'documents.status.draft'),
            report.isExtraWork && t('reports.extraWork'),
          ])}
          value={selectedIds.includes(report.id)}
          onChange={() => setSelectedIds(toggleId(selectedIds, report.id))}
        />
      ))}
    </Sheet>
  );
}
