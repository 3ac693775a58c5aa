import { sorted } from '../lists';
import { sourceRank } from '../records/origin';
import type { SleepSession, Span } from './sleepSession';

export const overlapMs = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

/** The duplicate rule for sleep: a more trusted source covers at least half of the session. */
export const hidesSession = (session: SleepSession, other: SleepSession): boolean =>
  sourceRank(session.source) < sourceRank(other.source) &&
  2 * overlapMs(session, other) >= other.end - other.start;

export interface Cluster<T> extends Span {
  members: T[];
}

/** Joins spans that are less than `gapMs` apart, earliest first. */
export function clusters<T extends Span>(spans: readonly T[], gapMs: number): Cluster<T>[] {
  const found: Cluster<T>[] = [];
  for (const span of sorted(spans, (a, b) => a.start - b.start || a.end - b.end)) {
    const open = found.at(-1);
    if (open && span.start - open.end < gapMs) {
      open.members.push(span);
      open.end = Math.max(open.end, span.end);
    } else {
      found.push({ start: span.start, end: span.end, members: [span] });
    }
  }
  return found;
}

/** Earliest first. */
export const visibleSessions = (sessions: readonly SleepSession[]): SleepSession[] =>
  clusters(sessions, 0).flatMap(({ members }) =>
    members.filter((session) => !members.some((other) => hidesSession(other, session))),
  );
