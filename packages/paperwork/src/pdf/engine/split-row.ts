import { getRowInset } from './page-style';
import {
  measureCellHeight,
  measureRow,
  type Cell,
  type LayoutContext,
  type MeasuredRow,
} from './rows';

/** A word with its trailing spaces, a line break, or a piece of a text that has no spaces. */
const TOKEN_PATTERN = /\S{1,30}\p{M}* *|\s/gu;
/** More than a page holds. It bounds the text that one measurement lays out. */
const MAX_TOKENS_PER_PAGE = 2_048;

async function splitText(
  text: string,
  fitsHeight: (head: string) => Promise<boolean>,
): Promise<[head: string, tail: string]> {
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const getHead = (tokenCount: number): string => tokens.slice(0, tokenCount).join('').trimEnd();
  let minCount = 1;
  let maxCount = Math.min(tokens.length, MAX_TOKENS_PER_PAGE);
  while (minCount < maxCount) {
    const tokenCount = Math.ceil((minCount + maxCount) / 2);
    if (await fitsHeight(getHead(tokenCount))) minCount = tokenCount;
    else maxCount = tokenCount - 1;
  }
  return [getHead(minCount), tokens.slice(minCount).join('')];
}

/** Splits the texts of `row` between words, so that the first part is at most `maxHeight` high. */
export async function splitRow(
  row: MeasuredRow,
  maxHeight: number,
  context: LayoutContext,
): Promise<[head: MeasuredRow, tail: MeasuredRow]> {
  const maxTextHeight = maxHeight - getRowInset(row.style);
  const headCells: Cell[] = [];
  const tailCells: Cell[] = [];
  for (const cell of row.cells) {
    const [head, tail] = await splitText(
      cell.text,
      async (text) =>
        (await measureCellHeight({ ...cell, text }, row.style, context)) <= maxTextHeight,
    );
    headCells.push({ ...cell, text: head });
    tailCells.push({ ...cell, text: tail });
  }
  return [
    await measureRow({ ...row, cells: headCells }, context),
    await measureRow({ ...row, cells: tailCells }, context),
  ];
}
