import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WavesArt } from '@/components/art/WavesArt';
import { RADIUS } from '@/constants/layout';
import type { CoverName } from '@/types/article';

const COVER_ASPECT_RATIO = 350 / 130;

interface ArticleCoverProps {
  name: CoverName;
  variant: 'cardTop' | 'banner' | 'thumbnail';
}

export function ArticleCover({ name, variant }: ArticleCoverProps): ReactElement {
  return (
    <View style={[styles.frame, styles[variant]]}>
      <WavesArt name={name} isSquare={variant === 'thumbnail'} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  cardTop: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  banner: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, borderRadius: RADIUS.card },
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.control },
});
