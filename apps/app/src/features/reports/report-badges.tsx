import type { WorkReport } from '@craftsman/domain/records/work-report';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Badge, type BadgeAppearance } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { SPACING } from '../../ui/theme';
import { RejectionBadge } from '../sync/rejection-badge';

const STATUS_APPEARANCES = {
  draft: { tone: 'neutral', icon: Pencil },
  signed: { tone: 'success', icon: Check },
  conflict: { tone: 'warning', icon: TriangleAlert },
} satisfies Record<string, BadgeAppearance>;

function getStatus(report: WorkReport): keyof typeof STATUS_APPEARANCES {
  if (report.conflictOfId !== null) return 'conflict';
  return report.locked ? 'signed' : 'draft';
}

export function ExtraWorkBadge(): ReactNode {
  const { t } = useLocalization();
  return <Badge tone="warning" icon={CirclePlus} label={t('reports.extraWork')} />;
}

export function ReportBadges({
  report,
  isBilled,
}: {
  report: WorkReport;
  isBilled: boolean;
}): ReactNode {
  const { t } = useLocalization();
  const status = getStatus(report);
  return (
    <Row gap="xs" wrap style={{ marginTop: SPACING.xs }}>
      <Badge {...STATUS_APPEARANCES[status]} label={t(`documents.status.${status}`)} />
      {report.isExtraWork && <ExtraWorkBadge />}
      {isBilled && <Badge tone="info" icon={ReceiptText} label={t('reports.billed')} />}
      <RejectionBadge recordId={report.id} />
    </Row>
  );
}
