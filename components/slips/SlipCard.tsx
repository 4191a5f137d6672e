import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TintName } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { SLIP_PREFIX } from '@/content/permissionSlips';
import { formatUsedCount } from '@/domain/permissionSlip';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useTheme } from '@/hooks/useTheme';
import type { PermissionSlip } from '@/types/permissionSlip';

const NOTCH_RADIUS = 9;

interface SlipCardProps {
  slip: PermissionSlip;
  tint: TintName;
}

function PerforatedDivider(): ReactElement {
  const color = useTheme().background;

  return (
    <Svg width="100%" height={2 * NOTCH_RADIUS} aria-hidden>
      <Line
        x1={0}
        x2="100%"
        y1={NOTCH_RADIUS}
        y2={NOTCH_RADIUS}
        stroke={color}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Circle cx={0} cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={color} />
      <Circle cx="100%" cy={NOTCH_RADIUS} r={NOTCH_RADIUS} fill={color} />
    </Svg>
  );
}

export function SlipCard({ slip, tint }: SlipCardProps): ReactElement {
  const colors = useTheme().tints[tint];
  const { screenReader } = useServices();
  const canEdit = useAccess('editCollectionItem');
  const recordUse = useAppStore('permissionSlip', (state) => state.recordUse);
  const playHaptic = useHaptics();
  const showSnackbar = useSnackbar();

  const usage = useAsyncAction(
    async () => {
      await recordUse(slip.id);
      playHaptic('success');
      screenReader.announce(formatUsedCount(slip.usedCount + 1));
    },
    () => showSnackbar('That didn’t save. You can try again.'),
  );

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <Touchable onPress={() => router.navigate(`/slips/${slip.id}`)} style={styles.body}>
        <View style={styles.captionRow}>
          <AppText variant="caption" color={colors.text} style={styles.fill}>
            {SLIP_PREFIX}
          </AppText>
          <Icon name="ellipsis-horizontal" size={18} color={colors.text} />
        </View>
        <AppText variant="quote">{slip.text}</AppText>
      </Touchable>
      <PerforatedDivider />
      <View style={styles.footer}>
        <AppText variant="smallStrong" color={colors.text} style={styles.fill}>
          {formatUsedCount(slip.usedCount)}
        </AppText>
        {canEdit ? (
          <Button
            label="Used it"
            accessibilityLabel={`Used it: ${slip.text}`}
            icon="checkmark"
            variant="secondary"
            isCompact
            onPress={usage.run}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.gap, borderRadius: RADIUS.card },
  body: {
    gap: 6,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.tiny,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: SPACING.page,
    paddingRight: SPACING.gap,
    paddingBottom: 10,
  },
  fill: { flex: 1 },
});
