import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

import { Circle } from './Circle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** "header" suits the navy header and exercises; "plain" suits a page or a card. */
  variant?: 'header' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'header',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const isOnHeader = variant === 'header';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{ opacity: isDisabled ? 0.35 : 1 }}
    >
      <Circle size={MIN_TARGET_SIZE} color={isOnHeader ? theme.headerControl : 'transparent'}>
        <Icon name={icon} color={isOnHeader ? theme.onHeader : theme.textMuted} />
      </Circle>
    </Touchable>
  );
}
