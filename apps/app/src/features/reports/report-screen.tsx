import type { WorkReport } from '@craftsman/domain/records/work-report';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { loadPrintableReport } from '../../data/reports/load-printable-report';
import { useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { useLocalization } from '../../ui/localization';
import { RouteRecord } from '../common/route-record';
import { SignatureSection } from '../signing/signature-section';
import { ReportFrame } from './report-frame';
import { ReportSummary } from './report-summary';
import { UnsignedReport } from './unsigned-report';

function SignedReport({ report }: { report: WorkReport }): ReactNode {
  const { t } = useLocalization();
  const printable = useQuery(loadPrintableReport, report.id);
  const footer = (
    <ButtonBar>
      <Button
        variant="primary"
        icon={FileText}
        label={t('reports.openPdf')}
        href={`/reports/${report.id}/pdf`}
      />
    </ButtonBar>
  );
  return (
    <ReportFrame report={report} footer={footer}>
      <Banner tone="success" icon={Lock} message={t('reports.locked')} />
      {printable && <ReportSummary printable={printable} showsPrices />}
      <SignatureSection signature={report} />
    </ReportFrame>
  );
}

export function ReportScreen(): ReactNode {
  return (
    <RouteRecord collection="workReports">
      {(report) =>
        report.locked ? <SignedReport report={report} /> : <UnsignedReport report={report} />
      }
    </RouteRecord>
  );
}
