import type { ReactNode } from 'react';
import { Card, Section } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';

export function NotesSection({ notes }: { notes: string }): ReactNode {
  const { t } = useLocalization();
  if (notes === '') return null;
  return (
    <Section title={t('fields.notes')}>
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  );
}
