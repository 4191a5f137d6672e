import type { WebPageFailure } from '@/types/webPage';

const HTTP_SCHEME_PATTERN = /^http:\/\//i;

const OFFLINE_ERROR_CODES = [
  -1009, // NSURLErrorNotConnectedToInternet
  -1005, // NSURLErrorNetworkConnectionLost
  -1020, // NSURLErrorDataNotAllowed
  -2, // WebViewClient.ERROR_HOST_LOOKUP, which Android also reports without a network
];

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

/** Returns the https form of an http or https url, and null for any other scheme. */
export function upgradeToHttps(url: string): string | null {
  const upgradedUrl = url.replace(HTTP_SCHEME_PATTERN, 'https://');
  return isHttpsUrl(upgradedUrl) ? upgradedUrl : null;
}

export function formatHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function classifyLoadError(errorCode: number): WebPageFailure {
  return OFFLINE_ERROR_CODES.includes(errorCode) ? 'offline' : 'unavailable';
}
