import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { Touchable } from './Touchable';

export interface SelectionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

interface SelectableProps extends SelectionProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The unstyled base of every choice: its role, name, checked state and haptic. */
export function Selectable({
  label,
  isSelected,
  onPress,
  role = 'radio',
  style,
  children,
}: SelectableProps): ReactElement {
  const playHaptic = useHaptics();

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={style}
    >
      {children}
    </Touchable>
  );
}
