import { groupBy, sorted } from '../lists';
import type { Limits } from '../numbers/limits';
import { sum } from '../numbers/statistics';
import { ADULT_AGE } from '../profile/profile';
import { sourceRank } from '../records/origin';
import { HOUR_MS, type CalendarDate } from '../time/calendar';
import { clusters, overlapMs, visibleSessions, type Cluster } from './overlap';
import {
  elapsedMin,
  sleepStages,
  wakeDate,
  type SleepSession,
  type SleepSpan,
  type SleepStages,
} from './sleepSession';

const BLOCK_GAP_MS = 2 * HOUR_MS;

/** Sessions less than two hours apart: a night or a nap. */
export interface SleepBlock extends SleepSpan {
  /** Awake minutes included, the gaps between sessions not. */
  totalMin: number;
  asleepMin: number;
  stages: SleepStages | null;
  /** A part of the light sleep. 0 where it is not known. */
  remMin: number;
  sessions: SleepSession[];
}

export interface SleepDay {
  date: CalendarDate;
  /** The longest block, whatever the hour. */
  night: SleepBlock;
  naps: SleepBlock[];
  totalMin: number;
  asleepMin: number;
}

export const recommendedSleepHours = (age: number): Limits =>
  age < ADULT_AGE ? { min: 8, max: 10 } : { min: 7, max: 9 };

/**
 * Where sessions overlap, the time counts once: for the most trusted, then for one with stages (a
 * watch knows more than the phone beside the bed), then for the longest.
 */
function countedShares(sessions: readonly SleepSession[]) {
  const ranked = sorted(
    sessions,
    (a, b) =>
      sourceRank(a.source) - sourceRank(b.source) ||
      Number(!sleepStages(a)) - Number(!sleepStages(b)) ||
      elapsedMin(b) - elapsedMin(a) ||
      (a.id < b.id ? -1 : 1),
  );
  return ranked.map((session, rank) => {
    const takenMs = sum(clusters(ranked.slice(0, rank), 0).map((span) => overlapMs(span, session)));
    return { session, share: 1 - takenMs / (session.end - session.start) };
  });
}

function blockOf({ start, end, members: sessions }: Cluster<SleepSession>): SleepBlock {
  const shares = countedShares(sessions);
  const minutes = (of: (session: SleepSession) => number | null) =>
    Math.round(sum(shares.map(({ session, share }) => share * (of(session) ?? 0))));
  const totalMin = minutes(elapsedMin);
  const awakeMin = minutes((session) => session.awakeMin);
  const asleepMin = totalMin - awakeMin;
  const deepMin = Math.min(
    asleepMin,
    minutes((session) => session.deepMin),
  );
  return {
    start,
    startOffsetMin: sessions.reduce((a, b) => (b.start < a.start ? b : a)).startOffsetMin,
    end,
    endOffsetMin: sessions.reduce((a, b) => (b.end > a.end ? b : a)).endOffsetMin,
    totalMin,
    asleepMin,
    stages: shares.some(({ session, share }) => share > 0 && sleepStages(session))
      ? { deepMin, lightMin: asleepMin - deepMin, awakeMin }
      : null,
    remMin: Math.min(
      asleepMin - deepMin,
      minutes((session) => session.remMin),
    ),
    sessions,
  };
}

/** The dates that have sleep, earliest first. A block belongs to the date on which it ends. */
export function sleepDays(sessions: readonly SleepSession[]): SleepDay[] {
  const allBlocks = clusters(visibleSessions(sessions), BLOCK_GAP_MS).map(blockOf);
  const days = [...groupBy(allBlocks, wakeDate)].map(([date, blocks]) => {
    const night = blocks.reduce((a, b) => (b.totalMin > a.totalMin ? b : a));
    return {
      date,
      night,
      naps: blocks.filter((block) => block !== night),
      totalMin: sum(blocks.map((block) => block.totalMin)),
      asleepMin: sum(blocks.map((block) => block.asleepMin)),
    };
  });
  return sorted(days, (a, b) => (a.date < b.date ? -1 : 1));
}
