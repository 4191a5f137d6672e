import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { formatRemainingTime } from '@/domain/draftText';
import {
  formatCountdown,
  getElapsedRatio,
  getRemainingMs,
  type DraftTimer,
} from '@/domain/draftTimer';
import { useTheme } from '@/hooks/useTheme';

interface CountdownRingProps {
  timer: DraftTimer;
  now: Date;
}

export function CountdownRing({ timer, now }: CountdownRingProps): ReactElement {
  const theme = useTheme();

  return (
    <View role="img" aria-label={formatRemainingTime(timer, now)}>
      <ProgressRing ratio={getElapsedRatio(timer, now)} size={52} color={theme.tints.purple.fill}>
        <AppText variant="caption" maxScale={1.1}>
          {formatCountdown(getRemainingMs(timer, now))}
        </AppText>
      </ProgressRing>
    </View>
  );
}
