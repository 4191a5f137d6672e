import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Sailboat } from './Sailboat';
import { Sun } from './Sun';

/** Fills its parent, which must have a size. */
export function SunriseArt(): ReactElement {
  const theme = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 400"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Circle cx={40} cy={60} r={1.4} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={92} cy={122} r={1} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={150} cy={40} r={1.2} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={262} cy={58} r={1} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={330} cy={110} r={1.5} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={358} cy={44} r={1} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={28} cy={170} r={1} fill="#FFFFFF" opacity={0.6} />
      <Sun x={195} y={250} radius={84} />
      <Path d="M-40 274q55 -16 110 0t110 0t110 0t110 0V400H-40z" fill="#3B6480" />
      <Sailboat transform="translate(250 296) scale(1.1)" />
      <Path d="M-150 308q65 -18 130 0t130 0t130 0t130 0t130 0V400H-150z" fill="#2F7F7C" />
      <Path d="M-30 340q75 -18 150 0t150 0t150 0V400H-30z" fill="#7CC7B2" />
      <Path d="M-190 376q100 -20 200 0t200 0t200 0V401H-190z" fill={theme.background} />
    </Svg>
  );
}
