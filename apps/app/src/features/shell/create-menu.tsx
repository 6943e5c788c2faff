import type { Project } from '@craftsman/domain/records/project';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ruler from 'lucide-react-native/icons/ruler';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { ActionMenu } from '../../ui/overlays/action-menu';
import { getNewAppointmentHref } from '../agenda/new-appointment-href';
import { ProjectPicker } from '../projects/project-field';
import { SECTIONS } from './sections';

/** The "+" menu. What belongs to a project goes to the open project, or to one that the user picks. */
export function CreateMenu({
  renderTrigger,
}: {
  renderTrigger: (openMenu: () => void) => ReactNode;
}): ReactNode {
  const { t } = useLocalization();
  const openProjectId = /^\/projects\/([\da-f-]{36})/.exec(usePathname())?.[1];
  const projectQuery = openProjectId ? `?projectId=${openProjectId}` : '';
  const { date: selectedDate } = useGlobalSearchParams<{ date?: string }>();
  const [pathAwaitingProject, setPathAwaitingProject] = useState<string>();

  function createInProject(path: string): void {
    if (openProjectId) router.push(`${path}?projectId=${openProjectId}`);
    else setPathAwaitingProject(path);
  }

  function selectProject(project: Project): void {
    setPathAwaitingProject(undefined);
    router.push(`${pathAwaitingProject}?projectId=${project.id}`);
  }

  return (
    <>
      <ActionMenu
        title={t('navigation.create')}
        renderTrigger={renderTrigger}
        actions={[
          {
            label: t('create.report'),
            icon: ClipboardList,
            onPress: () => createInProject('/reports/new'),
          },
          { label: t('create.photo'), icon: Camera, onPress: () => createInProject('/photos/new') },
          {
            label: t('create.takeOff'),
            icon: Ruler,
            onPress: () => createInProject('/take-offs/new'),
          },
          { label: t('create.receipt'), icon: ShoppingCart, href: `/ledger/new${projectQuery}` },
          {
            label: t('agenda.appointment'),
            icon: SECTIONS.agenda.icon,
            href: getNewAppointmentHref({ date: selectedDate, projectId: openProjectId }),
          },
          {
            label: t('create.quote'),
            icon: SECTIONS.quotes.icon,
            href: `/quotes/new${projectQuery}`,
          },
          {
            label: t('create.invoice'),
            icon: SECTIONS.invoices.icon,
            href: `/invoices/new${projectQuery}`,
          },
        ]}
      />
      {pathAwaitingProject !== undefined && (
        <ProjectPicker onSelect={selectProject} onClose={() => setPathAwaitingProject(undefined)} />
      )}
    </>
  );
}
