import { createPhotoReportLayout } from '@craftsman/paperwork/pdf/templates/photo-report';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { loadPhotoReport } from '../../data/photos/photo-report';
import { useQuery } from '../../data/store/use-query';
import { useToday } from '../../data/store/use-today';
import { useLocalization } from '../../ui/localization';
import { NotFoundScreen } from '../common/not-found-screen';
import { PdfScreen } from '../pdf/pdf-screen';

export function PhotoReportScreen(): ReactNode {
  const { t } = useLocalization();
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  const date = useToday();
  const report = useQuery(loadPhotoReport, projectId);
  if (report === undefined) return null;
  if (report === null) return <NotFoundScreen />;
  return (
    <PdfScreen
      title={t('photos.report')}
      backHref={`/projects/${projectId}?tab=photos`}
      template={createPhotoReportLayout}
      data={{ date, photos: report.photos }}
      letterhead={report.letterhead}
    />
  );
}
