import { createContext, type ReactNode } from 'react';

/** What the app's shell adds to every screen. */
export interface ScreenChrome {
  headerActions?: ReactNode;
  /** Shown below the header, except in the list pane of a split view. */
  notices?: ReactNode;
}

export const ScreenChromeContext = createContext<ScreenChrome>({});
