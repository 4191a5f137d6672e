import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelChoice } from './PanelControls';
import { NETWORK_MODES, STORAGE_MODES, type FaultStore } from '../fakes/faults';

interface FaultControlsProps {
  faults: FaultStore;
}

export function FaultControls({ faults }: FaultControlsProps): ReactElement {
  const modes = useStore(faults);
  return (
    <>
      <PanelChoice
        label="Network"
        options={NETWORK_MODES}
        value={modes.network}
        onChange={(network) => faults.setState({ network })}
      />
      <PanelChoice
        label="Database"
        options={STORAGE_MODES}
        value={modes.database}
        onChange={(database) => faults.setState({ database })}
      />
      <PanelChoice
        label="Key-value storage"
        options={STORAGE_MODES}
        value={modes.keyValueStorage}
        onChange={(keyValueStorage) => faults.setState({ keyValueStorage })}
      />
    </>
  );
}
