import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../sync/account/account-context';
import { Button } from '../../ui/button';
import { useLocalization } from '../../ui/localization';
import { Screen, useScreenContentStyle } from '../../ui/screen';
import { SPACING, useTheme } from '../../ui/theme';
import { BackupReminder } from '../backup/backup-reminder';
import { RunningTimers } from '../reports/running-timers';
import { AgendaMenu } from './agenda-menu';
import { AgendaToolbar } from './agenda-toolbar';
import { DayList } from './day-list';
import { FirstProjectCard } from './first-project-card';
import { MonthGrid } from './month-grid';
import { getNewAppointmentHref } from './new-appointment-href';
import { TimeGrid } from './time-grid';
import { useAgendaState, type AgendaProps } from './use-agenda-state';

function DayPanel({ agenda }: AgendaProps): ReactNode {
  return (
    <View style={styles.stack}>
      <RunningTimers />
      <FirstProjectCard />
      <DayList agenda={agenda} />
    </View>
  );
}

/** The grid fills the screen's height. The selected day stands beside it where there is room. */
function FullHeightCalendar({ agenda }: AgendaProps): ReactNode {
  const { hasSplitView } = useTheme();
  const contentStyle = useScreenContentStyle();
  return (
    <View style={[contentStyle, styles.panes]}>
      {agenda.view === 'month' ? (
        <ScrollView style={styles.gridPane} contentContainerStyle={styles.gridContent}>
          <MonthGrid agenda={agenda} />
        </ScrollView>
      ) : (
        <TimeGrid agenda={agenda} />
      )}
      {hasSplitView && agenda.view !== 'week' && (
        <ScrollView style={styles.dayPane}>
          <DayPanel agenda={agenda} />
        </ScrollView>
      )}
    </View>
  );
}

export function AgendaScreen(): ReactNode {
  const { t, formats } = useLocalization();
  const agenda = useAgendaState();
  const { date, view, workerId } = agenda;
  const isSignedOut = useAccount().session === null;
  const isStacked = !useTheme().hasSplitView && view === 'month';
  const createAction = { label: t('agenda.new'), href: getNewAppointmentHref({ date, workerId }) };

  return (
    <Screen
      title={formats.formatMonthAndYear(date)}
      hasLongTitle
      width="full"
      actions={<AgendaMenu agenda={agenda} />}
      // In the stacked layout, a floating button would cover the first appointment's actions.
      createAction={isStacked ? undefined : createAction}
      toolbar={
        <>
          {isSignedOut && <BackupReminder />}
          <AgendaToolbar agenda={agenda} />
        </>
      }
      scrolls={isStacked}
    >
      {isStacked ? (
        <>
          <MonthGrid agenda={agenda} />
          <DayPanel agenda={agenda} />
          <Button icon={Plus} {...createAction} />
        </>
      ) : (
        <FullHeightCalendar agenda={agenda} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.lg, paddingBottom: SPACING.lg },
  gridPane: { flex: 1 },
  gridContent: { flexGrow: 1 },
  dayPane: { flexGrow: 0, flexShrink: 0, width: '29%', minWidth: 280, maxWidth: 400 },
});
