import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RingedCircle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { Selectable } from '@/components/ui/Selectable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { GROUNDING_SENSES } from '@/content/grounding';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import { getItemAt } from '@/utils/arrays';

import { StepHeading } from './StepHeading';

interface GroundingGuideProps {
  senseIndex: number;
  onSelectSense: (senseIndex: number) => void;
}

export function GroundingGuide({ senseIndex, onSelectSense }: GroundingGuideProps): ReactElement {
  const theme = useTheme();
  const circleSize = useIsShortScreen() ? 150 : 260;
  const currentSense = getItemAt(GROUNDING_SENSES, senseIndex);

  return (
    <>
      <StepHeading title={currentSense.title} subtitle={currentSense.hint} />
      <View style={styles.content}>
        <RingedCircle size={circleSize} color={theme.primary}>
          <Icon name={currentSense.icon} size={circleSize / 4} color={theme.onPrimary} />
        </RingedCircle>
        <View role="radiogroup" aria-label="Sense" style={styles.senses}>
          {GROUNDING_SENSES.map(({ name, count, icon }, index) => {
            const isSelected = index === senseIndex;
            const color = isSelected ? theme.onPrimary : theme.text;
            return (
              <Selectable
                key={name}
                label={`${name} ${count}`}
                isSelected={isSelected}
                onPress={() => onSelectSense(index)}
                style={[
                  styles.sense,
                  {
                    backgroundColor: isSelected ? theme.primary : theme.surface,
                    borderColor: theme.border,
                  },
                ]}
              >
                <Icon name={icon} size={18} color={color} />
                <AppText variant="smallStrong" color={color} maxScale={1.3}>
                  {count}
                </AppText>
              </Selectable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: SPACING.gap },
  senses: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: 6 },
  sense: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: 72,
    height: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
