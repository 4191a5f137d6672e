import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { SkillId } from '@/types/skill';

import { Cloud } from './Cloud';
import { RoundScene } from './RoundScene';
import { Sailboat } from './Sailboat';
import { Sun } from './Sun';

function IcebergScene(): ReactElement {
  return (
    <>
      <Path
        d="M152 40v24M141.6 46l20.8 12M162.4 46l-20.8 12M42 58v14M36 61.5l12 7M48 61.5l-12 7"
        stroke="#DCE6EE"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M44 124l22-42 14 10 22-50 24 42 10-6 22 46z" fill="#FFFFFF" />
      <Path d="M102 42l24 42 10-6 22 46h-62l12-38z" fill="#C5DCF5" />
      <Path d="M-20 120q30 -6 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Path d="M46 126h110l-20 30-34 26-36-24z" fill="#A4C8F2" opacity={0.5} />
      <Path d="M-60 158q35 -6 70 0t70 0t70 0t70 0V200H-60z" fill="#2F7F7C" opacity={0.85} />
      <Path d="M-10 180q40 -7 80 0t80 0t80 0V200H-10z" fill="#7CC7B2" />
    </>
  );
}

function AnchorScene(): ReactElement {
  return (
    <>
      <Sailboat transform="translate(99 58) scale(0.66)" />
      <Path d="M-20 65q30 -6 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Path d="M-60 112q35 -7 70 0t70 0t70 0t70 0V200H-60z" fill="#2F7F7C" />
      <Path d="M-10 176q40 -9 80 0t80 0t80 0V200H-10z" fill="#7CC7B2" />
      <Path d="M100 67v20" stroke="#FFF6EA" strokeWidth={2.5} strokeDasharray="4 3" />
      <G fill="none" stroke="#FFC48C" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={100} cy={97} r={8} strokeWidth={6} />
        <Path d="M100 106v60M83 120h34M66 140c3 17 17 26 34 26s31-9 34-26M60 149l6-10 11 5M140 149l-6-10-11 5" />
      </G>
    </>
  );
}

function MagnifierScene(): ReactElement {
  return (
    <>
      <Cloud transform="translate(34 96) scale(0.7)" color="#55708C" />
      <Cloud transform="translate(160 72) scale(0.7)" color="#55708C" />
      <Path d="M-20 136q30 -6 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Path d="M-60 166q35 -6 70 0t70 0t70 0t70 0V200H-60z" fill="#2F7F7C" />
      <Path d="M128 124l28 30" stroke="#F0A35E" strokeWidth={15} strokeLinecap="round" />
      <Circle cx={94} cy={88} r={46} fill="#24384D" />
      <Sun x={94} y={88} radius={21} />
      <Path d="M49 98q22.5 -9 45 0t45 0a46 46 0 0 1-90 0z" fill="#7CC7B2" />
      <Circle cx={94} cy={88} r={46} fill="none" stroke="#FFF6EA" strokeWidth={8} />
    </>
  );
}

function SignpostScene(): ReactElement {
  return (
    <>
      <Sun x={164} y={138} radius={22} />
      <Path d="M-20 142q30 -6 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Rect x={92} y={38} width={9} height={126} rx={4.5} fill="#FFF6EA" />
      <G strokeWidth={6} strokeLinejoin="round">
        <Path d="M72 54h66l16 14-16 14H72z" fill="#FFC48C" stroke="#FFC48C" />
        <Path d="M114 98H60l-12 10 12 10h54z" fill="#8C7CC9" stroke="#8C7CC9" />
      </G>
      <Path
        d="M86 68h46m-8-7l8 7-8 7"
        fill="none"
        stroke="#152434"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M38 178c12-22 34-28 58-28s48 8 60 28z" fill="#152434" />
      <Path d="M-10 174q40 -7 80 0t80 0t80 0V200H-10z" fill="#7CC7B2" />
    </>
  );
}

function RainScene(): ReactElement {
  return (
    <>
      <Sun x={134} y={54} radius={20} />
      <Cloud transform="translate(92 80) scale(0.95)" color="#C8BAF4" />
      <Path
        d="M60 92l-4 11M80 92l-4 11M128 92l-4 11M50 116l-4 11M70 114l-4 11M140 112l-4 11"
        stroke="#A4C8F2"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M-20 140q30 -8 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Sailboat transform="translate(100 150) scale(0.78)" />
      <Path d="M-80 160q35 -8 70 0t70 0t70 0t70 0V200H-80z" fill="#2F7F7C" />
      <Path d="M-10 180q40 -7 80 0t80 0t80 0V200H-10z" fill="#7CC7B2" />
    </>
  );
}

function StonesScene(): ReactElement {
  return (
    <>
      <Sun x={150} y={66} radius={15} />
      <Path d="M-20 120q30 -6 60 0t60 0t60 0t60 0V200H-20z" fill="#3B6480" />
      <Path d="M-60 140q35 -6 70 0t70 0t70 0t70 0V200H-60z" fill="#2F7F7C" />
      <Path d="M0 172q100 -30 200 0v28H0z" fill="#152434" />
      <Ellipse cx={98} cy={146} rx={48} ry={18} fill="#A4C8F2" />
      <Ellipse cx={95} cy={115} rx={36} ry={15} fill="#7CC7B2" />
      <Ellipse cx={100} cy={89} rx={26} ry={12.5} fill="#FFF6EA" />
      <Ellipse cx={96} cy={68} rx={18} ry={10} fill="#F0A35E" />
      <Ellipse cx={99} cy={52} rx={10} ry={7} fill="#FFC48C" />
    </>
  );
}

const SCENES: Record<SkillId, { skyColor: string; Scene: () => ReactElement }> = {
  tipp: { skyColor: '#2A4C78', Scene: IcebergScene },
  stop: { skyColor: '#2E4A66', Scene: AnchorScene },
  'check-the-facts': { skyColor: '#2E4A66', Scene: MagnifierScene },
  'opposite-action': { skyColor: '#433F70', Scene: SignpostScene },
  'radical-acceptance': { skyColor: '#39456E', Scene: RainScene },
  grounding: { skyColor: '#2E4A66', Scene: StonesScene },
};

interface SkillArtProps {
  skillId: SkillId;
  size: number;
}

export function SkillArt({ skillId, size }: SkillArtProps): ReactElement {
  const { skyColor, Scene } = SCENES[skillId];
  return (
    <RoundScene size={size} skyColor={skyColor}>
      <Scene />
    </RoundScene>
  );
}
