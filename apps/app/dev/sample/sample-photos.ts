import { MARKUP_COLORS, serializeMarkup } from '@craftsman/domain/photos/markup';
import type { PhotoFields } from '@craftsman/domain/records/photo';
import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import { createPhoto } from '../../src/data/photos/photos';
import { getToday } from '../../src/data/store/record-commands';
import type { Store } from '../../src/data/store/store';
import { drawSamplePhoto, type Panel, type Scene } from './draw-sample-photo';
import type { SampleDirectory } from './sample-directory';
import { shiftClock } from './shift-clock';

const LANDSCAPE = { width: 800, height: 600 };
const PORTRAIT = { width: 600, height: 800 };

const PARQUET: Panel[] = [
  [0xf7f5f0, 0, 0.8, 1, 0.84],
  [0xb08552, 0, 0.84, 1, 1],
];
const FLOOR_COVER: Panel[] = [
  [0xe6cf62, 0, 0.8, 1, 0.82],
  [0x9aa0a8, 0, 0.82, 1, 1],
];
const WINDOW: Panel[] = [
  [0xffffff, 0.12, 0.16, 0.5, 0.6],
  [0xa9d2f0, 0.14, 0.19, 0.48, 0.57],
  [0x7fa86b, 0.14, 0.47, 0.48, 0.57],
  [0xffffff, 0.3, 0.16, 0.32, 0.6],
  [0xcfcac0, 0.1, 0.6, 0.52, 0.62],
];
const DOOR: Panel[] = [
  [0xffffff, 0.1, 0.3, 0.5, 0.84],
  [0xdedad0, 0.13, 0.325, 0.47, 0.84],
  [0x60666e, 0.39, 0.58, 0.45, 0.59],
];
const PAINT_BUCKET: Panel[] = [
  [0xffffff, 0.7, 0.76, 0.8, 0.92],
  [0x0b4a8f, 0.7, 0.81, 0.8, 0.87],
  [0xd5d8dc, 0.695, 0.75, 0.805, 0.77],
];
const WATER_STAIN: Panel[] = [
  [0xd2c19a, 0.36, 0.62, 0.48, 0.68],
  [0xd2c19a, 0.39, 0.68, 0.44, 0.74],
];
const CRACK = [
  { x: 0.5, y: 0.3 },
  { x: 0.56, y: 0.26 },
  { x: 0.58, y: 0.2 },
  { x: 0.67, y: 0.16 },
  { x: 0.72, y: 0.06 },
];

const CRACK_MARKUP = serializeMarkup([
  {
    type: 'arrow',
    color: MARKUP_COLORS.red,
    points: [
      { x: 0.85, y: 0.48 },
      { x: 0.62, y: 0.23 },
    ],
  },
]);
const STAIN_MARKUP = serializeMarkup([
  {
    type: 'circle',
    color: MARKUP_COLORS.blue,
    points: [
      { x: 0.3, y: 0.55 },
      { x: 0.54, y: 0.79 },
    ],
  },
]);

function createRoomScene(wallColor: number, ...objects: Panel[][]): Scene {
  return { size: LANDSCAPE, panels: [[wallColor, 0, 0, 1, 1], ...objects.flat()] };
}

export async function insertSamplePhotos(store: Store, directory: SampleDirectory): Promise<void> {
  async function insertPhoto(
    dayOffset: number,
    scene: Scene,
    fields: Partial<PhotoFields>,
  ): Promise<void> {
    const takenAt = getLocalInstant(shiftClock(store, dayOffset).getTime());
    await createPhoto(store, drawSamplePhoto(scene), {
      ...fields,
      projectId: directory.projects.apartment.id,
      takenAt,
    });
  }

  await insertPhoto(-3, createRoomScene(0xd8c9a3, PARQUET, WINDOW), {
    caption: 'Wohnzimmer vor Beginn',
  });
  await insertPhoto(-3, createRoomScene(0xe9e3d3, PARQUET, WINDOW, WATER_STAIN), {
    caption: 'Wasserfleck unter dem Küchenfenster',
    tag: 'defect',
    fixedAt: getToday(store),
    markupJson: STAIN_MARKUP,
  });
  await insertPhoto(
    -2,
    { ...createRoomScene(0xe4dfd3, PARQUET, DOOR), size: PORTRAIT, crack: CRACK },
    {
      caption: 'Riss über der Schlafzimmertüre',
      tag: 'defect',
      markupJson: CRACK_MARKUP,
    },
  );
  await insertPhoto(-1, createRoomScene(0xb7c9bd, FLOOR_COVER, WINDOW, PAINT_BUCKET), {
    caption: 'Wohnzimmer nach dem ersten Anstrich',
  });
}
