import { getDisplayStatus, type DisplayStatus } from '@craftsman/domain/documents/document-status';
import type { Document } from '@craftsman/domain/records/document';
import Ban from 'lucide-react-native/icons/ban';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useToday } from '../../data/store/use-today';
import { Badge, type BadgeAppearance } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';

const APPEARANCES: Record<DisplayStatus, BadgeAppearance> = {
  draft: { tone: 'neutral', icon: Pencil },
  sent: { tone: 'info', icon: Send },
  signed: { tone: 'success', icon: Signature },
  accepted: { tone: 'success', icon: Check },
  paid: { tone: 'success', icon: Check },
  rejected: { tone: 'neutral', icon: X },
  cancelled: { tone: 'neutral', icon: Ban },
  partPaid: { tone: 'warning', icon: ChartPie },
  expired: { tone: 'warning', icon: Hourglass },
  overdue: { tone: 'danger', icon: CircleAlert },
  conflict: { tone: 'warning', icon: TriangleAlert },
};

export function DocumentStatusBadge({ document }: { document: Document }): ReactNode {
  const { t } = useLocalization();
  const status = getDisplayStatus(document, useToday());
  return <Badge {...APPEARANCES[status]} label={t(`documents.status.${status}`)} />;
}
