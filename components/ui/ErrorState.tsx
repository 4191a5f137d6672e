import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Nothing has been changed or erased.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <IconTile icon="alert-circle-outline" tint="amber" size={56} />
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" isMuted isCentered>
          {message}
        </AppText>
      </View>
      <Button label="Retry" variant="secondary" icon="refresh" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card, paddingTop: SPACING.section },
  content: { alignItems: 'center', gap: SPACING.small },
});
