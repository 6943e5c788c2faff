import type { WorkReport } from '@craftsman/domain/records/work-report';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { findBillingInvoice } from '../../data/reports/work-reports';
import { useQuery } from '../../data/store/use-query';
import { useRecord } from '../../data/store/use-record';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { Screen, type ScreenProps } from '../../ui/screen';
import { getDocumentHref } from '../documents/document-href';
import { getDocumentName } from '../documents/document-name';

export function getReportsTabHref(projectId: string): string {
  return `/projects/${projectId}?tab=reports`;
}

/** The screen around a signed or an unsigned report. It links to the invoice that bills the report. */
export function ReportFrame({
  report,
  children,
  ...screenProps
}: { report: WorkReport } & Pick<ScreenProps, 'actions' | 'footer' | 'children'>): ReactNode {
  const { t, formats } = useLocalization();
  const project = useRecord('projects', report.projectId);
  const invoice = useQuery(findBillingInvoice, report.id);
  return (
    <Screen
      {...screenProps}
      title={
        report.locked
          ? t('reports.title', { date: formats.formatDate(report.date) })
          : t('create.report')
      }
      // The no-break space reserves the line while the project loads.
      subtitle={project?.title ?? '\u00a0'}
      backHref={getReportsTabHref(report.projectId)}
      width="form"
    >
      {invoice && (
        <Banner
          icon={ReceiptText}
          message={t(report.locked ? 'reports.billed' : 'reports.billedHint')}
          action={{ label: getDocumentName(invoice, t), href: getDocumentHref(invoice) }}
        />
      )}
      {children}
    </Screen>
  );
}
