import { getPhotoStatus } from '@craftsman/domain/photos/photo-status';
import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { PhotoSnapshot } from '@craftsman/domain/records/photo';
import type { Localization } from '@craftsman/i18n/localization';
import type { PdfLayout } from '../layout';
import { createLetter, type Letter } from '../letter';
import { createPhotoBlocks } from './photo-blocks';

interface PhotoReportData {
  date: string;
  photos: PhotoSnapshot[];
}

export function createPhotoReportLayout(
  { date, photos }: PhotoReportData,
  letterhead: Letterhead,
  localization: Localization,
): PdfLayout {
  const { t, formats } = localization;
  const openDefectCount = photos.filter((photo) => getPhotoStatus(photo) === 'defect').length;
  const letter: Letter = {
    title: t('photos.report'),
    details: [
      [t('fields.date'), formats.formatDate(date)],
      [t('projects.tabs.photos'), String(photos.length)],
      [t('photos.openDefects'), openDefectCount > 0 ? String(openDefectCount) : ''],
    ],
    blocks: createPhotoBlocks(photos, localization),
  };
  return createLetter(letter, letterhead, localization);
}
