import { STORES } from '@/content/subscription';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription(): () => Promise<void> {
  const { billing, linkOpener } = useServices();
  const showSnackbar = useSnackbar();
  const { name, managementUrl } = STORES[billing.storeId];

  return useAsyncAction(
    () => linkOpener.openUrl(managementUrl),
    () => showSnackbar(`That didn’t open. Look under Subscriptions in ${name}.`),
  ).run;
}
