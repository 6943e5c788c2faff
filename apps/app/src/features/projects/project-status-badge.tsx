import type { ProjectStatus } from '@craftsman/domain/records/project';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { Badge, type BadgeAppearance } from '../../ui/badge';
import { useLocalization } from '../../ui/localization';

const APPEARANCES: Record<ProjectStatus, BadgeAppearance> = {
  planned: { tone: 'neutral', icon: CalendarClock },
  active: { tone: 'info', icon: Hammer },
  done: { tone: 'success', icon: Check },
  archived: { tone: 'neutral', icon: Archive },
};

export function ProjectStatusBadge({ status }: { status: ProjectStatus }): ReactNode {
  const { t } = useLocalization();
  return <Badge {...APPEARANCES[status]} label={t(`projects.status.${status}`)} />;
}
