import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

const MAX_SCALE = 1.6;

interface MarkerBadgeProps {
  marker: number;
}

export function MarkerBadge({ marker }: MarkerBadgeProps): ReactElement {
  const { background, text } = useTheme().tints.green;
  const { lineHeight } = useTextStyle('caption', MAX_SCALE);
  // A view inside a Text needs an explicit size.
  const size = { width: lineHeight + 9, height: lineHeight + 4 };

  return (
    <View style={[styles.badge, size, { backgroundColor: background, borderColor: `${text}40` }]}>
      <AppText variant="caption" color={text} maxScale={MAX_SCALE}>
        {marker}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: 7 },
});
