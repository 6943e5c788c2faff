import type { Appointment } from '@craftsman/domain/records/appointment';
import type { Worker } from '@craftsman/domain/records/worker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { WorkerDot } from '../team/worker-dot';

interface AssignedWorkersProps {
  appointment: Appointment;
  /** The whole team. */
  workers: Worker[];
}

export function listAssignedWorkers(appointment: Appointment, workers: Worker[]): Worker[] {
  return workers.filter((worker) => appointment.workerIds.includes(worker.id));
}

export function AssignedWorkers({ appointment, workers }: AssignedWorkersProps): ReactNode {
  return (
    <View style={styles.list}>
      {listAssignedWorkers(appointment, workers).map((worker) => (
        <Row key={worker.id} gap="xs" style={styles.worker}>
          <WorkerDot color={worker.color} />
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {worker.name}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  worker: { maxWidth: '100%' },
});
