import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelChoice } from './PanelControls';
import type { FakeDevice } from '../fakes/device';

interface DeviceControlsProps {
  device: FakeDevice;
}

export function DeviceControls({ device: { state } }: DeviceControlsProps): ReactElement {
  const settings = useStore(state);
  return (
    <>
      <PanelChoice
        label="System font scale"
        options={[1, 1.5, 2]}
        value={settings.fontScale}
        onChange={(fontScale) => state.setState({ fontScale })}
      />
      <PanelChoice
        label="Screen reader"
        options={[false, true]}
        value={settings.isScreenReaderEnabled}
        onChange={(isScreenReaderEnabled) => state.setState({ isScreenReaderEnabled })}
      />
      <PanelChoice
        label="Biometrics or passcode"
        options={['success', 'failure', 'unavailable'] as const}
        value={settings.authenticationResult}
        onChange={(authenticationResult) => state.setState({ authenticationResult })}
      />
    </>
  );
}
