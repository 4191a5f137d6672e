import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelActions, PanelChoice } from './PanelControls';
import { PURCHASE_MODES, STORE_MODES, type FakeBilling } from '../fakes/billing';

interface BillingControlsProps {
  billing: FakeBilling;
}

export function BillingControls({ billing }: BillingControlsProps): ReactElement {
  const { storeMode, purchaseMode } = useStore(billing.state);

  function runCommand(command: () => void): void {
    command();
    billing.emitUpdate();
  }

  return (
    <>
      <PanelActions
        label="Subscription"
        actions={{
          'Start trial': () => runCommand(billing.startTrial),
          Cancel: () => runCommand(billing.cancelSubscription),
          Expire: () => runCommand(billing.expireSubscription),
          'Fail renewal': () => runCommand(billing.failRenewal),
          'Approve pending': billing.approvePendingPurchase,
        }}
      />
      <PanelChoice
        label="Store"
        options={STORE_MODES}
        value={storeMode}
        onChange={(mode) => billing.state.setState({ storeMode: mode })}
      />
      <PanelChoice
        label="Next purchase"
        options={PURCHASE_MODES}
        value={purchaseMode}
        onChange={(mode) => billing.state.setState({ purchaseMode: mode })}
      />
    </>
  );
}
