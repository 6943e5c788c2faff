import type { Bar } from '@craftsman/domain/agenda/layout-bars';
import type { ReactNode } from 'react';
import type { Tone } from '../../ui/theme';

export interface BarViewProps {
  bar: Bar;
  tone: Tone;
  /** The position in the row. `start` and `end` are distances from its edges. */
  frame: { top: number; height: number; start: `${number}%`; end: `${number}%` };
  /** Without a link, the bar is compact and hidden from screen readers. */
  link?: { href: string; 'aria-label': string };
  icon: ReactNode;
  time?: string | false;
}
