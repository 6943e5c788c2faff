import { isVatRegistered } from '@craftsman/domain/company/vat';
import type { WorkReport } from '@craftsman/domain/records/work-report';
import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import { calculateReportTotals } from '@craftsman/domain/reports/report-totals';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { deleteReport } from '../../data/reports/work-reports';
import { Button, IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Checkbox } from '../../ui/fields/checkbox';
import { DateField } from '../../ui/fields/date-field';
import { TextField } from '../../ui/fields/text-field';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { goBack } from '../../ui/navigation/go-back';
import { Text } from '../../ui/text';
import { RecordActions } from '../common/record-actions';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { SaveProblemsBanner } from '../forms/save-problems-banner';
import { PhotoAttachments } from '../photos/photo-attachments';
import { CustomerLanguage } from '../signing/customer-language';
import { MaterialsSection } from './materials-section';
import { getReportsTabHref, ReportFrame } from './report-frame';
import { ReportSignatureSheet } from './report-signature-sheet';
import { TimeEntriesSection } from './time-entries-section';
import { useReportEditor, type ReportEditorProps } from './use-report-editor';

function HeaderActions({ editor: { record: report, flushEdits } }: ReportEditorProps): ReactNode {
  const { t } = useLocalization();
  const deleteWithUndo = useDeleteWithUndo('workReports', deleteReport);

  async function openPdf(): Promise<void> {
    if (await flushEdits()) router.push(`/reports/${report.id}/pdf`);
  }

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(report.id, t('create.report')))
      goBack(getReportsTabHref(report.projectId));
  }

  return (
    <>
      <IconButton label={t('reports.openPdf')} icon={FileText} onPress={openPdf} />
      <RecordActions onDelete={handleDelete} />
    </>
  );
}

function SigningFooter({ editor }: ReportEditorProps): ReactNode {
  const { t, formats } = useLocalization();
  const totalLabel = t(isVatRegistered(useCompany()) ? 'reports.totalWithoutVat' : 'fields.total');
  const [printable, setPrintable] = useState<PrintableReport | null>(null);
  const { total } = calculateReportTotals(editor.record);
  return (
    <Row justify="space-between" wrap>
      <Column role="group" aria-label={totalLabel}>
        <Text variant="caption" color="secondaryText">
          {totalLabel}
        </Text>
        <Text bold numeric>
          {formats.formatMoney(total, editor.record.currency)}
        </Text>
      </Column>
      <Button
        variant="primary"
        icon={PenLine}
        label={t('signing.sign')}
        onPress={async () => setPrintable(await editor.requestSigning())}
      />
      {printable && (
        <CustomerLanguage letterhead={printable.letterhead}>
          <ReportSignatureSheet
            printable={printable}
            defaultSignerName={editor.previousReport?.signerName}
            onClose={() => setPrintable(null)}
          />
        </CustomerLanguage>
      )}
    </Row>
  );
}

export function UnsignedReport({ report: storedReport }: { report: WorkReport }): ReactNode {
  const { t } = useLocalization();
  const editor = useReportEditor(storedReport);
  const { record: report, editRecord } = editor;
  return (
    <ReportFrame
      report={report}
      actions={<HeaderActions editor={editor} />}
      footer={
        <>
          <SaveProblemsBanner {...editor} />
          <SigningFooter editor={editor} />
        </>
      }
    >
      <Card>
        <DateField
          label={t('fields.date')}
          value={report.date}
          onChange={(date) => editRecord({ date })}
        />
        <TextField
          label={t('reports.workDone')}
          value={report.description}
          onChange={(description) => editRecord({ description })}
          error={editor.getFieldError('description')}
          multiline
          minLineCount={3}
        />
      </Card>
      <TimeEntriesSection editor={editor} />
      <MaterialsSection editor={editor} />
      <Section title={t('projects.tabs.photos')}>
        <PhotoAttachments
          projectId={report.projectId}
          photoIds={report.photoIds}
          onChange={(updateIds) =>
            editRecord(({ photoIds }) => ({ photoIds: updateIds(photoIds) }))
          }
        />
      </Section>
      <Card>
        <Checkbox
          label={t('reports.extraWork')}
          hint={t('reports.extraWorkHint')}
          value={report.isExtraWork}
          onChange={(isExtraWork) => editRecord({ isExtraWork })}
        />
        <Checkbox
          label={t('reports.showPrices')}
          hint={t('reports.showPricesHint')}
          value={report.showsPrices}
          onChange={(showsPrices) => editRecord({ showsPrices })}
        />
      </Card>
    </ReportFrame>
  );
}
