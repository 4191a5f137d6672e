import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Sailboat } from './Sailboat';
import { Sun } from './Sun';

interface BottleArtProps {
  height: number;
}

/** A message in a bottle. The scene is wider than a phone and is cropped at the sides. */
export function BottleArt({ height }: BottleArtProps): ReactElement {
  const skyColor = useTheme().tints.blue.background;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox="0 0 560 132"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Rect width={560} height={132} fill={skyColor} />
      <Sun x={378} y={66} radius={33} />
      <Sailboat transform="translate(160 74) scale(0.5)" />
      <Path d="M-20 80q40 -12 80 0t80 0t80 0t80 0t80 0t80 0t80 0t80 0V132H-20z" fill="#7FAEE0" />
      <G transform="translate(266 82) rotate(-24)">
        <Rect x={60} y={-7} width={17} height={14} rx={3} fill="#F0A35E" />
        <Path
          d="M-44-23h62c12 0 16 14 27 14h17v18H45c-11 0-15 14-27 14h-62a12 12 0 0 1-12-12v-22a12 12 0 0 1 12-12z"
          fill="#9FDCC9"
        />
        <Rect x={58} y={-11.5} width={7} height={23} rx={3.5} fill="#3E9C84" />
        <Rect x={-43} y={-13} width={62} height={24} rx={5} fill="#FFF6EA" />
        <Path d="M-34-5H10M-34 3H-6" stroke="#F0A35E" strokeWidth={3} strokeLinecap="round" />
      </G>
      <Path d="M-50 108q45 -14 90 0t90 0t90 0t90 0t90 0t90 0t90 0V132H-50z" fill="#3F73B0" />
    </Svg>
  );
}
