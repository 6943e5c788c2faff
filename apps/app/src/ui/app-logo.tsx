import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from './theme';

const HINGES = [
  [58, 25],
  [28, 35],
  [28, 65],
  [58, 75],
];

/** A folding rule bent into a C. `assets/icon.svg` holds the same drawing. */
export function AppLogo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={FIXED_COLORS.brand} />
      <Path
        d="M75 38 58 25 28 35V65L58 75 75 62"
        fill="none"
        stroke={FIXED_COLORS.rule}
        strokeWidth={13}
        strokeLinejoin="round"
      />
      {HINGES.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={2.4} fill={FIXED_COLORS.brand} />
      ))}
    </Svg>
  );
}
