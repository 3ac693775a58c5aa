import { createListeners, type Fetch } from '@abt/engine';
import type { Surroundings } from '../surroundings';

/** The real network, behind an airplane mode. */
export function createSimulatedNetwork(storage: Surroundings['storage'], realFetch: Fetch) {
  const listeners = createListeners<() => void>();
  const isInAirplaneMode = () => storage.getItem('airplaneMode') === 'true';
  const fetch: Fetch = (url, request) =>
    isInAirplaneMode()
      ? Promise.reject(new TypeError('Network request failed'))
      : realFetch(url, request);

  return {
    fetch,
    isOnline: () => Promise.resolve(!isInAirplaneMode()),
    onChange: listeners.add,
    isInAirplaneMode,
    setAirplaneMode: (isOn: boolean) => {
      storage.setItem('airplaneMode', String(isOn));
      for (const listener of listeners.all()) listener();
    },
  };
}
