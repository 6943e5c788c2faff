import { lazy, Suspense, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { StrokeCallbacks } from './stroke-gesture-layer';

// The gesture library and its animation runtime stay out of the web app's first load.
const StrokeGestureLayer = lazy(() => import('./stroke-gesture-layer'));

interface StrokeSurfaceProps extends StrokeCallbacks {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Captures strokes of a finger, a pen or a mouse over `children`, which draw them. */
export function StrokeSurface({
  label,
  style,
  children,
  ...callbacks
}: StrokeSurfaceProps): ReactNode {
  return (
    <Suspense fallback={<View style={style}>{children}</View>}>
      <View accessible role="img" aria-label={label} style={style}>
        {children}
        <StrokeGestureLayer {...callbacks} />
      </View>
    </Suspense>
  );
}
