import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? theme.textMuted} aria-hidden />;
}
