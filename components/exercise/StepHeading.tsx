import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { SPACING } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

interface StepHeadingProps {
  title: string;
  subtitle?: string;
}

export function StepHeading({ title, subtitle }: StepHeadingProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={isShortScreen ? undefined : styles.spacious}>
      <FocusedHeading variant={isShortScreen ? 'title' : 'display'} maxScale={1.25} isCentered>
        {title}
      </FocusedHeading>
      {subtitle ? (
        <AppText variant={isShortScreen ? 'body' : 'article'} maxScale={1.6} isMuted isCentered>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  spacious: { gap: 6, paddingVertical: SPACING.gap, paddingHorizontal: SPACING.small },
});
