import type { WebPageViewProps } from '@/types/webPage';

export function FakeWebPageView(_props: WebPageViewProps): null {
  return null;
}
