import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { CrisisLinesButton } from '@/components/crisis/CrisisLinesButton';
import { TopLevelHeader } from '@/components/ui/TopLevelHeader';
import { useNow } from '@/hooks/useNow';

import { HomeSosButton } from './HomeSosButton';

function getGreeting(hour: number): string {
  if (hour < 5) {
    return 'Hello there';
  }
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const now = useNow();
  return (
    <TopLevelHeader
      title={getGreeting(now.getHours())}
      subtitle={format(now, 'EEEE, MMMM d')}
      action={<CrisisLinesButton />}
    >
      <HomeSosButton />
    </TopLevelHeader>
  );
}
