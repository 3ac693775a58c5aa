import { DAY_MS, type Instant, type Span } from '@abt/core';
import { HEALTH_TYPES, type HealthStore, type HealthType } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import type { Contents } from './contents';

export interface StoreSettings {
  platform: HealthStore['name'];
  isInstalled: boolean;
  /** What the user allows, in the dialog or later in the store's settings. */
  allowed: readonly HealthType[];
  allowsHistory: boolean;
  allowsBackground: boolean;
  asked: readonly HealthType[];
  firstAskedAt: Instant | null;
  isLocked: boolean;
  isFailing: boolean;
  isSlow: boolean;
}

const KEY = 'healthStoreSettings';
const SLOW_MS = 60;
const DEFAULTS: StoreSettings = {
  platform: 'healthConnect',
  isInstalled: true,
  allowed: HEALTH_TYPES,
  allowsHistory: true,
  allowsBackground: true,
  asked: [],
  firstAskedAt: null,
  isLocked: false,
  isFailing: false,
  isSlow: false,
};

/** What both simulated stores share: permissions, faults and the list of reads. */
export function createStoreSystem({ storage, clock, appState }: Surroundings, contents: Contents) {
  let settings = { ...DEFAULTS, ...(JSON.parse(storage.getItem(KEY) ?? '{}') as object) };
  const reads: { call: string; type: HealthType }[] = [];
  const hooks: { beforeRead?: (read: (typeof reads)[number]) => unknown } = {};

  function configure(changes: Partial<StoreSettings>) {
    settings = { ...settings, ...changes };
    storage.setItem(KEY, JSON.stringify(settings));
  }
  const readableFrom = () =>
    settings.allowsHistory ? -Infinity : (settings.firstAskedAt ?? clock.now()) - 30 * DAY_MS;

  return {
    clock,
    appState,
    contents,
    reads,
    hooks,
    configure,
    readableFrom,
    settings: () => settings,
    isGranted: (type: HealthType) =>
      settings.asked.includes(type) && settings.allowed.includes(type),
    readable: (type: HealthType, { start, end }: Span) =>
      contents.within(type, { start: Math.max(start, readableFrom()), end }),

    ask: (types: readonly HealthType[]) =>
      configure({
        asked: [...new Set([...settings.asked, ...types])],
        firstAskedAt: settings.firstAskedAt ?? clock.now(),
      }),

    async beginRead(call: string, type: HealthType) {
      reads.push({ call, type });
      await hooks.beforeRead?.({ call, type });
      if (settings.isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    },
  };
}

export type StoreSystem = ReturnType<typeof createStoreSystem>;
