import type { TextDirection } from '@craftsman/i18n/languages';
import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 8, card: 12, sheet: 20, round: 999 } as const;
export const BREAKPOINTS = { sidebar: 840, splitView: 1024, previewPane: 1280 } as const;

/** Colours that are the same in both schemes. Paper is the ground of PDFs, logos and signatures. */
export const FIXED_COLORS = {
  paper: '#FFFFFF',
  ink: '#14181D',
  brand: '#0B4A8F',
  rule: '#FFC845',
} as const;

const LIGHT_PALETTE = {
  colors: {
    page: '#F5F4F0',
    card: '#FFFFFF',
    text: '#14181D',
    secondaryText: '#454D57',
    placeholder: '#666F7A',
    inputBorder: '#737C87',
    divider: '#E2E0D9',
    primary: '#0B4A8F',
    onPrimary: '#FFFFFF',
    selected: '#DEEBFB',
    danger: '#8C1414',
    hover: '#7D87941A',
    pressed: '#7D879438',
    scrim: '#0B121B8C',
    sidebar: '#0C2340',
    sidebarText: '#C9D6E8',
    sidebarSelected: '#1E3F69',
    sidebarSelectedText: '#FFFFFF',
  },
  tones: {
    neutral: { text: '#39414A', background: '#E8EAED' },
    info: { text: '#0A4180', background: '#DEEBFB' },
    success: { text: '#0D4F2A', background: '#DCF3E3' },
    warning: { text: '#643C00', background: '#FFEDC2' },
    danger: { text: '#8C1414', background: '#FDE4E1' },
  },
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  colors: {
    page: '#101318',
    card: '#1B2027',
    text: '#F2F4F6',
    secondaryText: '#B6BEC8',
    placeholder: '#939DAA',
    inputBorder: '#7D8794',
    divider: '#2C333C',
    primary: '#8FBFFF',
    onPrimary: '#08192E',
    selected: '#14304F',
    danger: '#FFB8B0',
    hover: '#7D879424',
    pressed: '#7D879447',
    scrim: '#000000A6',
    sidebar: '#0A1626',
    sidebarText: '#B9C7DA',
    sidebarSelected: '#14304F',
    sidebarSelectedText: '#FFFFFF',
  },
  tones: {
    neutral: { text: '#D3D8DE', background: '#2C333C' },
    info: { text: '#B5D4FF', background: '#14304F' },
    success: { text: '#9FE3B8', background: '#12351F' },
    warning: { text: '#FFD98A', background: '#3F2D05' },
    danger: { text: '#FFB8B0', background: '#4A1714' },
  },
};

const TOUCH_SIZES = {
  controlHeight: 48,
  iconSize: 22,
  fontSizes: { caption: 14, body: 17, heading: 22, title: 28 },
};
const DESKTOP_SIZES = {
  controlHeight: 40,
  iconSize: 18,
  fontSizes: { caption: 13, body: 15, heading: 18, title: 24 },
};

export type Spacing = keyof typeof SPACING;
export type ColorName = keyof Palette['colors'];
export type Tone = keyof Palette['tones'];

export interface Layout {
  hasSidebar: boolean;
  hasSplitView: boolean;
  hasPreviewPane: boolean;
}

/** The `textAlign` values of the line's start and end. */
type TextAlignments = Record<'start' | 'center' | 'end', 'left' | 'center' | 'right'>;

const TEXT_ALIGNMENTS: Record<TextDirection, TextAlignments> = {
  ltr: { start: 'left', center: 'center', end: 'right' },
  rtl: { start: 'right', center: 'center', end: 'left' },
};

export interface Theme extends Palette, Layout, Readonly<typeof TOUCH_SIZES> {
  isDark: boolean;
  direction: TextDirection;
  textAlign: TextAlignments;
  inputTextAlign: TextAlignments;
}

export function createTheme(isDark: boolean, direction: TextDirection, layout: Layout): Theme {
  const isWeb = Platform.OS === 'web';
  return {
    ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
    ...(isWeb && layout.hasSplitView ? DESKTOP_SIZES : TOUCH_SIZES),
    ...layout,
    isDark,
    direction,
    // In a right-to-left layout, React Native swaps left and right in a Text, but not in an input.
    textAlign: TEXT_ALIGNMENTS[isWeb ? direction : 'ltr'],
    inputTextAlign: TEXT_ALIGNMENTS[direction],
  };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a UiProvider');
  return theme;
}

/** Returns a hook that builds the style sheet once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
}
