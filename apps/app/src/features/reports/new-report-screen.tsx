import { parseCalendarDate } from '@craftsman/domain/agenda/calendar-days';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { createReport, resumeOrCreateReport } from '../../data/reports/work-reports';
import { useRecord } from '../../data/store/use-record';
import { useToday } from '../../data/store/use-today';
import { goBack } from '../../ui/navigation/go-back';
import { NotFoundScreen } from '../common/not-found-screen';
import { useCommand } from '../common/use-command';
import { getReportsTabHref } from './report-frame';

/** Redirects to a new report. With a `date` parameter, that day's unsigned report is resumed instead. */
export function NewReportScreen(): ReactNode {
  const params = useLocalSearchParams<{ projectId?: string; date?: string }>();
  const date = parseCalendarDate(params.date, useToday());
  const project = useRecord('projects', params.projectId);
  const runCommand = useCommand();

  const openReport = useEffectEvent(async (projectId: string) => {
    const command = params.date === undefined ? createReport : resumeOrCreateReport;
    const report = await runCommand(command, projectId, date);
    if (report.ok) router.replace(`/reports/${report.value.id}`);
    else goBack(getReportsTabHref(projectId));
  });

  useEffect(() => {
    if (project?.id) void openReport(project.id);
  }, [project?.id]);

  return project === null && <NotFoundScreen />;
}
