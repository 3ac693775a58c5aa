import type { Instant, ReportedStage, Span } from '@abt/core';

export const HEALTH_TYPES = [
  'steps',
  'sleep',
  'weight',
  'bodyFat',
  'pressure',
  'heartRate',
] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

/** Too dense to read one by one, and written twice by phone and watch: the store sums them up. */
export type DailyType = 'steps' | 'heartRate';
export type SampleType = Exclude<HealthType, DailyType>;

export const isDailyType = (type: HealthType) => type === 'steps' || type === 'heartRate';

/** What is older was stamped by a clock that nobody had set. */
export const HISTORY_START: Instant = Date.UTC(1980, 0);

export interface StoreRecord extends Span {
  /** The store's own id. */
  id: string;
  /** The app or device that wrote it. */
  writer: string;
  /** Null where the store does not know the zone. */
  startOffsetMin: number | null;
  endOffsetMin: number | null;
}

interface SampleValues {
  sleep: { stages: (Span & { stage: ReportedStage })[] };
  weight: { weightKg: number };
  bodyFat: { fatPct: number };
  /** In mmHg. The stores keep the pulse apart, so it is joined later. */
  pressure: { systolic: number; diastolic: number; pulse?: number };
  steps: unknown;
  heartRate: unknown;
}

export type StoreSample<Type extends HealthType> = StoreRecord & SampleValues[Type];

export interface StoreChanges<Type extends HealthType> {
  /** New or corrected. An id that is also among the deleted ones was written anew. */
  written: StoreSample<Type>[];
  deletedIds: string[];
  token: string;
  hasMore: boolean;
}

/** The start of an hour or a day. Without an offset, it is on the phone's clock. */
export interface StoreBucket {
  at: Instant;
  offsetMin: number | null;
}

export interface StorePulse {
  at: Instant;
  writer: string;
  bpm: number;
}

export interface StoreWatch {
  name: string;
  lastReportAt: Instant;
}

export interface StoreAccess {
  /** Null where the store hides what was refused. */
  allowed: HealthType[] | null;
  inBackground: boolean;
  history: 'full' | 'limited' | 'unknown';
  /** The phone is locked, and the store with it. */
  isLocked: boolean;
}

export type StoreAvailability = 'available' | 'needsInstall' | 'unsupported';

/** Apple Health or Health Connect. A span includes its start and not its end. */
export interface HealthStore {
  name: 'appleHealth' | 'healthConnect';
  availability: () => Promise<StoreAvailability>;
  /** Shows the system's dialog, if the system still will. */
  requestAccess: (types: readonly HealthType[]) => Promise<unknown>;
  access: (types: readonly HealthType[]) => Promise<StoreAccess>;
  /** Leads to where access is managed or, before that, to where the store is installed. */
  openSettings: () => Promise<unknown>;

  /** When the oldest record that may be read starts, from `HISTORY_START` on. */
  earliest: (type: HealthType) => Promise<Instant | null>;
  samples: <Type extends SampleType>(type: Type, span: Span) => Promise<StoreSample<Type>[]>;
  stepTotals: (span: Span, per: 'day' | 'hour') => Promise<(StoreBucket & { steps: number })[]>;
  heartRateDays: (
    span: Span,
  ) => Promise<(StoreBucket & { minBpm: number; meanBpm: number; maxBpm: number })[]>;
  /** At least the heart rates that each span's writer recorded within it. */
  pulses: (spans: readonly (Span & { writer: string })[]) => Promise<StorePulse[]>;
  /** The watches, rings and bands among the newest records. */
  watches: (type: DailyType | 'sleep', span: Span) => Promise<StoreWatch[]>;

  /** Marks the present, so that `changes` brings what happens from now on. */
  startToken: (type: HealthType) => Promise<string>;
  /** One page. Null if the token has expired. */
  changes: <Type extends HealthType>(
    type: Type,
    token: string,
  ) => Promise<StoreChanges<Type> | null>;
  /** Only where the system wakes the app for a new pressure reading. Null ends that. */
  wakeOnPressure?: (listener: (() => void) | null) => Promise<unknown>;
}
