import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThoughtCloudArt } from '@/components/art/ThoughtCloudArt';
import { StepHeading } from '@/components/exercise/StepHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { THOUGHT_PREFIX } from '@/content/defusion';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';

interface DistanceStepProps {
  thought: string;
}

export function DistanceStep({ thought }: DistanceStepProps): ReactElement {
  const theme = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <>
      <StepHeading title="Take one step back" subtitle="Read it again this way, slowly." />
      <View style={styles.content}>
        <ThoughtCloudArt size={isCompact ? 96 : 190} />
        <Card style={styles.card}>
          <AppText variant="quote" color={theme.sos} isCentered>
            {THOUGHT_PREFIX}
          </AppText>
          <AppText variant={isCompact ? 'quote' : 'title'} isCentered>
            {thought}
          </AppText>
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.section },
  card: { alignSelf: 'stretch', paddingVertical: SPACING.page },
});
