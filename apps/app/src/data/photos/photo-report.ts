import type { Letterhead } from '@craftsman/domain/records/letterhead';
import type { PhotoSnapshot } from '@craftsman/domain/records/photo';
import { createProblem, ProblemError } from '@craftsman/domain/result';
import { loadLetterhead } from '../company/company';
import type { Store, StoreReader } from '../store/store';
import { loadPhotoSnapshots } from './photos';

/** A PDF is assembled in memory, and this many photos take about 30 MB. */
export const MAX_REPORT_PHOTO_COUNT = 100;

/** The selection is device state, since its ids would not fit in a URL. */
function getSelectionKey(projectId: string): string {
  return `photoReport/${projectId}`;
}

export async function selectReportPhotos(
  store: Store,
  projectId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length > MAX_REPORT_PHOTO_COUNT) {
    throw new ProblemError(
      createProblem('tooManyReportPhotos', { params: { max: MAX_REPORT_PHOTO_COUNT } }),
    );
  }
  await store.setLocal(getSelectionKey(projectId), photoIds);
}

/** Returns the selected photos from the oldest to the newest, or `null` if there is none. */
export async function loadPhotoReport(
  store: StoreReader,
  projectId: string,
): Promise<{ letterhead: Letterhead; photos: PhotoSnapshot[] } | null> {
  const photoIds = await store.getLocal<string[]>(getSelectionKey(projectId));
  const photos = await loadPhotoSnapshots(store, photoIds ?? []);
  if (photos.length === 0) return null;
  photos.sort((left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt));
  return { letterhead: await loadLetterhead(store, { projectId }), photos };
}
