import type { PrintableReport } from '@craftsman/domain/reports/printable-report';
import { listReportTables, type ReportLine } from '@craftsman/domain/reports/report-tables';
import { calculateReportTotals } from '@craftsman/domain/reports/report-totals';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { ReactNode } from 'react';
import { Card, ListCard, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { PhotoStrip } from '../photos/photo-strip';
import { formatQuantityWithUnit } from '../take-offs/format-quantities';
import { formatHours } from './format-hours';
import { ExtraWorkBadge } from './report-badges';

function LineRow({ line, showsPrices }: { line: ReportLine; showsPrices: boolean }): ReactNode {
  const localization = useLocalization();
  const { formats } = localization;
  const quantity = formatQuantityWithUnit(line.qty, line.unit, localization);
  return (
    <ListRow
      title={line.description}
      subtitle={showsPrices ? `${quantity} × ${formats.formatPrice(line.unitPrice)}` : undefined}
      trailing={<Text numeric>{showsPrices ? formats.formatAmount(line.amount) : quantity}</Text>}
    />
  );
}

interface ReportSummaryProps {
  printable: PrintableReport;
  showsPrices: boolean;
}

/** A read-only report. The totals come first, so that they are visible above the signature pad. */
export function ReportSummary({
  printable: { report, letterhead, chargesVat, photos },
  showsPrices,
}: ReportSummaryProps): ReactNode {
  const localization = useLocalization();
  const { t, formats } = localization;
  const totals = calculateReportTotals(report);
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="caption" color="secondaryText">
            {joinNonEmpty([letterhead.projectTitle, letterhead.siteAddress])}
          </Text>
          {report.isExtraWork && <ExtraWorkBadge />}
          {report.description !== '' && <Text selectable>{report.description}</Text>}
        </Column>
        <Column gap="xs">
          <ValueRow label={t('reports.hours')} value={formatHours(totals.hours, localization)} />
          {showsPrices && (
            <ValueRow
              label={t(chargesVat ? 'reports.totalWithoutVat' : 'fields.total')}
              value={formats.formatMoney(totals.total, report.currency)}
              bold
            />
          )}
        </Column>
      </Card>
      {listReportTables(report).map(({ name, lines }) => (
        <Section key={name} title={t(`reports.${name}`)}>
          <ListCard>
            {lines.map((line) => (
              <LineRow key={line.id} line={line} showsPrices={showsPrices} />
            ))}
          </ListCard>
        </Section>
      ))}
      {photos.length > 0 && (
        <Section title={t('projects.tabs.photos')}>
          <PhotoStrip photos={photos} />
        </Section>
      )}
    </>
  );
}
