import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SPACING } from '@/constants/layout';
import { RESILIENCE_TERM_CONTENT } from '@/content/resilience';
import { PATTERN_UNLOCKS } from '@/domain/patternUnlocks';
import { computeResilience, RECENT_DAY_COUNT, type ResilienceTerm } from '@/domain/resilience';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { ResilienceInputs } from '@/types/pattern';

import { ChartCard } from './ChartCard';
import { ResilienceDetails } from './ResilienceDetails';

interface TermRowProps {
  term: ResilienceTerm;
}

function TermRow({ term: { name, points, maxPoints } }: TermRowProps): ReactElement {
  const { tints } = useTheme();
  const { label } = RESILIENCE_TERM_CONTENT[name];
  return (
    <View style={styles.term}>
      <View aria-hidden style={styles.termText}>
        <AppText variant="caption" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="caption" isMuted>
          {points}/{maxPoints}
        </AppText>
      </View>
      <ProgressBar
        label={`${label}: ${points} of ${maxPoints}`}
        value={points / maxPoints}
        color={tints.green.fill}
      />
    </View>
  );
}

interface ResilienceCardProps {
  inputs: ResilienceInputs;
}

export function ResilienceCard({ inputs }: ResilienceCardProps): ReactElement {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const ringSize = useIsShortScreen() ? 88 : 104;
  const { score, terms } = computeResilience(inputs);
  const estimatedTerms = terms.filter((term) => term.isEstimated);

  return (
    <ChartCard
      title={PATTERN_UNLOCKS.resilience.title}
      headline={`Your last ${RECENT_DAY_COUNT} days add up to ${score} of 100.`}
      details={{ title: 'How resilience works', content: <ResilienceDetails terms={terms} /> }}
    >
      <View style={[styles.score, !isLargeText && styles.scoreRow]}>
        <ProgressRing ratio={score / 100} size={ringSize} color={tints.green.fill}>
          <AppText variant="display" maxScale={1} aria-hidden>
            {score}
          </AppText>
        </ProgressRing>
        <View style={[styles.terms, isLargeText ? styles.fullWidth : styles.fill]}>
          {terms.map((term) => (
            <TermRow key={term.name} term={term} />
          ))}
        </View>
      </View>
      {estimatedTerms.length > 0 ? (
        <View style={styles.estimate}>
          <Badge label="Early estimate" tint="blue" />
          {estimatedTerms.map(({ name }) => (
            <AppText key={name} variant="small" isMuted>
              With no recent {RESILIENCE_TERM_CONTENT[name].missingData}, “
              {RESILIENCE_TERM_CONTENT[name].label}” counts as half for now.
            </AppText>
          ))}
        </View>
      ) : null}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: SPACING.card },
  scoreRow: { flexDirection: 'row' },
  terms: { gap: SPACING.small },
  fill: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  term: { gap: 3 },
  termText: { flexDirection: 'row', gap: SPACING.tiny },
  estimate: { alignItems: 'flex-start', gap: 6 },
});
