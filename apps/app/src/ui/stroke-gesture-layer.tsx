import type { Point } from '@craftsman/domain/photos/geometry';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

interface Size {
  width: number;
  height: number;
}

/** `points` are pixels from the top left corner, also in a right-to-left layout, within `size`. */
export interface StrokeCallbacks {
  onStrokeChange: (points: Point[], size: Size) => void;
  onStrokeEnd: (points: Point[], size: Size) => void;
}

function clampCoordinate(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

export default function StrokeGestureLayer({
  onStrokeChange,
  onStrokeEnd,
}: StrokeCallbacks): ReactNode {
  const pointsRef = useRef<Point[]>([]);
  const sizeRef = useRef<Size>({ width: 0, height: 0 });

  function addPoint({ x, y }: Point): void {
    const size = sizeRef.current;
    const point = { x: clampCoordinate(x, size.width), y: clampCoordinate(y, size.height) };
    pointsRef.current = [...pointsRef.current, point];
    onStrokeChange(pointsRef.current, size);
  }

  function endStroke(): void {
    if (pointsRef.current.length > 0) onStrokeEnd(pointsRef.current, sizeRef.current);
    pointsRef.current = [];
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endStroke);

  // On Android a modal is outside the app's root view, so the layer has a root view of its own.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => {
            sizeRef.current = nativeEvent.layout;
          }}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
