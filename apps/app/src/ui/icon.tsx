import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

export type IconGlyph = LucideIcon;

/** These point along the reading direction, and are mirrored in a right-to-left layout. */
const DIRECTIONAL_GLYPHS = new Set([ArrowLeft, ArrowRight, ChevronLeft, ChevronRight, Send, Undo2]);

interface IconProps {
  glyph: IconGlyph;
  color?: string;
  size?: number;
}

export const Icon = memo(function Icon({ glyph: Glyph, color, size }: IconProps): ReactNode {
  const { colors, iconSize, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_GLYPHS.has(Glyph);
  const icon = (
    <Glyph
      aria-hidden
      color={color ?? colors.secondaryText}
      size={size ?? iconSize}
      style={styles.icon}
    />
  );
  return isMirrored ? <View style={styles.mirrored}>{icon}</View> : icon;
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
