import { DAY_MS, HOUR_MS, sum } from '@abt/core';

interface Counter {
  byHour: number[];
  /** False once a count spans more than an hour, and so cannot be placed in the day. */
  isHourly: boolean;
}

const emptyHours = () => new Array<number>(24).fill(0);

/** Rounds so that the hours still add up to the day. */
function roundedHours(byHour: readonly number[]): number[] {
  let total = 0;
  return byHour.map((steps) => {
    const before = Math.round(total);
    total += steps;
    return Math.round(total) - before;
  });
}

/**
 * One date's steps. Phone and watch count the same walk, so each hour takes the largest count of
 * any one of them, and a total for the whole day competes with the sum of those hours.
 */
export function createStepTally() {
  const counters = new Map<string, Counter>();
  let largestTotal = 0;

  return {
    addTotal(steps: number) {
      largestTotal = Math.max(largestTotal, steps);
    },

    addInterval(counterName: string, wallClockMs: number, durationMs: number, steps: number) {
      const counter = counters.get(counterName) ?? { byHour: emptyHours(), isHourly: true };
      counters.set(counterName, counter);
      counter.isHourly &&= durationMs <= HOUR_MS;

      const hour = Math.floor((wallClockMs % DAY_MS) / HOUR_MS);
      const nextHour = Math.min(23, hour + 1);
      const overhangMs = (wallClockMs % HOUR_MS) + durationMs - HOUR_MS;
      const later = overhangMs > 0 ? (steps * overhangMs) / durationMs : 0;
      const { byHour } = counter;
      byHour[hour] = (byHour[hour] ?? 0) + steps - later;
      byHour[nextHour] = (byHour[nextHour] ?? 0) + later;
    },

    result() {
      const all = [...counters.values()];
      const hourly = all.filter(({ isHourly }) => isHourly);
      const hourlySteps = roundedHours(
        hourly.reduce(
          (most, { byHour }) => most.map((steps, hour) => Math.max(steps, byHour[hour] ?? 0)),
          emptyHours(),
        ),
      );
      const total = Math.round(Math.max(largestTotal, ...all.map(({ byHour }) => sum(byHour))));
      const steps = sum(hourlySteps);
      return steps >= total ? { steps, hourlySteps } : { steps: total, hourlySteps: null };
    },
  };
}

export type StepTally = ReturnType<typeof createStepTally>;
