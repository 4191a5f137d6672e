import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartCard } from '@/components/patterns/ChartCard';
import { CountBars } from '@/components/patterns/CountBars';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useTextStyle';
import type { SummarySection } from '@/types/summary';

interface SummarySectionCardProps {
  section: SummarySection;
}

export function SummarySectionCard({ section }: SummarySectionCardProps): ReactElement {
  const figureWidth = useIsLargeText() ? '100%' : '50%';
  const { title, figures, counts } = section;

  return (
    <ChartCard title={title}>
      {figures.length > 0 ? (
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible style={[styles.figure, { width: figureWidth }]}>
              <AppText variant="title">{value}</AppText>
              <AppText variant="small" isMuted>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      ) : null}
      {counts.length > 0 ? <CountBars counts={counts} /> : null}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap },
  figure: { paddingRight: SPACING.gap },
});
