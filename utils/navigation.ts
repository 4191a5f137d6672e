import { router } from 'expo-router';

export function openSos(): void {
  router.navigate('/sos');
}

/** Opens Home when there is no history, as after a cold start from a link. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
