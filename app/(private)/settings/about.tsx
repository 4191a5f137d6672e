import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { Disclaimer } from '@/components/profile/Disclaimer';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { version } from '@/package.json';

export default function AboutScreen(): ReactElement {
  return (
    <Screen header={<Header title="About" />}>
      <View style={styles.identity}>
        <CalmSeaArt size={112} />
        <AppText variant="title">Leeward</AppText>
        <AppText variant="small" isMuted isCentered>
          Version {version} · No ads, and no sale of data
        </AppText>
      </View>
      <Disclaimer />
      <ListCard>
        <ListRow title="Crisis lines" onPress={() => router.navigate('/crisis')} />
        <ListRow title="Privacy policy" onPress={() => router.navigate('/legal/privacy')} />
        <ListRow title="Terms of use" onPress={() => router.navigate('/legal/terms')} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.tiny, paddingVertical: SPACING.small },
});
