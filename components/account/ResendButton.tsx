import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { SECOND_MS } from '@/constants/time';
import { formatDelay } from '@/domain/signIn';
import { useServices } from '@/hooks/useServices';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface ResendButtonProps {
  resendAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Shows a countdown until resendAtMs, then the button. */
export function ResendButton({ resendAtMs, isLoading, onPress }: ResendButtonProps): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const remainingSeconds = Math.ceil((resendAtMs - now.getTime()) / SECOND_MS);
  const canResend = remainingSeconds <= 0;

  useEffect(() => {
    if (canResend) {
      return undefined;
    }
    const intervalId = setInterval(() => setNow(clock.getNow()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [canResend, clock]);

  if (canResend) {
    return (
      <Button
        label="Email me a new code"
        variant="link"
        icon="refresh"
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <AppText variant="small" isMuted isCentered>
        You can ask for a new code in {formatDelay(remainingSeconds)}.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
