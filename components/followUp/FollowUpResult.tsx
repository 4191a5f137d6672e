import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { StepButton } from '@/components/exercise/StepButton';
import { FearAccuracyCard } from '@/components/patterns/FearAccuracyCard';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { RingedCircle } from '@/components/ui/Circle';
import { FadeIn } from '@/components/ui/FadeIn';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { FeatureTile, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { NumberedList } from '@/components/ui/NumberedList';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { OUTCOME_CONTENT } from '@/content/outcomes';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';
import type { AnswerResult } from '@/stores/followUpStore';
import { goBack } from '@/utils/navigation';

/** A fear that came true, even partly, gets support and no statistic. */
export function FollowUpResult({ outcome, outcomeCounts, plan }: AnswerResult): ReactElement {
  const theme = useTheme();
  const isCompactLayout = useIsCompactLayout();
  const { resultTitle, resultMessage } = OUTCOME_CONTENT[outcome];
  const hasHappened = outcome !== 'didnt';

  return (
    <Screen
      header={<Header title="Saved" leading="close" />}
      footer={<StepButton stepKey={outcome} label="Done" onPress={goBack} />}
    >
      <FadeIn style={styles.summary}>
        {hasHappened ? (
          <RingedCircle size={isCompactLayout ? 80 : 112} color={theme.sos}>
            <Icon name="heart" size={isCompactLayout ? 20 : 28} color={theme.onSos} />
          </RingedCircle>
        ) : (
          <CalmSeaArt size={isCompactLayout ? 80 : 164} />
        )}
        <FocusedHeading variant="title" isCentered>
          {resultTitle}
        </FocusedHeading>
        <AppText isMuted isCentered>
          {resultMessage}
        </AppText>
      </FadeIn>
      {hasHappened ? (
        <>
          <ListCard>
            <ListRow
              title="Radical acceptance"
              subtitle="For what can’t be undone"
              leading={<IconTile icon="leaf-outline" tint="green" />}
              onPress={() => router.navigate('/skill/radical-acceptance')}
            />
          </ListCard>
          <Card>
            <AppText variant="caption" color={theme.tints.amber.text}>
              Your plan
            </AppText>
            <NumberedList items={plan.steps} />
          </Card>
        </>
      ) : (
        <>
          <FearAccuracyCard outcomeCounts={outcomeCounts} />
          <ListCard>
            <ListRow
              title="See my evidence"
              leading={<FeatureTile name="evidence" />}
              onPress={() => router.dismissTo('/journal?section=evidence')}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.gap, marginVertical: SPACING.small },
});
