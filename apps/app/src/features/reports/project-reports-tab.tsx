import { calculateReportTotals } from '@craftsman/domain/reports/report-totals';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasAcceptedQuote } from '../../data/documents/quotes';
import { listUnbilledReports } from '../../data/reports/unbilled-reports';
import { listProjectReports, type ReportListItem } from '../../data/reports/work-reports';
import { usePagedQuery, useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ProjectTabScreen, type ProjectTabProps } from '../projects/project-tab-screen';
import { formatHours } from './format-hours';
import { formatReportsTotal } from './format-reports-total';
import { InvoiceReportsSheet } from './invoice-reports-sheet';
import { ReportBadges } from './report-badges';

function ReportRow({ report }: { report: ReportListItem }): ReactNode {
  const localization = useLocalization();
  const { formats } = localization;
  const { hours, total } = calculateReportTotals(report);
  return (
    <ListRow
      href={`/reports/${report.id}`}
      title={`${formats.formatShortWeekday(report.date)} ${formats.formatDate(report.date)}`}
      subtitle={report.description || joinNonEmpty(report.timeEntries.map(({ worker }) => worker))}
      trailing={
        <Column align="flex-end">
          <Text numeric>{formats.formatAmount(total)}</Text>
          <Text variant="caption" color="secondaryText" numeric>
            {formatHours(hours, localization)}
          </Text>
        </Column>
      }
    >
      <ReportBadges report={report} isBilled={report.isBilled} />
    </ListRow>
  );
}

function UnbilledReportsBanner({ projectId }: { projectId: string }): ReactNode {
  const { t, formats } = useLocalization();
  const reports = useQuery(listUnbilledReports, projectId) ?? [];
  const isQuoted = useQuery(hasAcceptedQuote, projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (reports.length === 0 || isQuoted === undefined) return null;
  return (
    <View style={{ marginBottom: SPACING.lg }}>
      <Banner
        icon={ReceiptText}
        message={t('reports.unbilled', { amount: formatReportsTotal(reports, formats) })}
        action={{ label: t('reports.invoiceUnbilled'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <InvoiceReportsSheet
          projectId={projectId}
          reports={reports}
          isQuoted={isQuoted}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

export function ProjectReportsTab({ project }: ProjectTabProps): ReactNode {
  const { t } = useLocalization();
  const reports = usePagedQuery(listProjectReports, project.id);
  return (
    <ProjectTabScreen
      project={project}
      tab="reports"
      createAction={{ label: t('reports.new'), href: `/reports/new?projectId=${project.id}` }}
      scrolls={false}
    >
      <PagedList
        {...reports}
        header={<UnbilledReportsBanner projectId={project.id} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
        renderRow={(report) => <ReportRow report={report} />}
      />
    </ProjectTabScreen>
  );
}
