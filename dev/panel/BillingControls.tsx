import type { FakeBilling } from '../fakes/billing';

export function BillingControls(_props: { billing: FakeBilling }): null {
  return null;
}
