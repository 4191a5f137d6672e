import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoodFace } from '@/components/art/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { Selectable } from '@/components/ui/Selectable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MOOD_LABELS } from '@/content/moods';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import { MOODS, type Mood } from '@/types/checkIn';

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const theme = useTheme();
  const faceSize = useIsShortScreen() ? 42 : 48;

  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Selectable
            key={mood}
            label={MOOD_LABELS[mood]}
            isSelected={isSelected}
            onPress={() => onChange(mood)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: theme.primary }]}>
              <MoodFace mood={mood} size={faceSize} />
            </View>
            <AppText variant="caption" isMuted={!isSelected} maxScale={1.3}>
              {MOOD_LABELS[mood]}
            </AppText>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.small },
  option: { flex: 1, alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.full, borderColor: 'transparent' },
});
