import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProfileAnswerList } from '@/components/profile/ProfileAnswerList';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function ProfileScreen(): ReactElement {
  return (
    <Screen header={<Header title="Your profile" />}>
      <AppText isMuted>Your answers shape what Leeward suggests. They stay on this phone.</AppText>
      <ProfileAnswerList onSelect={(field) => router.navigate(`/settings/profile/${field}`)} />
    </Screen>
  );
}
