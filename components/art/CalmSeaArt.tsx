import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { RoundScene } from './RoundScene';
import { Sailboat } from './Sailboat';
import { Sun } from './Sun';

interface CalmSeaArtProps {
  size: number;
}

export function CalmSeaArt({ size }: CalmSeaArtProps): ReactElement {
  return (
    <RoundScene size={size} skyColor="#2E4A66">
      <Circle cx={44} cy={50} r={1.3} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={150} cy={38} r={1} fill="#FFFFFF" opacity={0.6} />
      <Circle cx={168} cy={74} r={1.3} fill="#FFFFFF" opacity={0.6} />
      <Sun x={84} y={112} radius={38} />
      <Path d="M-20 128q32.5 -6 65 0t65 0t65 0t65 0V200H-20z" fill="#3B6480" />
      <Sailboat transform="translate(122 138) scale(0.72)" />
      <Path d="M-80 147q37.5 -6 75 0t75 0t75 0t75 0V200H-80z" fill="#2F7F7C" />
      <Path d="M-10 170q42.5 -7 85 0t85 0t85 0V200H-10z" fill="#7CC7B2" />
    </RoundScene>
  );
}
