import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, DividedRows } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import { SAFETY_PLAN_CONTENT } from '@/content/safetyPlan';
import { useTheme } from '@/hooks/useTheme';
import type { SafetyPlanItem, SafetyPlanPart } from '@/types/safetyPlan';

import { CallButton } from './CallButton';

interface PartCardProps {
  part: SafetyPlanPart;
  items: SafetyPlanItem[];
}

export function PartCard({ part, items }: PartCardProps): ReactElement {
  const theme = useTheme();
  const { label, icon, tint } = SAFETY_PLAN_CONTENT[part];

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tint={tint} size={36} />
        <AppText
          variant="smallStrong"
          role="heading"
          color={theme.tints[tint].text}
          style={styles.title}
        >
          {label}
        </AppText>
        <IconButton
          label={`Edit: ${label}`}
          icon="create-outline"
          variant="plain"
          onPress={() => router.navigate(`/safety-plan/${part}`)}
        />
      </View>
      <DividedRows>
        {items.map(({ id, text, phoneNumber }) => (
          <View key={id} style={styles.item}>
            <AppText variant="quote">{text}</AppText>
            {phoneNumber === null ? null : <CallButton name={text} phoneNumber={phoneNumber} />}
          </View>
        ))}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: -SPACING.tiny,
    marginRight: -SPACING.small,
  },
  title: { flex: 1 },
  item: { gap: SPACING.small },
});
