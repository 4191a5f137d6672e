import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { StoresContext } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { createStores } from '@/stores/createStores';
import { startStores } from '@/stores/startStores';

export function StoresProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [stores, setStores] = useState(() => createStores(services));
  const contextValue = useMemo(
    () => ({ stores, rebuildStores: () => setStores(createStores(services)) }),
    [services, stores],
  );

  useEffect(() => startStores(stores), [stores]);

  return <StoresContext value={contextValue}>{children}</StoresContext>;
}
