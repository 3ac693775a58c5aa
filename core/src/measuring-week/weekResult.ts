import { compareWithHomeLimit, type HomeVerdict } from '../heart/homeLimit';
import type { PressureReading } from '../heart/pressureReading';
import {
  combineSummaries,
  meanPressure,
  summarisePressure,
  type MeanPressure,
} from '../heart/pressureSummary';
import { groupBy } from '../lists';
import { takenMoment } from '../records/origin';
import { getLocalDayNumber, localTime } from '../time/moment';
import { dayPartAt, sittingAt, type DayPart } from './sittings';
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

function resultOf(counted: PressureReading[], days: number): PressureResult {
  const byDayPart = groupBy(counted, (reading) => dayPartAt(localTime(takenMoment(reading))));
  const summariseDayPart = (part: DayPart | null) => summarisePressure(byDayPart.get(part) ?? []);
  const morning = summariseDayPart('morning');
  const evening = summariseDayPart('evening');
  const overall = meanPressure(combineSummaries([morning, summariseDayPart(null), evening]));
  return {
    counted,
    days,
    leftOut: new Map(),
    means: { overall, morning: meanPressure(morning), evening: meanPressure(evening) },
    verdict: overall && compareWithHomeLimit(overall, days),
  };
}

/** Outside a measuring week, every reading counts, and a day ends at midnight. */
export const periodResult = (readings: PressureReading[]): PressureResult =>
  resultOf(
    readings,
    new Set(readings.map((reading) => getLocalDayNumber(takenMoment(reading)))).size,
  );

/** Day 1 is for getting used to the cuff: its readings tend to be higher. */
export const countsForResult = ({ day }: Pick<Sitting, 'day'>): boolean => day > 1;

export function weekResult({ week, sittings, readings }: WeekProgress): PressureResult {
  const held = sittings.filter(
    (sitting) => countsForResult(sitting) && sitting.readings.length > 0,
  );
  const counted = new Set(held.flatMap((sitting) => sitting.readings));
  function reasonFor(reading: PressureReading): Exclusion {
    const { date, part } = sittingAt(takenMoment(reading));
    if (date === week.startDate) return 'firstDay';
    return part === null ? 'betweenSittings' : 'beyondTwo';
  }
  const others = readings.filter((reading) => !counted.has(reading));
  return {
    ...resultOf([...counted], new Set(held.map(({ date }) => date)).size),
    leftOut: new Map(others.map((reading) => [reading.id, reasonFor(reading)])),
  };
}
