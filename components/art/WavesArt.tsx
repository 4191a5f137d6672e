import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

import type { TintName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import type { CoverName } from '@/types/article';

import { COVER_SCENES } from './coverScenes';

const PALETTES: Record<TintName, { sky: string; farWave: string; nearWave: string }> = {
  blue: { sky: '#DCE9F7', farWave: '#7FAEE0', nearWave: '#3F73B0' },
  green: { sky: '#DDF1EA', farWave: '#7CC7B2', nearWave: '#2F7F7C' },
  purple: { sky: '#E8E2F7', farWave: '#B3A2E3', nearWave: '#7B63BF' },
  amber: { sky: '#FCE9D0', farWave: '#7CC7B2', nearWave: '#3B6480' },
  pink: { sky: '#FAE1E1', farWave: '#A9C4E8', nearWave: '#5F86BD' },
};

const SUBJECT_TRANSFORM = 'translate(258 0)';

interface WavesArtProps {
  name: CoverName;
  /** Crops the artwork to the square around its subject. */
  isSquare?: boolean;
}

/** An article's cover. Fills its parent, which must have a size. */
export function WavesArt({ name, isSquare = false }: WavesArtProps): ReactElement {
  const theme = useTheme();
  const { tint, background, foreground } = COVER_SCENES[name];
  const { sky, farWave, nearWave } = PALETTES[tint];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={isSquare ? '200 4 116 116' : '0 0 350 130'}
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Rect width={350} height={130} fill={theme.isDark ? theme.tints[tint].background : sky} />
      <Path
        d="M52 36a8 8 0 0 1 9-9 12 12 0 0 1 22 0 8 8 0 0 1 10 9zM128 52a6 6 0 0 1 7-7 9 9 0 0 1 16 1 5 5 0 0 1 6 6z"
        fill="#FFFFFF"
        opacity={theme.isDark ? 0.14 : 0.75}
      />
      <G transform={SUBJECT_TRANSFORM}>{background}</G>
      <Path d="M-10 84q55 -40 110 0t110 0t110 0t110 0V130H-10z" fill={farWave} />
      <G transform={SUBJECT_TRANSFORM}>{foreground}</G>
      <Path d="M-110 108q60 -22 120 0t120 0t120 0t120 0V130H-110z" fill={nearWave} />
    </Svg>
  );
}
