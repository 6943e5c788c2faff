import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { hasProjects } from '../../data/agenda/appointments';
import { useQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';

/** The empty state of Home. Renders nothing once the company has a project. */
export function FirstProjectCard(): ReactNode {
  const { t } = useLocalization();
  if (useQuery(hasProjects) !== false) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text bold>{t('agenda.firstProject')}</Text>
        <Text color="secondaryText">{t('projects.emptyMessage')}</Text>
      </Column>
      <Button variant="primary" icon={HardHat} label={t('projects.new')} href="/projects/new" />
    </Card>
  );
}
