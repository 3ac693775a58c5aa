import {
  bedMoment,
  elapsedMin,
  meanDeepMin,
  meanSleep,
  MINUTE_MS,
  momentOn,
  sleepDays,
  sleepFault,
  sleepSpanOn,
  sleepStages,
  sleepTimes,
  SOURCES,
  suggestedSleepTimes,
  sum,
  usualTime,
  visibleSessions,
} from '@abt/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { reported, sleep } from '../support/entries';

const DATE = '2027-03-10';
const BERLIN = 'Europe/Berlin';
const from = (source, bed, wake, stages = {}, date = DATE) =>
  reported(source, sleep(date, bed, wake, stages));

describe('a session', () => {
  test.each([
    [
      { deepMin: 90, awakeMin: 20 },
      { deepMin: 90, lightMin: 340, awakeMin: 20 },
    ],
    [
      { deepMin: 90, lightMin: 100 },
      { deepMin: 90, lightMin: 360, awakeMin: 0 },
    ],
    [{ awakeMin: 0 }, { deepMin: 0, lightMin: 450, awakeMin: 0 }],
    [{}, null],
  ])('counts the gap in %o as light sleep', (given, stages) => {
    expect(sleepStages(sleep(DATE, '23:00', '06:30', given))).toEqual(stages);
  });

  test.each([
    ['07:00', '07:00', {}, 'endNotAfterStart'],
    ['15:00', '07:00', {}, null],
    ['14:59', '07:00', {}, 'tooLong'],
    ['06:00', '07:00', { deepMin: 40, awakeMin: 20 }, null],
    ['06:00', '07:00', { deepMin: 41, awakeMin: 20 }, 'stagesExceedSession'],
  ])('from %s to %s with %o has the fault %s', (bed, wake, stages, fault) => {
    expect(sleepFault(sleep(DATE, bed, wake, stages))).toBe(fault);
  });
});

describe('nights and naps', () => {
  test('sessions under two hours apart are one night, without the gap, even across midnight', () => {
    const evening = from('manual', '21:00', '23:30', {}, '2027-03-09');
    expect(sleepDays([evening, from('manual', '01:29', '06:29')])).toMatchObject([
      { date: DATE, night: { totalMin: 450 }, naps: [] },
    ]);
    expect(sleepDays([evening, from('manual', '01:30', '06:30')])).toMatchObject([
      { date: '2027-03-09', totalMin: 150 },
      { date: DATE, totalMin: 300 },
    ]);
  });

  test('a night with only its time awake does not lower the mean of deep sleep', () => {
    const awakeOnly = from('manual', '23:00', '06:30', { awakeMin: 20 }, '2027-03-09');
    const staged = from('manual', '23:00', '06:30', { deepMin: 90 });
    expect(meanDeepMin(sleepDays([awakeOnly, staged]))).toBe(90);
    expect(meanDeepMin(sleepDays([awakeOnly]))).toBeNull();
  });

  test('the longest block is the night whatever the hour, and naps add to the day', () => {
    const [day] = sleepDays([
      from('manual', '02:00', '02:30'),
      from('manual', '08:00', '15:00', { awakeMin: 15 }),
      from('manual', '19:00', '19:20'),
    ]);
    expect(sleepTimes(day.night)).toEqual({ date: DATE, bedTime: '08:00', wakeTime: '15:00' });
    expect(day).toMatchObject({
      naps: [{ totalMin: 30 }, { totalMin: 20 }],
      totalMin: 470,
      asleepMin: 455,
    });
  });
});

describe('overlaps', () => {
  const typed = from('manual', '23:00', '07:00');

  test('a more trusted session hides one that it covers by half, and less counts once', () => {
    expect(sleepDays([typed, from('device', '03:00', '08:00')])[0].totalMin).toBe(300);
    expect(sleepDays([typed, from('device', '03:01', '08:00')])[0].totalMin).toBe(540);
  });

  test('a watch’s stages are not lost to the phone’s longer time in bed', () => {
    const [{ night }] = sleepDays([
      from('healthStore', '22:30', '07:00'),
      from('healthStore', '23:00', '06:30', { deepMin: 90, awakeMin: 20, remMin: 80 }),
    ]);
    expect(night).toMatchObject({
      totalMin: 510,
      stages: { deepMin: 90, lightMin: 400, awakeMin: 20 },
      remMin: 80,
    });
  });

  test('stages that do not count leave the bar plain', () => {
    const [{ night }] = sleepDays([typed, from('file', '01:00', '03:00', { deepMin: 60 })]);
    expect(night.stages).toBeNull();
  });

  test('each slept minute counts once, in any order of arrival', () => {
    const session = fc
      .tuple(
        fc.constantFrom(...SOURCES),
        fc.nat(3000),
        fc.integer({ min: 1, max: 960 }),
        fc.option(fc.nat(50)),
      )
      .map(([source, startMin, lengthMin, percent]) => {
        const stageMin = percent && Math.floor((lengthMin * percent) / 100);
        const entry = sleep(DATE, '00:00', '01:00', { deepMin: stageMin, awakeMin: stageMin });
        const start = entry.start + startMin * MINUTE_MS;
        return reported(source, { ...entry, start, end: start + lengthMin * MINUTE_MS });
      });
    const minutesOf = (span) =>
      Array.from({ length: elapsedMin(span) }, (_, minute) => span.start + minute * MINUTE_MS);
    const summaries = (sessions) => sleepDays(sessions).map((day) => meanSleep([day]));

    fc.assert(
      fc.property(fc.array(session, { maxLength: 8 }), (sessions) => {
        const days = summaries(sessions);
        const slept = new Set(visibleSessions(sessions).flatMap(minutesOf));
        expect(sum(days.map(({ totalMin }) => totalMin))).toBe(slept.size);
        expect(summaries(sessions.toReversed())).toEqual(days);
        for (const { parts, totalMin } of days) {
          expect(sum(Object.values(parts))).toBe(totalMin);
          expect(Math.min(...Object.values(parts))).toBeGreaterThanOrEqual(0);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('corrected times', () => {
  const exact = sleepSpanOn({ date: DATE, bedTime: '23:00', wakeTime: '07:00' }, BERLIN);
  const recorded = { ...exact, start: exact.start + 37_000 };

  test('keep the untouched end to the second, and the zone they were slept in', () => {
    const times = { ...sleepTimes(recorded), wakeTime: '07:30' };
    expect(sleepSpanOn(times, 'America/New_York', recorded)).toEqual({
      ...recorded,
      end: exact.end + 30 * MINUTE_MS,
    });
  });

  test('leave alone a sleep on a flight west that ended at an earlier hour than it began', () => {
    const flight = {
      start: Date.parse('2027-03-10T14:00+01:00'),
      startOffsetMin: 60,
      end: Date.parse('2027-03-10T13:00-05:00'),
      endOffsetMin: -300,
    };
    expect(sleepSpanOn(sleepTimes(flight), BERLIN, flight)).toEqual(flight);
  });
});

test.each([
  ['18:00', { date: DATE, bedTime: '22:15', wakeTime: '06:45' }],
  ['05:50', { date: DATE, bedTime: '22:15', wakeTime: '05:50' }],
  ['00:30', { date: '2027-03-09', bedTime: '22:15', wakeTime: '06:45' }],
])('at %s a new entry starts from the last night’s times, in the past', (time, suggested) => {
  const lastNight = sleep('2027-03-07', '22:15', '06:45');
  expect(suggestedSleepTimes(lastNight, momentOn(DATE, time, BERLIN), BERLIN)).toEqual(suggested);
});

test.each([
  [['23:30', '00:30'], '00:00'],
  [['22:00', '22:30', '23:00'], '22:30'],
  [['23:00', '08:00'], null],
  [[], null],
])('the usual time of %o is %s', (times, usual) => {
  expect(usualTime(times.map((time) => bedMoment(sleep(DATE, time, '12:00'))))).toBe(usual);
});
