import type { DeviceSearch } from '@abt/engine';
import { useEffect, useState } from 'react';
import { useEngine } from '../../data/engine';

/** Searches while mounted. Pause it to connect, which a running scan disturbs on Android. */
export function useDeviceSearch({ paused }: { paused: boolean }) {
  const { devices } = useEngine();
  const [search, setSearch] = useState<DeviceSearch>({ phase: 'asking', found: [] });
  const [round, setRound] = useState(0);
  useEffect(() => (paused ? undefined : devices.search(setSearch)), [devices, paused, round]);
  return { ...search, again: () => setRound(round + 1) };
}
