import type { StoreApi } from 'zustand';

/** A service with JSON-serializable state that tests and the dev panel read and set. */
export type Fake<Service, State> = Service & { state: StoreApi<State> };
