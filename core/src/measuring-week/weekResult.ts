import { compareWithHomeLimit, type HomeVerdict } from '../heart/homeLimit';
import type { PressureReading } from '../heart/pressureReading';
import { meanPressure, summarisePressure, type MeanPressure } from '../heart/pressureSummary';
import { takenMoment } from '../records/origin';
import { sittingAt, type DayPart } from './sittings';
import type { Sitting, WeekProgress } from './weekProgress';

export const EXCLUSIONS = ['firstDay', 'betweenSittings', 'beyondTwo'] as const;
export type Exclusion = (typeof EXCLUSIONS)[number];

/** What some readings say, for a measuring week or for any period. */
export interface PressureResult {
  counted: PressureReading[];
  /** How many days have a counted reading. */
  days: number;
  /** By the reading's id. */
  leftOut: Map<string, Exclusion>;
  means: Record<'overall' | DayPart, MeanPressure | null>;
  /** Null with too few readings or days. */
  verdict: HomeVerdict | null;
}

/** Outside a measuring week, every reading counts. */
export function periodResult(counted: PressureReading[]): PressureResult {
  const places = counted.map((reading) => sittingAt(takenMoment(reading)));
  const days = new Set(places.map(({ date }) => date)).size;
  const meanOf = (part: DayPart) =>
    meanPressure(summarisePressure(counted.filter((_, index) => places[index]?.part === part)));
  const overall = meanPressure(summarisePressure(counted));
  return {
    counted,
    days,
    leftOut: new Map(),
    means: { overall, morning: meanOf('morning'), evening: meanOf('evening') },
    verdict: overall && compareWithHomeLimit(overall, days),
  };
}

/** Day 1 is for getting used to the cuff: its readings tend to be higher. */
export const countsForResult = ({ day }: Pick<Sitting, 'day'>): boolean => day > 1;

export function weekResult({ week, sittings, readings }: WeekProgress): PressureResult {
  const counted = new Set(sittings.filter(countsForResult).flatMap((sitting) => sitting.readings));
  function reasonFor(reading: PressureReading): Exclusion {
    const { date, part } = sittingAt(takenMoment(reading));
    if (date === week.startDate) return 'firstDay';
    return part === null ? 'betweenSittings' : 'beyondTwo';
  }
  const others = readings.filter((reading) => !counted.has(reading));
  return {
    ...periodResult([...counted]),
    leftOut: new Map(others.map((reading) => [reading.id, reasonFor(reading)])),
  };
}
