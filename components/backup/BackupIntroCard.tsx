import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottleArt } from '@/components/art/BottleArt';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

const ART_HEIGHT = 132;

interface BackupIntroCardProps {
  title: string;
  message: string;
}

export function BackupIntroCard({ title, message }: BackupIntroCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      {isCompact ? null : <BottleArt height={ART_HEIGHT} />}
      <View style={styles.text}>
        <AppText variant="quote" role="heading">
          {title}
        </AppText>
        <AppText variant="small" isMuted>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  text: { padding: SPACING.card, gap: SPACING.tiny },
});
