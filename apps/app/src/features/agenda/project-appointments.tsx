import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { listUpcomingAppointments } from '../../data/agenda/appointments';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import type { ProjectTabProps } from '../projects/project-tab-screen';
import { AppointmentRow } from './appointment-row';
import { getNewAppointmentHref } from './new-appointment-href';

const INITIAL_ROW_COUNT = 3;

export function ProjectAppointments({ project }: ProjectTabProps): ReactNode {
  const { t } = useLocalization();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const appointments = useQuery(listUpcomingAppointments, project.id, useToday()) ?? [];
  return (
    <Section title={t('agenda.upcoming')}>
      <ListCard>
        {appointments.slice(0, rowCount).map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        {appointments.length > rowCount && (
          <ListRow title={t('common.showMore')} onPress={() => setRowCount(Infinity)} />
        )}
        <ListRow
          icon={Plus}
          title={t('agenda.new')}
          href={getNewAppointmentHref({ projectId: project.id })}
        />
      </ListCard>
    </Section>
  );
}
