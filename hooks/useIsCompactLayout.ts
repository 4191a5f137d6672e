import { useIsShortScreen } from './useIsShortScreen';
import { useIsLargeText } from './useTextStyle';

/** Returns true when artwork should give its space to text: on a short screen or with large text. */
export function useIsCompactLayout(): boolean {
  const isShortScreen = useIsShortScreen();
  return useIsLargeText() || isShortScreen;
}
