import {
  datesIn,
  HOUR_MS,
  lastDays,
  localDate,
  MINUTE_MS,
  momentAt,
  momentOn,
  roundToTenths,
  type CalendarDate,
  type Instant,
  type ReportedStage,
} from '@abt/core';
import { randomLcg } from 'd3-random';
import type { HealthRecord } from './contents';

export type NewRecord = Omit<HealthRecord, 'id' | 'timeZone' | 'end'> &
  Partial<Pick<HealthRecord, 'id' | 'end'>>;

export interface HistoryRecipe {
  days: number;
  until: Instant;
  timeZone: string;
}

const SLEEP_CYCLE: [ReportedStage, number][] = [
  ['light', 30],
  ['deep', 18],
  ['light', 18],
  ['rem', 20],
  ['awake', 4],
];
const WALKING_HOURS = [7, 8, 10, 12, 13, 15, 17, 18, 20];
const RUN_HOUR = 17;

/** Five cycles by the watch, and the longer time in bed by the phone. */
export function nightEndingAt(end: Instant, stretch = 1): NewRecord[] {
  let start = end;
  const stages = Array.from({ length: 5 }, () => SLEEP_CYCLE)
    .flat()
    .reverse()
    .map(([stage, minutes]) => ({
      stage,
      end: start,
      start: (start -= Math.round(minutes * stretch) * MINUTE_MS),
    }))
    .reverse();
  const inBed = { start: start - 20 * MINUTE_MS, end };
  return [
    { type: 'sleep', writer: 'watch', start, end, value: 0, stages },
    { type: 'sleep', writer: 'phone', ...inBed, value: 0, stages: [{ ...inBed, stage: 'inBed' }] },
  ];
}

function dayOf(date: CalendarDate, timeZone: string, random: () => number): NewRecord[] {
  const noon = momentOn(date, '12:00', timeZone).at;
  const at = (hour: number) => noon + (hour - 12) * HOUR_MS;
  const between = (min: number, max: number) => min + (max - min) * random();
  const whole = (min: number, max: number) => Math.round(between(min, max));
  const liveliness = between(0.6, 1.4);

  const steps = WALKING_HOURS.flatMap((hour): NewRecord[] => {
    const walk = { type: 'steps', start: at(hour), end: at(hour + 0.5) } as const;
    const count = liveliness * between(400, 1400);
    return [
      { ...walk, writer: 'watch', value: Math.round(count) },
      { ...walk, writer: 'phone', value: Math.round(0.8 * count) },
    ];
  });
  const heartRates = [3, 8, 12, RUN_HOUR, 21].map((hour): NewRecord => {
    const value = hour === RUN_HOUR ? whole(105, 160) : hour < 6 ? whole(48, 58) : whole(60, 80);
    return { type: 'heartRate', writer: 'watch', start: at(hour), value };
  });
  const scale = { writer: 'scale', start: at(6.75) } as const;
  const cuff = { writer: 'cuff', start: at(7.75) } as const;
  return [
    ...nightEndingAt(at(6.5), between(0.88, 1.12)),
    ...steps,
    ...heartRates,
    { ...scale, type: 'weight', value: roundToTenths(between(80.4, 81.6)) },
    { ...scale, type: 'bodyFat', value: roundToTenths(between(19, 20)) },
    { ...cuff, type: 'pressure', value: whole(112, 134), diastolic: whole(70, 84) },
    { ...cuff, type: 'heartRate', value: whole(60, 72) },
  ];
}

/** What a phone, a watch, a scale and a cuff wrote. The same recipe gives the same records. */
export function historyOf({ days, until, timeZone }: HistoryRecipe): NewRecord[] {
  const random = randomLcg(1);
  return datesIn(lastDays(days, localDate(momentAt(until, timeZone))))
    .reverse()
    .flatMap((date) =>
      dayOf(date, timeZone, random).map((record, index) => ({ ...record, id: `${date}-${index}` })),
    )
    .filter(({ start, end = start }) => end <= until);
}
