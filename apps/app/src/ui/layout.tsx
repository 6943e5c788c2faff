import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, useTheme, type Spacing } from './theme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** The share of the parent's free space. */
  flex?: number;
  wrap?: boolean;
}

export function Column({ gap, align, justify, flex, wrap, style, ...props }: FlexProps): ReactNode {
  const flexStyle: FlexStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[flexStyle, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
