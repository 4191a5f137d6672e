import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RingedCircle } from '@/components/ui/Circle';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Icon } from '@/components/ui/Icon';
import type { TintName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

interface StatusHeadingProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
}

export function StatusHeading({ icon, tint, title, message }: StatusHeadingProps): ReactElement {
  const colors = useTheme().tints[tint];
  const size = useIsShortScreen() ? 72 : 108;
  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <RingedCircle size={size} color={colors.text}>
          <Icon name={icon} size={size / 4} color={colors.background} />
        </RingedCircle>
      </View>
      <FocusedHeading variant="title" isCentered>
        {title}
      </FocusedHeading>
      <AppText isMuted isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small, paddingBottom: SPACING.small },
  emblem: { alignItems: 'center' },
});
