import { buildPlanPdf } from '@craftsman/paperwork/test/build-plan-pdf';
import { saveAttachment } from '../../src/data/files/attachments';
import type { Store } from '../../src/data/store/store';
import type { SampleDirectory } from './sample-directory';

/** The scale 1:20. */
const POINTS_PER_METRE = 141.73;

type Room = [name: string, left: number, bottom: number, width: number, depth: number];

const FLOORS: Record<string, Room[]> = {
  Erdgeschoss: [
    ['Wohnen', 0, 0, 8, 6],
    ['Essen', 8, 0, 6, 6],
    ['Arbeiten', 0, 6, 5, 4],
    ['Eingang', 5, 6, 4, 4],
    ['Kochen', 9, 6, 5, 4],
  ],
  Obergeschoss: [
    ['Eltern', 0, 0, 5.5, 6],
    ['Zimmer 1', 5.5, 0, 4.5, 6],
    ['Zimmer 2', 10, 0, 4, 6],
    ['Bad', 0, 6, 5, 4],
    ['Korridor', 5, 6, 9, 4],
  ],
};

function drawText(text: string, fontSize: number, x: number, y: number): string {
  return `BT /F ${fontSize} Tf ${x} ${y} Td (${text}) Tj ET`;
}

function drawRoom([name, left, bottom, width, depth]: Room): string[] {
  return [
    `${left} ${bottom} ${width} ${depth} re S`,
    drawText(name, 0.45, left + 0.5, bottom + depth - 1),
    drawText(`${width.toFixed(2)} x ${depth.toFixed(2)} m`, 0.25, left + 0.5, bottom + depth - 1.5),
    drawText('Wand und Decke: Dispersion RAL 9010 matt', 0.06, left + 0.5, bottom + depth - 1.75),
  ];
}

export async function insertSampleFiles(
  store: Store,
  { projects }: SampleDirectory,
): Promise<void> {
  const pages = Object.entries(FLOORS).map(([floor, rooms]) =>
    [
      `${POINTS_PER_METRE} 0 0 ${POINTS_PER_METRE} 690 560 cm 0.18 w`,
      ...rooms.flatMap(drawRoom),
      drawText(`Grundriss ${floor} 1:20`, 0.6, 0, -1.5),
    ].join('\n'),
  );
  const plan = {
    name: 'Grundrisse.pdf',
    mime: 'application/pdf',
    bytes: buildPlanPdf(pages),
  } as const;
  await saveAttachment(store, projects.apartment.id, plan);
}
