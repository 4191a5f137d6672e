import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

import { IntensitySlider, type IntensitySliderProps } from './IntensitySlider';

interface IntensityFieldProps extends IntensitySliderProps {
  /** Makes the rating optional. */
  onClear?: () => void;
}

export function IntensityField({
  label,
  value,
  onChange,
  onClear,
}: IntensityFieldProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" aria-hidden style={styles.label}>
          {label}
        </AppText>
        {value === null ? (
          <AppText variant="small" maxScale={1.2} isMuted aria-hidden>
            Tap or slide
          </AppText>
        ) : (
          <AppText variant="title" aria-hidden>
            {value}
          </AppText>
        )}
        {onClear && value !== null ? (
          <View style={styles.clearButton}>
            <IconButton
              label={`Clear rating: ${label}`}
              icon="close-circle-outline"
              variant="plain"
              onPress={onClear}
            />
          </View>
        ) : null}
      </View>
      <IntensitySlider label={label} value={value} onChange={onChange} />
      <View style={styles.scaleRow}>
        <AppText variant="caption" maxScale={1.4} isMuted>
          0 · Calm
        </AppText>
        <AppText variant="caption" maxScale={1.4} isMuted>
          10 · The most
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6, paddingBottom: SPACING.gap },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: MIN_TARGET_SIZE,
  },
  label: { flex: 1 },
  clearButton: { marginRight: -SPACING.gap },
  scaleRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
