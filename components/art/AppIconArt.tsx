import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

interface AppIconArtProps {
  size: number;
}

export function AppIconArt({ size }: AppIconArtProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Rect width={200} height={200} fill="#24384D" />
      <Circle cx={100} cy={98} r={79.8} fill="#FFC48C" opacity={0.07} />
      <Circle cx={100} cy={98} r={59.64} fill="#FFC48C" opacity={0.13} />
      <Circle cx={100} cy={98} r={42} fill="#FFC48C" />
      <Path d="M0 122q50 -22 100 0t100 0V200H0z" fill="#2F7F7C" />
      <Path d="M-100 154q50 -20 100 0t100 0t100 0V200H-100z" fill="#7CC7B2" />
    </Svg>
  );
}
