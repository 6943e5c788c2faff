type FocusableColumn = 'description' | 'qty';

export function getCellId(lineId: string, column: FocusableColumn): string {
  return `line-${lineId}-${column}`;
}

export function focusCell(lineId: string | undefined, column: FocusableColumn): void {
  if (lineId !== undefined) document.getElementById(getCellId(lineId, column))?.focus();
}
