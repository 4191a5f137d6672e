import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MOOD_LABELS } from '@/content/moods';
import { describeMoods } from '@/domain/checkIn';
import { MOOD_LINE_UNLOCK } from '@/domain/patternUnlocks';
import type { CheckIn } from '@/types/checkIn';
import type { DateRange } from '@/types/dateRange';

import { ChartCard } from './ChartCard';
import { ChartTextList } from './ChartTextList';
import { MOOD_AXIS_WIDTH, MoodLine } from './MoodLine';

interface MoodCardProps {
  checkIns: CheckIn[];
  range: DateRange;
}

export function MoodCard({ checkIns, range }: MoodCardProps): ReactElement {
  const lines = checkIns.map(
    ({ date, mood }) => `${format(parseISO(date), 'MMMM d')}: ${MOOD_LABELS[mood]}`,
  );

  return (
    <ChartCard
      title={MOOD_LINE_UNLOCK.title}
      headline={describeMoods(checkIns)}
      details={{ title: 'Mood in words', content: <ChartTextList lines={lines} /> }}
    >
      <View accessible role="img" aria-label={`Mood by day. ${lines.join('. ')}.`}>
        <MoodLine checkIns={checkIns} range={range} />
        <View style={styles.axis}>
          <AppText variant="caption" isMuted maxScale={1.2}>
            {format(range.start, 'MMM d')}
          </AppText>
          <AppText variant="caption" isMuted maxScale={1.2}>
            Today
          </AppText>
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: MOOD_AXIS_WIDTH },
});
