import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Mood } from '@/types/checkIn';

const SHAPES: Record<Mood, ReactElement> = {
  1: (
    <>
      <Circle cx={24} cy={24} r={23} fill="#B9B0E6" />
      <Path
        d="M14 21q3.5 3 7 0M27 21q3.5 3 7 0"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M17 33q7-7 14 0"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  2: (
    <>
      <Circle cx={24} cy={24} r={23} fill="#A9C6EC" />
      <Circle cx={17.5} cy={21} r={2.1} fill="#24384D" />
      <Circle cx={30.5} cy={21} r={2.1} fill="#24384D" />
      <Path
        d="M18 32q6-3.5 12 0"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  3: (
    <>
      <Circle cx={24} cy={24} r={23} fill="#CFE0E2" />
      <Circle cx={17.5} cy={21} r={2.1} fill="#24384D" />
      <Circle cx={30.5} cy={21} r={2.1} fill="#24384D" />
      <Path
        d="M18 31h12"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  4: (
    <>
      <Circle cx={24} cy={24} r={23} fill="#A8DFCD" />
      <Circle cx={17.5} cy={21} r={2.1} fill="#24384D" />
      <Circle cx={30.5} cy={21} r={2.1} fill="#24384D" />
      <Path
        d="M17.5 29q6.5 5.5 13 0"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  5: (
    <>
      <Circle cx={24} cy={24} r={23} fill="#FFD3A3" />
      <Path
        d="M14 21.5q3.5-4 7 0M27 21.5q3.5-4 7 0"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M15.5 27.5q8.5 10 17 0"
        fill="none"
        stroke="#24384D"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
};

interface MoodFaceProps {
  mood: Mood;
  size: number;
}

export function MoodFace({ mood, size }: MoodFaceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {SHAPES[mood]}
    </Svg>
  );
}
