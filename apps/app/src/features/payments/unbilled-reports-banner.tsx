import type { Document } from '@craftsman/domain/records/document';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { listUnbilledReports } from '../../data/reports/unbilled-reports';
import { useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { InvoiceReportsSheet } from '../reports/invoice-reports-sheet';

function ProjectReportsBanner({
  invoice,
  projectId,
}: {
  invoice: Document;
  projectId: string;
}): ReactNode {
  const { t } = useLocalization();
  const reports = useQuery(listUnbilledReports, projectId) ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (reports.length === 0) return null;

  return (
    <>
      <Banner
        icon={ClipboardList}
        message={t('payments.unbilledReports', { number: reports.length })}
        action={{ label: t('payments.addReports'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <InvoiceReportsSheet
          projectId={projectId}
          reports={reports}
          isQuoted={invoice.sourceQuoteId !== null}
          invoice={invoice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Offers to add the project's unbilled reports to a draft invoice that is not on account. */
export function UnbilledReportsBanner({ draft }: { draft: Document }): ReactNode {
  const { kind, invoiceType, projectId } = draft;
  if (kind !== 'invoice' || invoiceType === 'onAccount' || projectId === null) return null;
  return <ProjectReportsBanner invoice={draft} projectId={projectId} />;
}
