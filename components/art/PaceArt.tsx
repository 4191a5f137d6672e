import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { PaceId } from '@/types/breathing';

const WAVE_PATHS: Record<PaceId, string> = {
  '4-4': 'M3 38C11 38 13 8 21 8S31 38 39 38S49 8 57 8S67 38 75 38',
  '4-6': 'M3 38C11 38 13 8 21 8C39 8 50 38 75 38',
  '4-7-8': 'M3 38C11 38 13 8 21 8H43C57 8 61 38 75 38',
};

interface PaceArtProps {
  paceId: PaceId;
}

export function PaceArt({ paceId }: PaceArtProps): ReactElement {
  const path = WAVE_PATHS[paceId];
  return (
    <Svg width={78} height={44} aria-hidden>
      <Path d={`${path}V43H3z`} fill="#8FDCC4" opacity={0.18} />
      <Path d={path} fill="none" stroke="#8FDCC4" strokeWidth={3} strokeLinecap="round" />
      <Circle cx={12} cy={23} r={5.5} fill="#FFC48C" />
    </Svg>
  );
}
