import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, Divider } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { MAX_INTENSITY } from '@/constants/limits';
import { CATEGORY_CONTENT } from '@/content/categories';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledEpisode } from '@/types/journal';
import { formatMonthDay, formatTime, toWallClockDate } from '@/utils/dates';

interface IntensityMeterProps {
  label: string;
  intensity: number | null;
  color: string;
}

function IntensityMeter({ label, intensity, color }: IntensityMeterProps): ReactElement {
  const valueText = intensity === null ? 'not rated' : `${intensity} out of ${MAX_INTENSITY}`;
  return (
    <View style={styles.meter}>
      <View aria-hidden>
        <AppText variant="caption" isMuted>
          {label}
        </AppText>
        <View style={styles.valueRow}>
          <AppText variant="display" isMuted={intensity === null}>
            {intensity ?? '–'}
          </AppText>
          <AppText variant="small" maxScale={1.3} isMuted>
            {intensity === null ? 'not rated' : `of ${MAX_INTENSITY}`}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={`${label}: ${valueText}`}
        value={(intensity ?? 0) / MAX_INTENSITY}
        color={color}
        height={8}
      />
    </View>
  );
}

interface EpisodeSummaryCardProps {
  episode: LabeledEpisode;
  now: Date;
}

export function EpisodeSummaryCard({ episode, now }: EpisodeSummaryCardProps): ReactElement {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const { label, icon, tint } = CATEGORY_CONTENT[episode.category];
  const date = toWallClockDate(episode.startedAt, episode.utcOffsetMinutes);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {isLargeText ? null : <IconTile icon={icon} tint={tint} size={56} />}
        <View style={styles.title}>
          <AppText variant="title" role="heading">
            {label}
          </AppText>
          <AppText variant="small" isMuted>
            {format(date, 'EEEE')}, {formatMonthDay(date, now)}
          </AppText>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge label={formatTime(date, uses24HourClock)} icon="time-outline" />
        <Badge label={episode.source === 'sos' ? 'From SOS' : 'From Quick Log'} />
      </View>
      <Divider />
      <ButtonRow>
        <IntensityMeter
          label="Before"
          intensity={episode.intensityBefore}
          color={tints.amber.fill}
        />
        <IntensityMeter label="After" intensity={episode.intensityAfter} color={tints.green.fill} />
      </ButtonRow>
      {episode.triggerLabel === null ? null : (
        <>
          <Divider />
          <View>
            <AppText variant="caption" isMuted>
              Who or what set it off
            </AppText>
            <AppText variant="bodyStrong">{episode.triggerLabel}</AppText>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  meter: { gap: SPACING.tiny },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
