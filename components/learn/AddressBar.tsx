import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { formatHost } from '@/domain/webPage';

const PROGRESS_HEIGHT = 3;

interface AddressBarProps {
  url: string;
  /** From 0 to 1. The progress bar is hidden at 1. */
  progress: number;
}

export function AddressBar({ url, progress }: AddressBarProps): ReactElement {
  return (
    <>
      <View style={styles.address}>
        <Icon name="lock-closed" size={14} />
        <AppText
          variant="smallStrong"
          isMuted
          maxScale={FIXED_BAR_MAX_SCALE}
          numberOfLines={1}
          // The end of a host identifies its owner.
          ellipsizeMode="head"
          style={styles.host}
        >
          {formatHost(url)}
        </AppText>
      </View>
      <View style={styles.progress}>
        {progress < 1 ? (
          <ProgressBar label="Loading the page" value={progress} height={PROGRESS_HEIGHT} />
        ) : (
          <Divider />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  address: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.small,
  },
  host: { flexShrink: 1 },
  progress: { height: PROGRESS_HEIGHT, justifyContent: 'flex-end' },
});
