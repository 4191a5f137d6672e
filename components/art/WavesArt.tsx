import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

/** Fills its parent, which must have a size. */
export function WavesArt(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 350 130"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Rect width={350} height={130} fill="#DCE9F7" />
      <Circle cx={258} cy={70} r={38} fill="#FFC48C" />
      <Path d="M-10 84q55 -40 110 0t110 0t110 0t110 0V130H-10z" fill="#7FAEE0" />
      <Path d="M-110 108q60 -22 120 0t120 0t120 0t120 0V130H-110z" fill="#3F73B0" />
    </Svg>
  );
}
