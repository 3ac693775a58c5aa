import {
  activityDayId,
  daysBetween,
  deriveId,
  isoWeekday,
  localTime,
  MINUTE_MS,
  momentAt,
  momentOn,
  roundToTenths,
  sum,
  type CalendarDate,
} from '@abt/core';
import type { Drafts, Engine } from '@abt/engine';
import { randomNormal } from 'd3-random';

// An office worker with a watch, a scale and a cuff, who has been losing a little weight lately.

const WORKDAY_STEPS = [
  0, 0, 0, 0, 0, 0, 120, 900, 650, 200, 220, 260, 1050, 480, 200, 240, 330, 1100, 720, 420, 260,
  150, 60, 0,
];
const WEEKEND_STEPS = [
  0, 0, 0, 0, 0, 0, 0, 60, 240, 480, 1100, 1250, 520, 380, 1300, 1450, 700, 420, 380, 260, 200, 140,
  80, 0,
];

export function sampleMeasurements(
  dates: CalendarDate[],
  time: Engine['time'],
  random: () => number,
): Drafts {
  const noise = randomNormal.source(random)();
  const today = time.today();
  const around = (date: CalendarDate, clock: string, spreadMin: number) =>
    momentAt(
      momentOn(date, clock, time.timeZone()).at + Math.round(noise() * spreadMin) * MINUTE_MS,
      time.timeZone(),
    );
  const origin = (...key: string[]) =>
    ({ id: deriveId('sample', ...key), source: 'device', deviceId: null, edited: false }) as const;
  const reading = (kind: string, date: CalendarDate, clock: string) => {
    const { at, offsetMin } = around(date, clock, 8);
    return { ...origin(kind, date, clock), takenAt: at, offsetMin, note: null };
  };
  /** Kilograms above today's weight. */
  const surplus = (date: CalendarDate) => {
    const daysAgo = daysBetween(date, today);
    return 2.2 * Math.sin(daysAgo / 58) + 3 * (1 - Math.cos(daysAgo / 420));
  };

  function steps(date: CalendarDate) {
    const lastHour = date === today ? Number(localTime(time.moment()).slice(0, 2)) : 23;
    const liveliness = Math.exp(0.25 * noise());
    const hourlySteps = (isoWeekday(date) > 5 ? WEEKEND_STEPS : WORKDAY_STEPS).map((usual, hour) =>
      hour > lastHour ? 0 : Math.round(usual * liveliness * (0.5 + random())),
    );
    const key = { date, source: 'healthStore', deviceId: null } as const;
    return {
      ...key,
      id: activityDayId(key),
      steps: sum(hourlySteps),
      hourlySteps,
      countedAt: time.now(),
    };
  }

  function night(date: CalendarDate) {
    const isWeekend = isoWeekday(date) > 5;
    const wake = around(date, isWeekend ? '07:30' : '06:30', 12);
    const totalMin = Math.round((isWeekend ? 495 : 445) + 32 * noise());
    const bed = momentAt(wake.at - totalMin * MINUTE_MS, time.timeZone());
    const deepMin = Math.round(totalMin * (0.14 + 0.1 * random()));
    const awakeMin = Math.round(8 + 28 * random());
    return {
      ...origin('sleep', date),
      start: bed.at,
      startOffsetMin: bed.offsetMin,
      end: wake.at,
      endOffsetMin: wake.offsetMin,
      deepMin,
      awakeMin,
      lightMin: totalMin - deepMin - awakeMin,
      remMin: Math.round(totalMin * 0.21),
    };
  }

  const weighIn = (date: CalendarDate) => ({
    ...reading('weight', date, '07:55'),
    weightKg: roundToTenths(81 + surplus(date) + 0.3 * noise()),
    fatPct: roundToTenths(19.6 + 0.5 * surplus(date) + 0.25 * noise()),
    musclePct: roundToTenths(40.7 - 0.25 * surplus(date) + 0.2 * noise()),
    waterPct: roundToTenths(54.5 - 0.35 * surplus(date) + 0.4 * noise()),
    boneKg: roundToTenths(3.3 + 0.03 * noise()),
  });

  function sitting(date: CalendarDate, clock: string) {
    const first = reading('pressure', date, clock);
    const second = {
      ...first,
      ...origin('pressure', date, clock, 'again'),
      takenAt: first.takenAt + 2 * MINUTE_MS,
    };
    const tension = surplus(date) + 6 * noise();
    return [first, second].map((taken, index) => ({
      ...taken,
      systolic: Math.round(122 + tension - 3 * index + 2 * noise()),
      diastolic: Math.round(76 + 0.5 * tension - index + 2 * noise()),
      pulse: Math.round(65 + 4 * noise()),
      irregularPulse: false,
    }));
  }

  const isPast = ({ takenAt }: { takenAt: number }) => takenAt <= time.now();
  return {
    activityDay: dates.map(steps),
    sleepSession: dates.map(night).filter(({ end }) => end <= time.now()),
    bodyMeasurement: dates.map(weighIn).filter(isPast),
    pressureReading: dates
      .flatMap((date) => [...sitting(date, '08:05'), ...sitting(date, '20:30')])
      .filter(isPast),
  };
}
