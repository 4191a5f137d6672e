import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';

import { Cloud } from './Cloud';

/** Fills its parent, which must have a size. */
export function StormCloudArt(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 60" aria-hidden>
      <Cloud transform="translate(50 60)" color="#332F58" />
      <Cloud transform="translate(50 57.5)" color="#4E4985" />
    </Svg>
  );
}
