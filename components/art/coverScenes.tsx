import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { TintName } from '@/constants/colors';
import type { CoverName } from '@/types/article';

import { Sailboat } from './Sailboat';

/** Shapes are centered on x = 0, in a frame that is 130 high. */
interface CoverScene {
  tint: TintName;
  /** Drawn behind both waves. */
  background?: ReactElement;
  /** Drawn between the two waves. */
  foreground?: ReactElement;
}

export const COVER_SCENES: Record<CoverName, CoverScene> = {
  anchor: {
    tint: 'blue',
    foreground: (
      <G fill="none" stroke="#F0A35E" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
        <Circle cy={26} r={8} />
        <Path d="M0 35v54M-15 47h30" />
        <Path d="M-29 66C-26 82-14 89 0 89s26-7 29-23M-29 66l10 5M29 66l-10 5" stroke="#FFF6EA" />
      </G>
    ),
  },
  ball: {
    tint: 'green',
    foreground: (
      <>
        <Circle cy={52} r={38} fill="#FFC48C" opacity={0.22} />
        <Circle cy={52} r={27} fill="#FFC48C" opacity={0.4} />
        <Circle cy={52} r={16} fill="#F0A35E" stroke="#FFFFFF" strokeWidth={4} />
      </>
    ),
  },
  balloon: {
    tint: 'green',
    foreground: (
      <>
        <Path d="M2 62c-12 12 6 18-8 32" fill="none" stroke="#FFFFFF" strokeWidth={2.5} />
        <Path d="M2 60C-30 44-22 13 2 13s32 31 0 47l5 7H-3z" fill="#E58A93" />
        <Circle cx={-6} cy={27} r={4.5} fill="#FFFFFF" opacity={0.6} />
      </>
    ),
  },
  boat: {
    tint: 'blue',
    background: <Circle cx={14} cy={52} r={34} fill="#F0A35E" />,
    foreground: (
      <>
        <Sailboat transform="translate(-226 72) scale(0.36)" />
        <Sailboat transform="translate(-194 76) scale(0.42)" />
        <Sailboat transform="translate(-6 82) scale(0.95)" />
      </>
    ),
  },
  bottle: {
    tint: 'purple',
    foreground: (
      <G transform="translate(-2 62) rotate(38)">
        <Rect x={-6} y={-50} width={12} height={12} rx={3} fill="#F0A35E" />
        <Path
          d="M-8-41H8v14c8 4 11 9 11 16v38a8 8 0 0 1-8 8h-22a8 8 0 0 1-8-8v-38c0-7 3-12 11-16z"
          fill="#3E9C84"
        />
        <Rect x={-8} y={-13} width={16} height={39} rx={4} fill="#FFF6EA" />
        <Rect x={-8} y={4} width={16} height={5} fill="#E58A93" />
      </G>
    ),
  },
  heart: {
    tint: 'pink',
    background: (
      <Path
        d="M0 86C-50 56-46 18-20 18-10 18-4 24 0 31 4 24 10 18 20 18 46 18 50 56 0 86z"
        fill="#E58A93"
      />
    ),
  },
  hourglass: {
    tint: 'purple',
    foreground: (
      <>
        <Path
          d="M-21 22h42c0 18-8 25-16 32 8 7 16 14 16 32h-42c0-18 8-25 16-32-8-7-16-14-16-32z"
          fill="#FFFFFF"
        />
        <Path
          d="M-13 35h26C10 43 5 47 0 52-5 47-10 43-13 35zM0 68c8 3 14 8 16 18h-32c2-10 8-15 16-18z"
          fill="#F0A35E"
        />
        <Rect x={-27} y={16} width={54} height={8} rx={4} fill="#7B63BF" />
        <Rect x={-27} y={84} width={54} height={8} rx={4} fill="#7B63BF" />
      </>
    ),
  },
  lifeRing: {
    tint: 'pink',
    foreground: (
      <G transform="translate(0 60) rotate(22.5)" fill="none">
        <Circle r={27} stroke="#E58A93" strokeWidth={21} />
        <Circle r={27} stroke="#FFFFFF" strokeWidth={18} strokeDasharray="21.2 21.2" />
      </G>
    ),
  },
  rainbow: {
    tint: 'amber',
    background: (
      <G fill="none" strokeWidth={10}>
        <Path d="M-44 100V70a44 44 0 0 1 88 0v30" stroke="#E58A93" />
        <Path d="M-34 100V70a34 34 0 0 1 68 0v30" stroke="#FFC48C" />
        <Path d="M-24 100V70a24 24 0 0 1 48 0v30" stroke="#7FAEE0" />
      </G>
    ),
  },
  speechBubbles: {
    tint: 'amber',
    foreground: (
      <>
        <Path
          d="M-32 18H4a12 12 0 0 1 12 12v10A12 12 0 0 1 4 52h-28l-12 10V51a12 12 0 0 1-8-11V30a12 12 0 0 1 12-12z"
          fill="#3F73B0"
        />
        <Circle cx={-27} cy={35} r={3.6} fill="#FFFFFF" />
        <Circle cx={-14} cy={35} r={3.6} fill="#FFFFFF" />
        <Circle cx={-1} cy={35} r={3.6} fill="#FFFFFF" />
        <Path
          d="M8 44h24a12 12 0 0 1 12 12v10a12 12 0 0 1-8 11v11L24 78H8A12 12 0 0 1-4 66V56A12 12 0 0 1 8 44z"
          fill="#FFFFFF"
        />
        <Path d="M20 71c-14-8-13-19-6-19 3 0 5 2 6 4 1-2 3-4 6-4 7 0 8 11-6 19z" fill="#E58A93" />
      </>
    ),
  },
  storm: {
    tint: 'purple',
    foreground: (
      <>
        <Path d="M-24 60a16 16 0 0 1-1-32 22 22 0 0 1 42 2 15 15 0 1 1 6 30z" fill="#7B63BF" />
        <Path d="M4 42l-17 28h12l-5 23 22-32H4l7-19z" fill="#FFC48C" />
      </>
    ),
  },
  sun: { tint: 'blue', background: <Circle cy={64} r={38} fill="#FFC48C" /> },
};
