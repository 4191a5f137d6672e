import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';

interface ChartTextListProps {
  lines: string[];
}

/** The text equivalent of a chart. */
export function ChartTextList({ lines }: ChartTextListProps): ReactElement {
  return (
    <ListCard>
      {lines.map((line) => (
        <AppText key={line} style={styles.line}>
          {line}
        </AppText>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.gap },
});
