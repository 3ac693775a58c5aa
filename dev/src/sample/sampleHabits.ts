import { datesIn, isoWeekday, type DateRange } from '@abt/core';
import type { Engine } from '@abt/engine';

const WORKDAYS = [1, 2, 3, 4, 5];

/** Misses come in spells: the day after one is easily missed too. */
function keptDates(range: DateRange, keepChance: number, random: () => number) {
  let isKept = true;
  return datesIn(range).filter((date) => {
    isKept = random() < (isKept ? keepChance : 0.6);
    return isKept && date < range.to;
  });
}

export async function loadSampleHabits({ habits }: Engine, range: DateRange, random: () => number) {
  const adopted = new Set((await habits.list()).map(({ habitId }) => habitId));
  const samples = [
    { habitId: 'walk-8000', target: 6000, dates: [] },
    { habitId: 'sleep-7h', dates: [] },
    { habitId: 'morning-water', dates: [...keptDates(range, 0.97, random), range.to] },
    { habitId: 'slow-breathing', dates: keptDates(range, 0.85, random) },
    {
      habitId: 'take-stairs',
      weekdays: WORKDAYS,
      dates: keptDates(range, 0.93, random).filter((date) => WORKDAYS.includes(isoWeekday(date))),
    },
  ];
  for (const { habitId, dates, ...plan } of samples) {
    if (adopted.has(habitId)) continue;
    await habits.adopt(habitId, { ...plan, from: range.from });
    await habits.check(habitId, dates);
  }
  // The first reading counts the streaks, as years of daily use would have.
  await habits.list();
}
