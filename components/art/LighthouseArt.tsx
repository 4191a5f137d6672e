import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Sailboat } from './Sailboat';

/** Returns a wave that crosses the whole viewBox from startX, filled to the bottom edge. */
function buildWavePath(startX: number, y: number, crestWidth: number, crestHeight: number): string {
  const furtherCrests = `t${crestWidth} 0`.repeat(20);
  return `M${startX} ${y}q${crestWidth / 2} ${-crestHeight} ${crestWidth} 0${furtherCrests}V231H${startX}z`;
}

/** Fills its parent, which must have a size. The scene scales with the height and widens as needed. */
export function LighthouseArt(): ReactElement {
  const theme = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-480 0 1400 230"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Circle cx={40} cy={90} r={1.3} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={120} cy={64} r={1} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={210} cy={76} r={1.3} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={356} cy={96} r={1} fill="#FFFFFF" opacity={0.6} />
      <Path d={buildWavePath(-550, 168, 90, 9)} fill="#3B6480" />
      <G transform="translate(296 166) scale(0.98)">
        <Path d="M-6-84L-800-183v190z" fill="#FFC48C" opacity={0.13} />
        <Path d="M-15 0l6-74H9l6 74z" fill="#FFF6EA" />
        <Path d="M-13.4-20l1.2-15h24.4l1.2 15zM-11-50l1-12h20l1 12z" fill="#F0A35E" />
        <Rect x={-13} y={-78} width={26} height={5} rx={2} fill="#DCE6EE" />
        <Rect x={-7} y={-91} width={14} height={13} fill="#FFC48C" />
        <Path d="M-11-91L0-103l11 12z" fill="#DCE6EE" />
      </G>
      <Path d="M226 196c14-28 42-36 70-36s58 10 72 36z" fill="#152434" />
      <Sailboat transform="translate(126 180) scale(0.6)" />
      <Path d={buildWavePath(-580, 188, 115, 10)} fill="#2F7F7C" />
      <Path d={buildWavePath(-590, 215, 200, 14)} fill={theme.background} />
    </Svg>
  );
}
