import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../ui/theme';

export function WorkerDot({ color, size = 10 }: { color: string; size?: number }): ReactNode {
  return (
    <View
      style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor: color }}
    />
  );
}
