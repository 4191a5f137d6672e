import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Cloud } from './Cloud';
import { RoundScene } from './RoundScene';
import { Sailboat } from './Sailboat';
import { Sun } from './Sun';

interface ThoughtCloudArtProps {
  size: number;
}

export function ThoughtCloudArt({ size }: ThoughtCloudArtProps): ReactElement {
  return (
    <RoundScene size={size} skyColor="#2E4A66">
      <Sun x={146} y={56} radius={19} />
      <Cloud transform="translate(118 88) scale(0.9)" color="#DCE6EE" />
      <Circle cx={92} cy={100} r={6} fill="#DCE6EE" />
      <Circle cx={81} cy={113} r={3.5} fill="#DCE6EE" />
      <Path d="M-20 146q30 -6 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Sailboat transform="translate(62 156) scale(0.6)" />
      <Path d="M-60 163q35 -6 70 0t70 0t70 0t70 0V200H-60z" fill="#2F7F7C" />
      <Path d="M-10 181q40 -7 80 0t80 0t80 0V200H-10z" fill="#7CC7B2" />
    </RoundScene>
  );
}
