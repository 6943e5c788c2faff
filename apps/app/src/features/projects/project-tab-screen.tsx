import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Project } from '@craftsman/domain/records/project';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/store/use-record';
import { useLocalization } from '../../ui/localization';
import { Tabs } from '../../ui/navigation/tabs';
import { Screen, type ScreenProps } from '../../ui/screen';
import { useListBackHref } from '../common/use-back-href';

const TABS = [
  { value: 'overview', icon: LayoutDashboard },
  { value: 'reports', icon: ClipboardList },
  { value: 'photos', icon: Camera },
  { value: 'files', icon: Folder },
  { value: 'takeOffs', icon: Ruler },
  { value: 'documents', icon: FileText },
] as const;

export type ProjectTab = (typeof TABS)[number]['value'];

export interface ProjectTabProps {
  project: Project;
}

/** The frame of each project tab: the project's header and the tab bar. */
export function ProjectTabScreen({
  project,
  tab,
  toolbar,
  ...screenProps
}: ProjectTabProps & { tab: ProjectTab } & Omit<
    ScreenProps,
    'title' | 'subtitle' | 'backHref' | 'width'
  >): ReactNode {
  const { t } = useLocalization();
  const customer = useRecord('customers', project.customerId);
  const backHref = useListBackHref('/projects');
  const tabs = TABS.map(({ value, icon }) => ({ value, icon, label: t(`projects.tabs.${value}`) }));
  return (
    <Screen
      {...screenProps}
      title={project.title}
      // The no-break space reserves the line while the customer loads.
      subtitle={customer ? getCustomerName(customer) : '\u00a0'}
      backHref={backHref}
      toolbar={
        <>
          <Tabs tabs={tabs} value={tab} onChange={(value) => router.setParams({ tab: value })} />
          {toolbar}
        </>
      }
    />
  );
}
