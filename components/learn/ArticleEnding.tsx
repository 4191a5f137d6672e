import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FeatureTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import type { ArticleSuggestion } from '@/types/article';

interface ArticleEndingProps {
  suggestion: ArticleSuggestion;
  onSourcesPress: () => void;
}

export function ArticleEnding({ suggestion, onSourcesPress }: ArticleEndingProps): ReactElement {
  return (
    <View style={styles.ending}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <FeatureTile name={suggestion.icon} />
          <AppText variant="heading" role="heading" style={styles.title}>
            One thing to try
          </AppText>
        </View>
        <AppText>{suggestion.text}</AppText>
        <Button label={suggestion.buttonLabel} onPress={() => router.navigate(suggestion.route)} />
      </Card>
      <Button
        label="See all sources"
        variant="secondary"
        icon="library-outline"
        onPress={onSourcesPress}
      />
      <AppText variant="small" isMuted isCentered>
        This is general information, not medical advice.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { gap: SPACING.gap, marginTop: SPACING.gap },
  card: { gap: SPACING.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
