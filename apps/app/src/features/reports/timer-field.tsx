import { formatTimer, type ReportTimer } from '@craftsman/domain/reports/report-timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTime } from '../../data/store/use-time';
import { Field } from '../../ui/fields/field';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, RADIUS } from '../../ui/theme';

export function TimerText({ timer }: { timer: ReportTimer }): ReactNode {
  const timeMs = useTime(1_000);
  return (
    <Text role="timer" tone="info" bold numeric>
      {formatTimer(timer, timeMs)}
    </Text>
  );
}

/** Replaces the hours field while its timer runs. */
export function TimerField({ timer }: { timer: ReportTimer }): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <Field label={t('reports.hours')} style={styles.field}>
      {() => (
        <View style={styles.display}>
          <TimerText timer={timer} />
        </View>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ tones, controlHeight }) => ({
  field: { flex: 1 },
  display: {
    minHeight: controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: tones.info.background,
  },
}));
