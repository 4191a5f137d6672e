import { AppText } from '@/components/ui/AppText';
import { ActionChip, ChipGroup } from '@/components/ui/Chip';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import type { WebPageViewProps } from '@/types/webPage';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const REDIRECT_URL = 'https://www.publisher.example/paper';

/** Loads nothing. It shows url, with a control for each event of a real web view. */
export function FakeWebPageView({
  url,
  onProgress,
  onUrlChange,
  onFailure,
}: WebPageViewProps): ReactElement {
  return (
    <ScrollView onLayout={() => onProgress(1)} contentContainerStyle={styles.content}>
      <AppText variant="heading">On a phone, this page opens here</AppText>
      <AppText isMuted>{url}</AppText>
      <AppText variant="smallStrong">Simulate</AppText>
      <ChipGroup label="Simulate">
        <ActionChip label="Partial load" onPress={() => onProgress(0.4)} />
        <ActionChip label="Complete load" onPress={() => onProgress(1)} />
        <ActionChip label="Redirect" onPress={() => onUrlChange(REDIRECT_URL)} />
        <ActionChip label="No network" onPress={() => onFailure('offline')} />
        <ActionChip label="No https" onPress={() => onFailure('insecure')} />
        <ActionChip label="Load error" onPress={() => onFailure('unavailable')} />
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.gap, paddingVertical: SPACING.section },
});
