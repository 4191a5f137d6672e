import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { Sun } from './Sun';

interface AppIconArtProps {
  size: number;
}

export function AppIconArt({ size }: AppIconArtProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Rect width={200} height={200} fill="#24384D" />
      <Sun x={100} y={98} radius={42} />
      <Path d="M0 122q50 -22 100 0t100 0V200H0z" fill="#2F7F7C" />
      <Path d="M-100 154q50 -20 100 0t100 0t100 0V200H-100z" fill="#7CC7B2" />
    </Svg>
  );
}
