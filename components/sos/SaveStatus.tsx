import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppStore';
import type { Episode } from '@/types/episode';

interface SaveStatusProps {
  episode: Episode;
}

function formatSavedLabel({ intensityBefore, intensityAfter }: Episode): string {
  const hasDropped =
    intensityBefore !== null && intensityAfter !== null && intensityAfter < intensityBefore;
  return hasDropped ? `Saved · from ${intensityBefore} to ${intensityAfter}` : 'Saved';
}

export function SaveStatus({ episode }: SaveStatusProps): ReactElement {
  const saveStatus = useAppStore('sos', (state) => state.saveStatus);
  const retryFailedSave = useAppStore('sos', (state) => state.retryFailedSave);

  if (saveStatus === 'failed') {
    return (
      <>
        <ErrorNotice message="This isn’t saved yet. Leeward holds it while the app stays open, and tries again when you come back." />
        <Button
          label="Retry"
          variant="secondary"
          icon="refresh"
          isCompact
          onPress={retryFailedSave}
        />
      </>
    );
  }
  return (
    <View style={styles.badge}>
      {saveStatus === 'saved' ? (
        <Badge label={formatSavedLabel(episode)} tint="green" icon="checkmark" />
      ) : (
        <Badge label="Saving" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
