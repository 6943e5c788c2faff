import { createTable } from './blocks';
import type { TableBlock } from './layout';

const MAX_LABEL_WIDTH_MM = 33;

export type Detail = [label: string, value: string];

/** A list of labelled values. A detail with an empty value is left out. */
export function createDetailsTable(
  details: Detail[],
  position: Pick<TableBlock, 'indentMm' | 'widthMm'>,
): TableBlock {
  return createTable({
    ...position,
    columns: [{ maxWidthMm: MAX_LABEL_WIDTH_MM, isMuted: true }, { width: 'fill' }],
    rows: details.filter(([, value]) => value !== '').map((cells) => ({ cells, style: 'detail' })),
  });
}
