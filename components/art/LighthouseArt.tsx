import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Sailboat } from './Sailboat';

/** Fills its parent, which must have a size. */
export function LighthouseArt(): ReactElement {
  const theme = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 230"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Circle cx={40} cy={90} r={1.3} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={120} cy={64} r={1} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={210} cy={76} r={1.3} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={356} cy={96} r={1} fill="#FFFFFF" opacity={0.6} />
      <Path d="M-10 168q45 -9 90 0t90 0t90 0t90 0t90 0V230H-10z" fill="#3B6480" />
      <G transform="translate(296 166) scale(0.98)">
        <Path d="M-6-84L-310-122v96z" fill="#FFC48C" opacity={0.13} />
        <Path d="M-15 0l6-74H9l6 74z" fill="#FFF6EA" />
        <Path d="M-13.4-20l1.2-15h24.4l1.2 15zM-11-50l1-12h20l1 12z" fill="#F0A35E" />
        <Rect x={-13} y={-78} width={26} height={5} rx={2} fill="#DCE6EE" />
        <Rect x={-7} y={-91} width={14} height={13} fill="#FFC48C" />
        <Path d="M-11-91L0-103l11 12z" fill="#DCE6EE" />
      </G>
      <Path d="M226 196c14-28 42-36 70-36s58 10 72 36z" fill="#152434" />
      <Sailboat transform="translate(104 180) scale(0.6)" />
      <Path d="M-120 188q57.5 -10 115 0t115 0t115 0t115 0t115 0V230H-120z" fill="#2F7F7C" />
      <Path d="M-190 215q100 -14 200 0t200 0t200 0V231H-190z" fill={theme.background} />
    </Svg>
  );
}
