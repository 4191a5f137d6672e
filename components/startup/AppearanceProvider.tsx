import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/colors';
import { TEXT_SIZE_SCALES } from '@/constants/fonts';
import { useAppStore } from '@/hooks/useAppStore';
import { TextScaleContext } from '@/hooks/useTextStyle';
import { ThemeContext } from '@/hooks/useTheme';

export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance, textSize } = useAppStore('preferences', (state) => state.preferences);
  const fontScale = useAppStore('runtime', (state) => state.systemSettings.fontScale);
  const systemScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <TextScaleContext value={fontScale * TEXT_SIZE_SCALES[textSize]}>{children}</TextScaleContext>
    </ThemeContext>
  );
}
