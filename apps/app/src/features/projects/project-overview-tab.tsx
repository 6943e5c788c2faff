import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import { PROJECT_STATUSES } from '@craftsman/domain/records/project';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { deleteProject } from '../../data/projects/delete-project';
import { setProjectStatus } from '../../data/projects/projects';
import { useRecord } from '../../data/store/use-record';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { SelectField } from '../../ui/fields/select-field';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { useTheme } from '../../ui/theme';
import { ProjectAppointments } from '../agenda/project-appointments';
import { NotesSection } from '../common/notes-section';
import { RecordActions } from '../common/record-actions';
import { useCommand } from '../common/use-command';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { ContactCard } from '../customers/contact-card';
import { ProjectFigures } from '../money/project-figures';
import { ProjectTabScreen, type ProjectTabProps } from './project-tab-screen';

export function ProjectOverviewTab({ project }: ProjectTabProps): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const deleteWithUndo = useDeleteWithUndo('projects', deleteProject);
  const customer = useRecord('customers', project.customerId);
  // Four statuses do not fit on one line of a phone.
  const StatusField = useTheme().hasSidebar ? SegmentedField : SelectField;
  const { startDate, endDate } = project;
  const period = joinNonEmpty(
    [startDate, endDate].map((date) => date && formats.formatDate(date)),
    ' – ',
  );
  const periodLabel = joinNonEmpty(
    [startDate && t('fields.startDate'), endDate && t('fields.endDate')],
    ' – ',
  );

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(project.id, project.title)) router.dismissTo('/projects');
  }

  return (
    <ProjectTabScreen
      project={project}
      tab="overview"
      actions={<RecordActions editHref={`/projects/${project.id}/edit`} onDelete={handleDelete} />}
    >
      <StatusField
        label={t('fields.status')}
        value={project.status}
        onChange={(status) => runCommand(setProjectStatus, project.id, status)}
        options={PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.status.${value}`) }))}
      />
      <ContactCard phone={customer?.phone} address={project.siteAddress}>
        {period !== '' && <ListRow icon={CalendarRange} title={period} subtitle={periodLabel} />}
        {customer && (
          <ListRow
            icon={User}
            title={getCustomerName(customer)}
            subtitle={t('fields.customer')}
            href={`/customers/${customer.id}`}
          />
        )}
      </ContactCard>
      <NotesSection notes={project.notes} />
      <ProjectFigures project={project} />
      <ProjectAppointments project={project} />
    </ProjectTabScreen>
  );
}
