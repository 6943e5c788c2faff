import type { CSSProperties } from 'react';
import { RADIUS, SPACING, useTheme } from '../theme';

/** The look of `useControlStyles` as CSS, for the browser's own select and date controls. */
export function useDomControlStyle(error: string | undefined): CSSProperties {
  const { colors, controlHeight, fontSizes } = useTheme();
  return {
    appearance: 'none',
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    height: controlHeight,
    paddingInline: SPACING.md,
    border: error === undefined ? `1px solid ${colors.inputBorder}` : `2px solid ${colors.danger}`,
    borderRadius: RADIUS.control,
    background: colors.card,
    color: colors.text,
    fontFamily: 'inherit',
    fontSize: fontSizes.body,
    textOverflow: 'ellipsis',
  };
}
