import { groupBy, sorted } from '../lists';
import { clusters, overlapMs, type Cluster } from '../sleep/overlap';
import { elapsedMin, MAX_SLEEP_MIN, type SleepSession, type Span } from '../sleep/sleepSession';
import { HOUR_MS, MINUTE_MS } from '../time/calendar';

/** `asleep` is sleep of no particular stage. */
export type ReportedStage = 'deep' | 'rem' | 'light' | 'awake' | 'asleep' | 'inBed';

export interface SleepInterval extends Span {
  stage: ReportedStage;
  /** The app or device that wrote it. */
  writer: string;
}

export type ReportedNight = Span &
  Pick<SleepSession, 'deepMin' | 'lightMin' | 'awakeMin' | 'remMin'>;

/** Intervals up to an hour apart, inclusive, belong to one night. */
const NIGHT_GAP_MS = HOUR_MS + 1;

const VAGUENESS = { deep: 0, rem: 0, light: 0, awake: 0, asleep: 1, inBed: 2 };

const lengthMs = ({ start, end }: Span) => end - start;

/** Each moment counts once, as the most specific stage that covers it. A gap is time awake. */
function msByStage(intervals: readonly SleepInterval[]) {
  const specificFirst = sorted(intervals, (a, b) => VAGUENESS[a.stage] - VAGUENESS[b.stage]);
  const edges = sorted(
    new Set(intervals.flatMap(({ start, end }) => [start, end])),
    (a, b) => a - b,
  );
  const totals = { deep: 0, rem: 0, light: 0, awake: 0, asleep: 0, inBed: 0 };
  edges.forEach((edge, index) => {
    const covering = specificFirst.find(({ start, end }) => start <= edge && edge < end);
    totals[covering?.stage ?? 'awake'] += (edges[index + 1] ?? edge) - edge;
  });
  return totals;
}

interface Candidate extends Span {
  night: ReportedNight;
  /** Time known to be asleep, doubled where it comes with stages. */
  merit: number;
}

function candidatesOf({ start, end, members }: Cluster<SleepInterval>): Candidate[] {
  const totalMin = elapsedMin({ start, end });
  const measured = members.filter(({ stage }) => stage !== 'inBed');
  if (totalMin > MAX_SLEEP_MIN && measured.length < members.length) {
    return clusters(measured, NIGHT_GAP_MS).flatMap(candidatesOf);
  }

  const { deep, rem, light, asleep } = msByStage(members);
  const minutes = (ms: number) => Math.round(ms / MINUTE_MS);
  const hasStages = deep + rem + light > 0;
  const asleepMin = minutes(deep + rem + light + asleep);
  const awakeMin = totalMin - asleepMin;
  const night = {
    start,
    end,
    deepMin: hasStages ? minutes(deep) : null,
    lightMin: hasStages ? asleepMin - minutes(deep) : null,
    remMin: rem > 0 ? Math.min(minutes(rem), asleepMin - minutes(deep)) : null,
    // A phone that knows only the time in bed says nothing about lying awake.
    awakeMin: hasStages || (asleepMin > 0 && awakeMin > 0) ? awakeMin : null,
  };
  const isOnlyAwake = members.every(({ stage }) => stage === 'awake');
  return isOnlyAwake ? [] : [{ start, end, night, merit: asleepMin * (hasStages ? 2 : 1) }];
}

const isSameNight = (a: Span, b: Span) => 2 * overlapMs(a, b) >= Math.min(lengthMs(a), lengthMs(b));

function bestOf(rivals: readonly Candidate[]): ReportedNight[] {
  const kept: ReportedNight[] = [];
  for (const { night } of sorted(
    rivals,
    (a, b) => b.merit - a.merit || lengthMs(b) - lengthMs(a),
  )) {
    if (!kept.some((other) => isSameNight(night, other))) kept.push(night);
  }
  return sorted(kept, (a, b) => a.start - b.start);
}

/**
 * Turns loose, overlapping intervals into nights and naps, earliest first. Phone, watch and apps
 * describe the same night, so one writer's account is kept and they are never added.
 */
export function nightsOf(intervals: readonly SleepInterval[]): ReportedNight[] {
  const byWriter = groupBy(
    intervals.filter((interval) => lengthMs(interval) > 0),
    ({ writer }) => writer,
  );
  const candidates = sorted(byWriter, ([a], [b]) => (a < b ? -1 : 1)).flatMap(([, ofWriter]) =>
    clusters(ofWriter, NIGHT_GAP_MS).flatMap(candidatesOf),
  );
  return clusters(candidates, 0).flatMap(({ members }) => bestOf(members));
}
