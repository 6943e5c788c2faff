import { expect, it } from 'vitest';
import { openSeededStore } from '../../../test/open-test-store';
import { deleteRecord } from '../store/record-commands';
import { loadPhotoReport, MAX_REPORT_PHOTO_COUNT, selectReportPhotos } from './photo-report';
import { createPhoto, findAdjacentPhotoIds, listPhotos } from './photos';

const IMAGE = { bytes: Uint8Array.of(1), width: 4, height: 3 };
const PHOTO_FIELDS = [
  { caption: 'first', takenAt: '2027-01-04T08:00:00Z' },
  { caption: 'second', takenAt: '2027-01-05T08:00:00Z', tag: 'defect' },
  { caption: 'third', takenAt: '2027-01-06T08:00:00Z', tag: 'defect', fixedAt: '2027-01-07' },
];

async function openStoreWithPhotos() {
  const { store, project } = await openSeededStore();
  const photos = await Promise.all(
    PHOTO_FIELDS.map((fields) =>
      createPhoto(store, { image: IMAGE, thumbnail: IMAGE }, { ...fields, projectId: project.id }),
    ),
  );
  return { store, projectId: project.id, photos };
}

it.each([
  ['all', ['third', 'second', 'first']],
  ['progress', ['first']],
  ['defect', ['second']],
  ['fixed', ['third']],
])('lists the photos of the filter %s', async (status, expectedCaptions) => {
  const { store, projectId } = await openStoreWithPhotos();
  const photos = await listPhotos(store, { projectId, status }, 10);
  expect(photos.map((photo) => photo.caption)).toEqual(expectedCaptions);
});

it('finds the adjacent photos in the order of the grid', async () => {
  const { store, photos } = await openStoreWithPhotos();
  expect(await findAdjacentPhotoIds(store, photos[1])).toEqual({
    previousId: photos[2].id,
    nextId: photos[0].id,
  });
});

it('reports the selected photos that still exist, oldest first', async () => {
  const { store, projectId, photos } = await openStoreWithPhotos();
  await selectReportPhotos(store, projectId, photos.map((photo) => photo.id).reverse());
  await deleteRecord(store, 'photos', photos[1].id);
  expect((await loadPhotoReport(store, projectId)).photos).toMatchObject([
    { caption: 'first' },
    { caption: 'third' },
  ]);
});

it('rejects a selection above the limit', async () => {
  const { store, projectId, photos } = await openStoreWithPhotos();
  const photoIds = Array(MAX_REPORT_PHOTO_COUNT + 1).fill(photos[0].id);
  await expect(selectReportPhotos(store, projectId, photoIds)).rejects.toThrow(
    'tooManyReportPhotos',
  );
});
