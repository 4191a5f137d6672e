import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { StepHeading } from '@/components/exercise/StepHeading';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { SPACING } from '@/constants/layout';
import { CATEGORY_CONTENT } from '@/content/categories';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useNow } from '@/hooks/useNow';
import { selectAnswers } from '@/stores/profileStore';
import type { EpisodeHistory, RatedEpisode } from '@/types/episode';
import { formatRelativeDay, toWallClockDate } from '@/utils/dates';
import { formatCount, quoteText } from '@/utils/text';

import { IntensityCurve } from './IntensityCurve';

function describeHistory(history: EpisodeHistory | null): { title: string; subtitle: string } {
  if (history === null || history.episodeCount === 0) {
    return {
      title: 'This is a wave',
      subtitle: 'Feelings rise, and they fall. You don’t have to solve anything right now.',
    };
  }
  const countText = history.episodeCount === 1 ? 'Once' : formatCount(history.episodeCount, 'time');
  const reassurance =
    history.latestPassedEpisode === null ? 'And you made it to today.' : 'Here’s one that passed.';
  return { title: 'You’ve been here before', subtitle: `${countText}. ${reassurance}` };
}

interface PassedEpisodeCardProps {
  episode: RatedEpisode;
}

function PassedEpisodeCard({ episode }: PassedEpisodeCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const day = formatRelativeDay(
    toWallClockDate(episode.startedAt, episode.utcOffsetMinutes),
    useNow(),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <AppText
          variant={isShortScreen ? 'smallStrong' : 'heading'}
          maxScale={1.5}
          style={styles.cardTitle}
        >
          {day} · {CATEGORY_CONTENT[episode.category].label}
        </AppText>
        <Badge label="It passed" tint="green" />
      </View>
      <IntensityCurve
        intensityBefore={episode.intensityBefore}
        intensityAfter={episode.intensityAfter}
      />
    </Card>
  );
}

export function HistoryStep(): ReactElement {
  const isUnlocked = useIsUnlocked();
  const isShortScreen = useIsShortScreen();
  const personalData = useAppStore('sos', (state) => state.personalData);
  const copingStatement = useAppStore('profile', (state) => selectAnswers(state).copingStatement);
  const history = isUnlocked && personalData.status === 'ready' ? personalData.data.history : null;

  return (
    <>
      <StepHeading {...describeHistory(history)} />
      {history?.latestPassedEpisode ? (
        <PassedEpisodeCard episode={history.latestPassedEpisode} />
      ) : (
        <View style={styles.artwork}>
          <CalmSeaArt size={isShortScreen ? 140 : 240} />
        </View>
      )}
      {isUnlocked && copingStatement !== null ? (
        <QuoteCard
          caption="From you, on a calm day"
          text={quoteText(copingStatement)}
          tint="amber"
          isFilled={false}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
  },
  cardTitle: { flexShrink: 1 },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
