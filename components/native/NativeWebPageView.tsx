import type { WebPageViewProps } from '@/types/webPage';

export function NativeWebPageView(_props: WebPageViewProps): null {
  return null;
}
