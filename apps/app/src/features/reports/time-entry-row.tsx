import type { TimeEntry } from '@craftsman/domain/records/work-report';
import type { ReportTimer } from '@craftsman/domain/reports/report-timer';
import { calculateTimeAmount } from '@craftsman/domain/reports/report-totals';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { startTimer, stopTimer } from '../../data/reports/report-timers';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCommand } from '../common/use-command';
import { EntryNumberField } from './entry-number-field';
import { TimerField } from './timer-field';
import { useEntryList } from './use-entry-list';
import type { ReportEditorProps } from './use-report-editor';

interface TimeEntryRowProps extends ReportEditorProps {
  entry: TimeEntry;
  timer: ReportTimer | undefined;
}

export function TimeEntryRow({ editor, entry, timer }: TimeEntryRowProps): ReactNode {
  const { t, formats } = useLocalization();
  const runCommand = useCommand();
  const { editEntry, deleteEntry } = useEntryList(editor, 'timeEntries');
  const hoursKey = `${entry.id}/hours`;

  async function toggleTimer(): Promise<void> {
    if (!(await editor.flushEdits())) return;
    editor.setInvalidText(hoursKey, undefined);
    if (timer) await runCommand(stopTimer, timer);
    else await runCommand(startTimer, editor.record.id, entry.id);
  }

  return (
    <Column role="group" aria-label={entry.worker} gap="sm" style={{ padding: SPACING.lg }}>
      <Row justify="space-between">
        <Text bold>{entry.worker}</Text>
        <Text numeric>{formats.formatAmount(calculateTimeAmount(entry))}</Text>
      </Row>
      <Row align="flex-end">
        <Row flex={1} wrap align="flex-start">
          {timer ? (
            <TimerField timer={timer} />
          ) : (
            <EntryNumberField
              editor={editor}
              fieldKey={hoursKey}
              format="hours"
              label={t('reports.hours')}
              value={entry.hours}
              onChange={(hours) => editEntry(entry.id, { hours })}
            />
          )}
          <EntryNumberField
            editor={editor}
            fieldKey={`${entry.id}/rate`}
            format="price"
            label={t('reports.rate')}
            value={entry.rate}
            onChange={(rate) => editEntry(entry.id, { rate })}
          />
        </Row>
        <IconButton
          variant={timer ? 'primary' : 'secondary'}
          label={t(timer ? 'reports.stopTimer' : 'reports.startTimer')}
          icon={timer ? CircleStop : Timer}
          onPress={toggleTimer}
        />
        <IconButton
          label={t('common.removeItem', { name: entry.worker })}
          icon={Trash}
          onPress={() => deleteEntry(entry, entry.worker)}
        />
      </Row>
    </Column>
  );
}
