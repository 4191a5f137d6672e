import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';

interface ChartCardProps {
  title: string;
  /** The one sentence that the chart supports. */
  headline?: string;
  /** The sheet that the info button opens. */
  details?: { title: string; content: ReactNode };
  children: ReactNode;
}

export function ChartCard({ title, headline, details, children }: ChartCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {details ? (
            <View style={styles.infoButton}>
              <IconButton
                label={details.title}
                icon="information-circle-outline"
                variant="plain"
                onPress={() => setIsSheetOpen(true)}
              />
            </View>
          ) : null}
        </View>
        {headline ? (
          <AppText variant="small" isMuted>
            {headline}
          </AppText>
        ) : null}
      </View>
      {children}
      {details && isSheetOpen ? (
        <Sheet title={details.title} onClose={() => setIsSheetOpen(false)}>
          {details.content}
        </Sheet>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  // The info button overflows the row, and must receive the taps where it overlaps the headline.
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, zIndex: 1 },
  title: { flex: 1 },
  infoButton: { margin: -10 },
});
