import { useState, type ReactElement } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { classifyLoadError, isHttpsUrl, upgradeToHttps } from '@/domain/webPage';
import type { WebPageViewProps } from '@/types/webPage';

interface LoadRequest {
  url: string;
  /** Absent on Android. */
  isTopFrame?: boolean;
}

export function NativeWebPageView({
  url: initialUrl,
  onProgress,
  onUrlChange,
  onFailure,
}: WebPageViewProps): ReactElement {
  const [requestedUrl, setRequestedUrl] = useState(initialUrl);

  // A DOI can redirect to its publisher's http address, so http is upgraded instead of refused.
  function loadOverHttps(url: string): void {
    const httpsUrl = upgradeToHttps(url);
    if (httpsUrl === requestedUrl && !isHttpsUrl(url)) {
      onFailure('insecure');
    } else if (httpsUrl !== null) {
      setRequestedUrl(httpsUrl);
    }
  }

  function handleLoadRequest({ url, isTopFrame = true }: LoadRequest): boolean {
    if (isHttpsUrl(url)) {
      return true;
    }
    if (isTopFrame) {
      loadOverHttps(url);
      return false;
    }
    // An inline frame (about:blank, about:srcdoc) makes no request.
    return url.startsWith('about:');
  }

  // Android starts a load unchecked when handleLoadRequest takes over 250 ms to answer.
  function handleNavigation({ url }: WebViewNavigation): void {
    if (isHttpsUrl(url)) {
      onUrlChange(url);
    } else {
      setRequestedUrl(upgradeToHttps(url) ?? requestedUrl);
    }
  }

  return (
    <WebView
      source={{ uri: requestedUrl }}
      incognito
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      // A URL outside originWhitelist goes to the system without reaching handleLoadRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onNavigationStateChange={handleNavigation}
      onOpenWindow={({ nativeEvent }) => loadOverHttps(nativeEvent.targetUrl)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) => onFailure(classifyLoadError(nativeEvent.code))}
      onRenderProcessGone={() => onFailure('unavailable')}
      onContentProcessDidTerminate={() => onFailure('unavailable')}
    />
  );
}
