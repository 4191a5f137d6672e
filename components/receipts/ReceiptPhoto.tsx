import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const PLACEHOLDER_ASPECT_RATIO = 4 / 3;

interface ReceiptPhotoProps {
  uri: string;
  /** "full" takes the photo's own aspect ratio. The others have a fixed size. */
  variant: 'full' | 'preview' | 'thumbnail';
}

export function ReceiptPhoto({ uri, variant }: ReceiptPhotoProps): ReactElement {
  const theme = useTheme();
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);

  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel="Attached photo"
      contentFit={variant === 'thumbnail' ? 'cover' : 'contain'}
      // A cached copy would outlive the deletion of the photo.
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[
        styles[variant],
        variant === 'full' && { aspectRatio },
        { backgroundColor: theme.surfaceMuted },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  full: { width: '100%', borderRadius: RADIUS.control },
  preview: { width: '100%', height: 200, borderRadius: RADIUS.control },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.control },
});
