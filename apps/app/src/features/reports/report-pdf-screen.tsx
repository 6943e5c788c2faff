import { createWorkReportLayout } from '@craftsman/paperwork/pdf/templates/work-report';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadPrintableReport } from '../../data/reports/load-printable-report';
import { useQuery } from '../../data/store/use-query';
import { useLocalization } from '../../ui/localization';
import { NotFoundScreen } from '../common/not-found-screen';
import { PdfScreen } from '../pdf/pdf-screen';

export function ReportPdfScreen(): ReactNode {
  const { t, formats } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const printable = useQuery(loadPrintableReport, id);
  if (printable === undefined) return null;
  if (printable === null) return <NotFoundScreen />;
  return (
    <PdfScreen
      title={t('reports.title', { date: formats.formatDate(printable.report.date) })}
      subtitle={printable.letterhead.projectTitle}
      backHref={`/reports/${id}`}
      template={createWorkReportLayout}
      data={printable}
      letterhead={printable.letterhead}
    />
  );
}
