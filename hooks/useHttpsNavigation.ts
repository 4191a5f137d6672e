import { useState } from 'react';

import { isHttpsUrl, upgradeToHttps } from '@/domain/webPage';
import type { WebPageViewProps } from '@/types/webPage';

interface LoadRequest {
  url: string;
  /** Absent on Android. */
  isTopFrame?: boolean;
}

interface HttpsNavigation {
  /** The address that the web view must load. */
  requestedUrl: string;
  openUrl: (url: string) => void;
  /** Returns true when the web view may start the load. */
  handleLoadRequest: (request: LoadRequest) => boolean;
  handleNavigation: (request: LoadRequest) => void;
}

/** Keeps a web view on https. A DOI can redirect to an http address, so http is upgraded. */
export function useHttpsNavigation({
  url: initialUrl,
  onUrlChange,
  onFailure,
}: Omit<WebPageViewProps, 'onProgress'>): HttpsNavigation {
  const [requestedUrl, setRequestedUrl] = useState(initialUrl);
  // The web view does not pass its first address to handleLoadRequest on Android.
  if (!isHttpsUrl(initialUrl)) {
    throw new RangeError(`url must start with https://, got ${initialUrl}`);
  }

  function openUrl(url: string): void {
    setRequestedUrl(upgradeToHttps(url) ?? requestedUrl);
  }

  return {
    requestedUrl,
    openUrl,

    handleLoadRequest({ url, isTopFrame = true }) {
      if (isHttpsUrl(url)) {
        return true;
      }
      if (!isTopFrame) {
        // An inline frame (about:blank, about:srcdoc) makes no request.
        return url.startsWith('about:');
      }
      if (upgradeToHttps(url) === requestedUrl) {
        onFailure('insecure');
      } else {
        openUrl(url);
      }
      return false;
    },

    // Android starts a load unchecked when handleLoadRequest takes over 250 ms to answer.
    handleNavigation({ url }) {
      if (isHttpsUrl(url)) {
        onUrlChange(url);
      } else {
        openUrl(url);
      }
    },
  };
}
