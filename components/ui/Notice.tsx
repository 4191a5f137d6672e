import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tint?: 'amber' | 'blue' | 'green';
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tint = 'blue',
}: NoticeProps): ReactElement {
  const color = useTheme().tints[tint].text;
  return (
    <Card tint={tint} style={styles.card}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="small" color={color} maxScale={1.6} style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

interface ErrorNoticeProps {
  message?: string;
}

/** A failure beside the control that caused it. Screen readers announce it. */
export function ErrorNotice({
  message = 'That didn’t save. What you entered is still here, so you can try again.',
}: ErrorNoticeProps): ReactElement {
  const { screenReader } = useServices();
  useEffect(() => screenReader.announce(message), [message, screenReader]);
  return <Notice message={message} icon="alert-circle-outline" tint="amber" />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.gap },
  message: { flex: 1 },
});
