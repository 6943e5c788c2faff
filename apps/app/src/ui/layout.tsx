import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, useTheme, type Spacing } from './theme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** The share of the parent's free space. */
  flex?: number;
  wrap?: boolean;
}

/** On the web, a style from a sheet is a cached class, whereas an inline one is converted at each render. */
const flexStylesByKey = new Map<string, FlexStyle>();

function getCachedStyle(flexStyle: FlexStyle): FlexStyle {
  const key = Object.values(flexStyle).join();
  const cachedStyle = flexStylesByKey.get(key) ?? StyleSheet.create({ flexStyle }).flexStyle;
  flexStylesByKey.set(key, cachedStyle);
  return cachedStyle;
}

function renderFlexView(
  flexDirection: 'column' | 'row',
  { gap, align, justify, flex, wrap, style, ...props }: FlexProps,
): ReactNode {
  const flexStyle = getCachedStyle({
    flexDirection,
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: wrap ? 'wrap' : undefined,
  });
  return <View {...props} style={[flexStyle, style]} />;
}

export function Column(props: FlexProps): ReactNode {
  return renderFlexView('column', props);
}

export function Row({ gap = 'sm', align = 'center', ...props }: FlexProps): ReactNode {
  return renderFlexView('row', { ...props, gap, align });
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
