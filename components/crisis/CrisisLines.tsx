import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FeatureTile, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { HELPLINE_DIRECTORY } from '@/content/crisisLines';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { CrisisRegion } from '@/types/crisis';

import { CrisisLineCard } from './CrisisLineCard';

interface CrisisLinesProps {
  region: CrisisRegion | null;
  onChangeRegion: () => void;
}

export function CrisisLines({ region, onChangeRegion }: CrisisLinesProps): ReactElement {
  const { linkOpener } = useServices();
  const hasProfile = useAppStore('profile', (state) => state.profile !== null);
  const openDirectory = useAsyncAction(() => linkOpener.openUrl(HELPLINE_DIRECTORY.url));

  return (
    <>
      {region === null ? (
        <>
          <Notice
            tint="amber"
            icon="medkit-outline"
            message="In immediate danger, call your local emergency number or go to the nearest emergency room."
          />
          <Button label="Choose my region" icon="location-outline" onPress={onChangeRegion} />
        </>
      ) : (
        <>
          <View style={styles.regionRow}>
            <AppText variant="small" isMuted maxScale={1.4} style={styles.regionName}>
              Showing {region.name}
            </AppText>
            <Button
              label="Change"
              accessibilityLabel="Change region"
              variant="link"
              isCompact
              onPress={onChangeRegion}
            />
          </View>
          {region.lines.map(({ name, hours, contacts, url }, index) => (
            <CrisisLineCard
              key={name}
              name={name}
              description={hours}
              contacts={contacts}
              url={url}
              isPrimary={index === 0}
            />
          ))}
          <CrisisLineCard
            name="In immediate danger"
            description="Emergency services"
            contacts={[{ channel: 'call', number: region.emergencyNumber }]}
          />
        </>
      )}
      <ListCard>
        {hasProfile ? (
          <ListRow
            title="My safety plan"
            subtitle="Your steps and your people"
            leading={<FeatureTile name="safety" />}
            onPress={() => router.push('/safety-plan')}
          />
        ) : null}
        <ListRow
          title={HELPLINE_DIRECTORY.name}
          subtitle="More countries at findahelpline.com"
          leading={<IconTile icon="globe-outline" tint="blue" />}
          onPress={openDirectory.run}
        />
      </ListCard>
      {openDirectory.hasFailed ? (
        <ErrorNotice message="The link didn’t open. You can type findahelpline.com into any browser." />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  regionRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -10 },
  regionName: { flex: 1 },
});
