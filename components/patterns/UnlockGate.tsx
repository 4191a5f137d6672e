import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useAccess } from '@/hooks/useAccess';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { formatCount } from '@/utils/text';

const ENTRY_UNIT = { singular: 'entry', plural: 'entries' };

interface UnlockGateProps {
  title: string;
  description: string;
  icon: ReactNode;
  count: number;
  requiredCount: number;
  unit?: { singular: string; plural: string };
  children: ReactElement;
}

/** Renders children once count reaches requiredCount and the plan allows it; else a locked card. */
export function UnlockGate({
  title,
  description,
  icon,
  count,
  requiredCount,
  unit = ENTRY_UNIT,
  children,
}: UnlockGateProps): ReactElement {
  const canViewPatterns = useAccess('viewPatterns');
  const isLargeText = useIsLargeText();
  const progressCount = Math.min(count, requiredCount);
  const remainingCount = requiredCount - progressCount;

  if (remainingCount === 0 && canViewPatterns) {
    return children;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {isLargeText ? null : icon}
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="small" isMuted>
            {description}
          </AppText>
        </View>
        <Icon name="lock-closed-outline" size={20} />
      </View>
      <ProgressBar
        label={`${title}: ${progressCount} of ${requiredCount} ${unit.plural}`}
        value={progressCount}
        segmentCount={requiredCount}
        height={8}
      />
      <AppText variant="smallStrong">
        {remainingCount > 0
          ? `${formatCount(remainingCount, `more ${unit.singular}`, `more ${unit.plural}`)} to unlock`
          : 'Ready to see with Leeward Plus'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
