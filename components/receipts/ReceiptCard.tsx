import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Circle } from '@/components/ui/Circle';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { RECEIPT_KIND_CONTENT } from '@/content/receipts';
import { formatReceiptText } from '@/domain/receipt';
import { useNow } from '@/hooks/useNow';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useTheme } from '@/hooks/useTheme';
import type { Receipt } from '@/types/receipt';
import { formatMonthDay } from '@/utils/dates';
import { isWithinLimit } from '@/utils/text';

import { ReceiptPhoto } from './ReceiptPhoto';

const ZIGZAG_COUNT = 18;
const ZIGZAG_PATH = `M0 0v1${'l8 8l8-8'.repeat(ZIGZAG_COUNT)}V0z`;
const ZIGZAG_VIEW_BOX = `0 0 ${ZIGZAG_COUNT * 16} 9`;

interface ReceiptCardProps {
  receipt: Receipt;
}

/** The whole receipt, drawn with the torn edge of a paper one. */
export function ReceiptCard({ receipt }: ReceiptCardProps): ReactElement {
  const { label, icon, tint } = RECEIPT_KIND_CONTENT[receipt.kind];
  const theme = useTheme();
  const now = useNow();
  const photoUri = usePhotoUri(receipt.photoUri);
  const colors = theme.tints[tint];
  const isShort = isWithinLimit(receipt.text, TEXT_LIMITS.line);

  return (
    <View style={styles.container}>
      <Card tint={tint} style={styles.card}>
        <View style={styles.caption}>
          <Circle size={48} color={theme.surface}>
            <Icon name={icon} size={24} color={colors.text} />
          </Circle>
          <AppText variant="caption" color={colors.text} isCentered>
            {label} · {formatMonthDay(new Date(receipt.createdAt), now)}
          </AppText>
        </View>
        <FocusedHeading variant={isShort ? 'title' : 'quote'} isCentered={isShort}>
          {formatReceiptText(receipt)}
        </FocusedHeading>
        {photoUri ? <ReceiptPhoto uri={photoUri} variant="full" /> : null}
        {receipt.photoUri !== null && photoUri === null ? (
          <AppText variant="small" color={colors.text} isCentered>
            Its photo isn’t on this phone.
          </AppText>
        ) : null}
      </Card>
      <Svg
        width="100%"
        height={10}
        viewBox={ZIGZAG_VIEW_BOX}
        preserveAspectRatio="none"
        style={styles.zigzag}
        aria-hidden
      >
        <Path d={ZIGZAG_PATH} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  card: {
    gap: SPACING.card,
    paddingVertical: SPACING.section,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  caption: { alignItems: 'center', gap: SPACING.small },
  // The overlap hides the seam at fractional pixel positions.
  zigzag: { marginTop: -1 },
});
