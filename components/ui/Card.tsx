import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { TintName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  tint?: TintName;
}

export function Card({ tint, style, ...viewProps }: CardProps): ReactElement {
  const theme = useTheme();
  const colors = tint
    ? { backgroundColor: theme.tints[tint].background, borderColor: 'transparent' }
    : { backgroundColor: theme.surface, borderColor: theme.border };
  return <View style={[styles.card, colors, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  const theme = useTheme();
  return <View style={[styles.divider, { backgroundColor: theme.border }]} />;
}

export function DividedRows({ children }: PropsWithChildren): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 ? <Divider /> : null}
        {row}
      </Fragment>
    ));
}

/** A card of ListRow children with dividers between them. */
export function ListCard({ tint, children }: Pick<CardProps, 'tint' | 'children'>): ReactElement {
  return (
    <Card tint={tint} style={styles.listCard}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, gap: SPACING.small, borderWidth: 1, borderRadius: RADIUS.card },
  listCard: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
