import { DAY_MS, deriveId, type Span } from '@abt/core';
import type { SampleType, StoreRecord, StoreSample } from '../port';
import { momentIn, type Run } from '../run';

export const FROM_STORE = { source: 'healthStore', deviceId: null } as const;

export const recordIdOf = (sample: StoreRecord) => deriveId('healthStore', sample.id);

export const readingOf = (run: Run, sample: StoreRecord) => ({
  ...FROM_STORE,
  id: recordIdOf(sample),
  edited: false,
  takenAt: sample.start,
  offsetMin: momentIn(run, sample.start, sample.startOffsetMin).offsetMin,
  note: null,
});

/** Samples that have changed: as they were, and as they are now. */
export interface SampleChange<Type extends SampleType> {
  outdated: StoreSample<Type>[];
  fresh: StoreSample<Type>[];
}

export function withdrawnIdsOf({ outdated, fresh }: SampleChange<SampleType>): string[] {
  const remaining = new Set(fresh.map(({ id }) => id));
  return outdated.filter(({ id }) => !remaining.has(id)).map(recordIdOf);
}

export const widened = ({ start, end }: Span, days: number): Span => ({
  start: start - days * DAY_MS,
  end: end + days * DAY_MS,
});

export const includes = ({ start, end }: Span, at: number) => at >= start && at < end;
