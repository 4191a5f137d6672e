import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { PhotoProgress } from '@/types/backup';
import { formatCount, formatNumber } from '@/utils/text';

interface TransferProgressProps {
  title: string;
  /** Null until the first photo is copied. */
  progress: PhotoProgress | null;
}

export function TransferProgress({ title, progress }: TransferProgressProps): ReactElement {
  const theme = useTheme();
  const label =
    progress === null
      ? `${title}…`
      : `${title}: ${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'photo')}`;
  return (
    <Card>
      <View style={styles.row} aria-hidden>
        <ActivityIndicator color={theme.primary} />
        <AppText variant="smallStrong" maxScale={1.5} style={styles.label}>
          {label}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        value={progress === null ? 0 : progress.completedCount / progress.totalCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { flex: 1 },
});
