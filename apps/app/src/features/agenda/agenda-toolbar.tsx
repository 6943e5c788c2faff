import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { useTheme } from '../../ui/theme';
import { DateStepper } from './date-stepper';
import type { AgendaProps } from './use-agenda-state';
import { WorkerFilter } from './worker-filter';

export function AgendaToolbar({ agenda }: AgendaProps): ReactNode {
  const { t } = useLocalization();
  const { hasSidebar } = useTheme();
  const filteredWorker = agenda.workers.find(({ id }) => id === agenda.workerId);
  return (
    <Row justify={hasSidebar ? 'flex-start' : 'space-between'} wrap>
      <SegmentedField
        label={t('agenda.view')}
        labelHidden
        value={agenda.view}
        onChange={(view) => router.setParams({ view })}
        options={agenda.views.map((value) => ({ value, label: t(`agenda.views.${value}`) }))}
        style={styles.viewField}
      />
      <DateStepper date={agenda.date} step={agenda.view}>
        <Button
          variant="plain"
          label={t('agenda.today')}
          onPress={() => router.setParams({ date: undefined })}
        />
      </DateStepper>
      {hasSidebar && agenda.workers.length > 0 && (
        <ScrollView horizontal style={styles.filter} contentContainerStyle={styles.filterContent}>
          <WorkerFilter workers={agenda.workers} workerId={agenda.workerId} />
        </ScrollView>
      )}
      {!hasSidebar && filteredWorker && (
        <Chip
          role="checkbox"
          label={filteredWorker.name}
          color={filteredWorker.color}
          selected
          onPress={() => router.setParams({ workerId: undefined })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  viewField: { minWidth: 140, maxWidth: '100%' },
  filter: { flexBasis: 240 },
  filterContent: { flexGrow: 1, justifyContent: 'flex-end' },
});
