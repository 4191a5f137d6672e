import type { ReactElement } from 'react';

import { BackupOfferCard } from '@/components/backup/BackupOfferCard';
import { CheckInCard } from '@/components/checkIn/CheckInCard';
import { StreakCard } from '@/components/checkIn/StreakCard';
import { FollowUpCard } from '@/components/followUp/FollowUpCard';
import { UnsavedFearCard } from '@/components/followUp/UnsavedFearCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { ShortcutTiles } from '@/components/home/ShortcutTiles';
import { FollowUpNotificationOffer } from '@/components/notifications/FollowUpNotificationOffer';
import { HomeReceiptCard } from '@/components/receipts/HomeReceiptCard';
import { TrialReminderCard } from '@/components/subscription/TrialReminderCard';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreen(): ReactElement {
  return (
    <Screen header={<HomeHeader />}>
      <TrialReminderCard />
      <CheckInCard />
      <ShortcutTiles />
      <FollowUpCard />
      <UnsavedFearCard />
      <FollowUpNotificationOffer />
      <StreakCard />
      <HomeReceiptCard />
      <BackupOfferCard />
    </Screen>
  );
}
