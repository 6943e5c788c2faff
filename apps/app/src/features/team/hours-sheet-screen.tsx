import { parseCalendarDate } from '@craftsman/domain/agenda/calendar-days';
import { sumDecimals } from '@craftsman/domain/money/decimal';
import type { WorkerHours } from '@craftsman/domain/team/hours-sheet';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import { createHoursSheetRows } from '@craftsman/paperwork/exports/hours-sheet-rows';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { loadHoursSheet } from '../../data/team/load-hours-sheet';
import { exportFile } from '../../platform/export-file';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { ListCard, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { DateStepper } from '../agenda/date-stepper';
import { useListBackHref } from '../common/use-back-href';
import { useCommand } from '../common/use-command';
import { formatHours } from '../reports/format-hours';

function WorkerTotals({ sheet }: { sheet: WorkerHours[] }): ReactNode {
  const localization = useLocalization();
  return (
    <ListCard>
      {sheet.map(({ key, name, totalHours }) => (
        <ListRow
          key={key}
          title={name}
          trailing={
            <Row>
              <Text numeric>{formatHours(totalHours, localization)}</Text>
              <Icon glyph={ChevronRight} />
            </Row>
          }
          onPress={() => router.setParams({ worker: key })}
        />
      ))}
    </ListCard>
  );
}

function WorkerEntries({ workerHours }: { workerHours: WorkerHours }): ReactNode {
  const localization = useLocalization();
  const { t, formats } = localization;
  const showAllWorkers = (): void => router.setParams({ worker: undefined });
  return (
    <Section
      title={workerHours.name}
      action={<Button variant="plain" label={t('team.wholeTeam')} onPress={showAllWorkers} />}
    >
      <ListCard>
        {workerHours.rows.map(({ entryId, reportId, date, projectTitle, hours }) => (
          <ListRow
            key={entryId}
            title={`${formats.formatShortWeekday(date)} ${formats.formatDate(date)}`}
            subtitle={projectTitle}
            trailing={<Text numeric>{formatHours(hours, localization)}</Text>}
            href={`/reports/${reportId}`}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function HoursSheetScreen(): ReactNode {
  const localization = useLocalization();
  const { t, formats } = localization;
  const runCommand = useCommand();
  const backHref = useListBackHref('/team');
  const params = useLocalSearchParams<{ date?: string; worker?: string }>();
  const date = parseCalendarDate(params.date, useToday());
  const sheet = useQuery(loadHoursSheet, date);
  const selection = sheet?.find(({ key }) => key === params.worker);
  const visibleSheet = selection ? [selection] : (sheet ?? []);
  const totalHours = sumDecimals(visibleSheet.map((workerHours) => workerHours.totalHours));

  async function exportSheet(): Promise<void> {
    const { createCsv, CSV_MIME } = await import('@craftsman/paperwork/exports/csv');
    const baseName = joinNonEmpty([t('team.hoursSheet'), date.slice(0, 7), selection?.name], ' ');
    const bytes = createCsv(createHoursSheetRows(visibleSheet, t));
    await exportFile({ name: `${baseName}.csv`, mime: CSV_MIME, bytes });
  }

  const footer = (
    <>
      <ValueRow label={t('fields.total')} value={formatHours(totalHours, localization)} bold />
      <ButtonBar>
        <Button
          variant="primary"
          icon={Download}
          label={t('team.exportCsv')}
          onPress={() => runCommand(exportSheet)}
        />
      </ButtonBar>
    </>
  );

  return (
    <Screen
      title={t('team.hoursSheet')}
      backHref={backHref}
      width="form"
      toolbar={
        <DateStepper date={date} step="month">
          <Text bold>{formats.formatMonthAndYear(date)}</Text>
        </DateStepper>
      }
      footer={visibleSheet.length > 0 && footer}
    >
      {selection ? (
        <WorkerEntries workerHours={selection} />
      ) : (
        <WorkerTotals sheet={visibleSheet} />
      )}
      {sheet?.length === 0 && <EmptyState icon={Clock} title={t('team.noHours')} />}
    </Screen>
  );
}
