import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconArt } from '@/components/art/AppIconArt';
import { RADIUS } from '@/constants/layout';

export function PlusIcon(): ReactElement {
  return (
    <View style={styles.frame}>
      <AppIconArt size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
});
