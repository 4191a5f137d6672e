import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import { classifyLoadError } from '@/domain/webPage';
import { useHttpsNavigation } from '@/hooks/useHttpsNavigation';
import type { WebPageViewProps } from '@/types/webPage';

export function NativeWebPageView({
  url,
  onProgress,
  onUrlChange,
  onFailure,
}: WebPageViewProps): ReactElement {
  const navigation = useHttpsNavigation({ url, onUrlChange, onFailure });

  return (
    <WebView
      source={{ uri: navigation.requestedUrl }}
      incognito
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      // A URL outside originWhitelist goes to the system without reaching handleLoadRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={navigation.handleLoadRequest}
      onNavigationStateChange={navigation.handleNavigation}
      onOpenWindow={({ nativeEvent }) => navigation.openUrl(nativeEvent.targetUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) => onFailure(classifyLoadError(nativeEvent.code))}
      onRenderProcessGone={() => onFailure('unavailable')}
      onContentProcessDidTerminate={() => onFailure('unavailable')}
    />
  );
}
