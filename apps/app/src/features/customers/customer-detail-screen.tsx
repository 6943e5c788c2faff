import { formatAddressLine, getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Customer } from '@craftsman/domain/records/customer';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { deleteCustomer } from '../../data/customers/customers';
import { listProjects } from '../../data/projects/projects';
import { usePagedQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { NotesSection } from '../common/notes-section';
import { RecordActions } from '../common/record-actions';
import { RouteRecord } from '../common/route-record';
import { useListBackHref } from '../common/use-back-href';
import { useDeleteWithUndo } from '../common/use-delete-with-undo';
import { CustomerDocuments } from '../documents/list/customer-documents';
import { ProjectStatusBadge } from '../projects/project-status-badge';
import { ContactCard } from './contact-card';

function CustomerProjects({ customerId }: { customerId: string }): ReactNode {
  const { t } = useLocalization();
  const {
    items: projects,
    hasMore,
    loadMore,
  } = usePagedQuery(listProjects, { search: '', stage: 'open', customerId });
  return (
    <Section title={t('navigation.projects')}>
      <ListCard>
        {projects?.map((project) => (
          <ListRow
            key={project.id}
            title={project.title}
            subtitle={project.siteAddress}
            trailing={<ProjectStatusBadge status={project.status} />}
            href={`/projects/${project.id}`}
          />
        ))}
        {hasMore && <Button variant="plain" label={t('common.showMore')} onPress={loadMore} />}
        <ListRow
          icon={Plus}
          title={t('projects.new')}
          href={`/projects/new?customerId=${customerId}`}
        />
      </ListCard>
    </Section>
  );
}

function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const backHref = useListBackHref('/customers');
  const deleteWithUndo = useDeleteWithUndo('customers', deleteCustomer);
  const name = getCustomerName(customer);

  async function handleDelete(): Promise<void> {
    if (await deleteWithUndo(customer.id, name)) router.dismissTo('/customers');
  }

  return (
    <Screen
      title={name}
      subtitle={customer.company && customer.name}
      backHref={backHref}
      actions={
        <RecordActions editHref={`/customers/${customer.id}/edit`} onDelete={handleDelete} />
      }
    >
      <ContactCard
        phone={customer.phone}
        email={customer.email}
        address={formatAddressLine(customer)}
      />
      <NotesSection notes={customer.notes} />
      <CustomerProjects customerId={customer.id} />
      <CustomerDocuments customerId={customer.id} />
    </Screen>
  );
}

export function CustomerDetailScreen(): ReactNode {
  return (
    <RouteRecord collection="customers">
      {(customer) => <CustomerDetail customer={customer} />}
    </RouteRecord>
  );
}
