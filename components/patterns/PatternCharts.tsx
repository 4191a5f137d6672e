import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MoodFace } from '@/components/art/MoodFace';
import { PlusOffer } from '@/components/subscription/PlusOffer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FeatureTile, Tile } from '@/components/ui/IconTile';
import { MOOD_LINE_UNLOCK, PATTERN_UNLOCKS } from '@/domain/patternUnlocks';
import { useAccess } from '@/hooks/useAccess';
import type { PatternData } from '@/types/pattern';

import { FearAccuracyCard } from './FearAccuracyCard';
import { FingerprintCard } from './FingerprintCard';
import { MoodCard } from './MoodCard';
import { ResilienceCard } from './ResilienceCard';
import { TimePatternCard } from './TimePatternCard';
import { UnlockGate } from './UnlockGate';

interface PatternChartsProps {
  data: PatternData;
}

export function PatternCharts({ data }: PatternChartsProps): ReactElement {
  const canViewPatterns = useAccess('viewPatterns');
  const { fingerprint, timePattern, resilience } = PATTERN_UNLOCKS;
  const { episodeCount, recentCheckIns } = data;
  const hasReadyChart =
    episodeCount >= fingerprint.episodeCount ||
    recentCheckIns.length >= MOOD_LINE_UNLOCK.checkInCount;

  // Without Plus this is the only open card, so it comes before the locked ones.
  const fearAccuracyCard = <FearAccuracyCard outcomeCounts={data.outcomeCounts} />;

  return (
    <>
      {episodeCount < fingerprint.episodeCount ? (
        <AppText isMuted>These fill in as life happens. There’s no rush.</AppText>
      ) : null}
      {canViewPatterns ? null : fearAccuracyCard}
      {hasReadyChart && !canViewPatterns ? <PlusOffer name="patterns" /> : null}
      <UnlockGate
        title={fingerprint.title}
        description="What sets it off most"
        icon={<FeatureTile name="patterns" />}
        count={episodeCount}
        requiredCount={fingerprint.episodeCount}
      >
        <FingerprintCard categoryCounts={data.categoryCounts} triggerCounts={data.triggerCounts} />
      </UnlockGate>
      <UnlockGate
        title={timePattern.title}
        description="When it tends to hit"
        icon={<FeatureTile name="plans" />}
        count={episodeCount}
        requiredCount={timePattern.episodeCount}
      >
        <TimePatternCard hourCounts={data.hourCounts} />
      </UnlockGate>
      <UnlockGate
        title={resilience.title}
        description="How you come back"
        icon={<FeatureTile name="grounding" />}
        count={episodeCount}
        requiredCount={resilience.episodeCount}
      >
        <ResilienceCard inputs={data.resilienceInputs} />
      </UnlockGate>
      {episodeCount < resilience.episodeCount ? (
        <Button
          label="Log an episode"
          variant="secondary"
          onPress={() => router.navigate('/log')}
        />
      ) : null}
      {canViewPatterns ? fearAccuracyCard : null}
      <UnlockGate
        title={MOOD_LINE_UNLOCK.title}
        description="How the last 30 days felt"
        icon={
          <Tile tint="purple" size={46}>
            <MoodFace mood={4} size={30} />
          </Tile>
        }
        count={recentCheckIns.length}
        requiredCount={MOOD_LINE_UNLOCK.checkInCount}
        unit={{ singular: 'check-in', plural: 'check-ins' }}
      >
        <MoodCard checkIns={recentCheckIns} range={data.recentRange} />
      </UnlockGate>
    </>
  );
}
