import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

/** Fills its parent, which must have a size. */
export function SosButtonArt(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 350 124" preserveAspectRatio="none" aria-hidden>
      <Path d="M-110 94q57.5 -16 115 0t115 0t115 0t115 0V124H-110z" fill="#FBB877" />
      <Path d="M-20 110q50 -12 100 0t100 0t100 0t100 0V124H-20z" fill="#F5AA66" />
    </Svg>
  );
}
