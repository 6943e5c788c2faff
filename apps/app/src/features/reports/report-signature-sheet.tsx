import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import type { SignatureInput } from '@craftsman/domain/signing/signature-input';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { signReport } from '../../data/reports/sign-report';
import { useLocalization } from '../../ui/localization';
import { useCommand } from '../common/use-command';
import { SignatureSheet } from '../signing/signature-sheet';
import { ReportSummary } from './report-summary';

interface ReportSignatureSheetProps {
  printable: PrintableReport;
  defaultSignerName: string | undefined;
  onClose: () => void;
}

/** Render it inside `CustomerLanguage`. Signing opens the PDF. */
export function ReportSignatureSheet({
  printable,
  ...sheetProps
}: ReportSignatureSheetProps): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const { id, date, showsPrices } = printable.report;

  async function submitSignature(input: SignatureInput): Promise<void> {
    const result = await runCommand(signReport, printable, input);
    if (result.ok) router.push(`/reports/${id}/pdf`);
  }

  return (
    <SignatureSheet
      {...sheetProps}
      title={t('reports.title', { date: formats.formatDate(date) })}
      onSign={submitSignature}
    >
      <ReportSummary printable={printable} showsPrices={showsPrices} />
    </SignatureSheet>
  );
}
