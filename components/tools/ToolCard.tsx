import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FeatureTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import type { Tool } from '@/content/tools';
import { useIsLargeText } from '@/hooks/useTextStyle';

interface ToolCardProps {
  tool: Tool;
}

/** Takes half of a wrapping row, or the whole row with large text. */
export function ToolCard({ tool }: ToolCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={() => router.navigate(tool.route)}
      style={isLargeText ? styles.fullCell : styles.halfCell}
    >
      <Card style={styles.card}>
        <FeatureTile name={tool.icon} size={54} />
        <View>
          <AppText variant="heading">{tool.title}</AppText>
          <AppText variant="small" isMuted>
            {tool.description}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
  card: { flexGrow: 1, gap: 10, padding: 14 },
});
