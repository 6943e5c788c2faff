import { createContext } from 'react';

/** The side of a split view that a screen is in, or `null` if it has the full width. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);
