import {
  clusters,
  groupBy,
  HOUR_MS,
  nightsOf,
  sum,
  type ReportedNight,
  type SleepInterval,
} from '@abt/core';

export type StageMinutes = Record<'deep' | 'light' | 'rem' | 'awake', number>;

export interface SleepSample extends SleepInterval {
  /** Set where the file says which samples belong together. */
  night?: string;
}

const SESSION_GAP_MS = HOUR_MS + 1;
/** Twice a sample every 30 s for 16 h. Staging takes quadratic time. */
const MAX_STAGED_SAMPLES = 4000;

/** Samples of any writer that are at most an hour apart are one session. */
export const sessionsOf = <Sample extends SleepSample>(samples: readonly Sample[]): Sample[][] =>
  [...groupBy(samples, ({ night }) => night)].flatMap(([night, ofNight]) =>
    night ? [ofNight] : clusters(ofNight, SESSION_GAP_MS).map(({ members }) => members),
  );

export function stagesOf(session: readonly SleepSample[]): StageMinutes {
  const parts = session.length > MAX_STAGED_SAMPLES ? [] : nightsOf(session);
  const total = (field: keyof ReportedNight) => sum(parts.map((part) => part[field] ?? 0));
  return {
    deep: total('deepMin'),
    light: total('lightMin') - total('remMin'),
    rem: total('remMin'),
    awake: total('awakeMin'),
  };
}
