import type { Fakes } from './fakes/createFakes';

declare global {
  interface Window {
    /** Lets browser tests, screenshots and benchmarks control the preview. */
    leewardFakes: Fakes;
  }
}
