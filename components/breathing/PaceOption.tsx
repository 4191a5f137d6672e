import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaceArt } from '@/components/art/PaceArt';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { Selectable } from '@/components/ui/Selectable';
import { RADIUS, SPACING } from '@/constants/layout';
import { PACE_TEXTS } from '@/content/breathing';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';
import type { PaceId } from '@/types/breathing';

interface PaceOptionProps {
  paceId: PaceId;
  isSelected: boolean;
  onPress: () => void;
}

export function PaceOption({ paceId, isSelected, onPress }: PaceOptionProps): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompactLayout();
  const { title, description } = PACE_TEXTS[paceId];

  if (isCompact) {
    return (
      <OptionCard
        label={title}
        description={description}
        isSelected={isSelected}
        onPress={onPress}
      />
    );
  }

  const borderColor = isSelected ? theme.primary : 'transparent';
  return (
    <Selectable
      label={`${title}. ${description}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.card, { backgroundColor: theme.surface, borderColor }]}
    >
      <PaceArt paceId={paceId} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText isMuted>{description}</AppText>
      </View>
      <Icon name="checkmark-circle" size={24} color={borderColor} />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.page,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
