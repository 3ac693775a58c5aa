import { bmi } from '../body/bmi';
import type { Bilingual } from '../habits/catalogue/types';
import { isLowPressure, PRESSURE_CATEGORIES, pressureCategory } from '../heart/pressureCategory';
import type { PressureReading } from '../heart/pressureReading';
import { clamp, type Limits } from '../numbers/limits';
import { mean } from '../numbers/statistics';
import { ADULT_AGE, type Profile } from '../profile/profile';
import { takenMoment } from '../records/origin';
import { recommendedSleepHours } from '../sleep/sleepDays';
import {
  addDays,
  ageOn,
  daysBetween,
  isWithin,
  lastDays,
  type CalendarDate,
} from '../time/calendar';
import { localDate, type Instant } from '../time/moment';

export interface CheckedHabit {
  habitId: string;
  title: Bilingual;
  streak: number;
}

/** Habit-days in the last seven dates. Today's count once they are checked. */
export interface HabitTally {
  due: number;
  checked: number;
  checkedToday: readonly CheckedHabit[];
  openToday: number;
}

export interface CompanionInputs {
  now: Instant;
  today: CalendarDate;
  profile: Pick<Profile, 'birthDate' | 'heightCm' | 'stepGoal'>;
  stepDays: readonly { date: CalendarDate; steps: number }[];
  sleep: { date: CalendarDate; asleepMin: number } | null;
  weight: { takenAt: Instant; offsetMin: number; weightKg: number } | null;
  pressure: Pick<
    PressureReading,
    'takenAt' | 'offsetMin' | 'systolic' | 'diastolic' | 'pulse'
  > | null;
  habits: HabitTally;
}

/** How old an input may be and still count. */
export const MAX_AGE_DAYS = { steps: 7, sleep: 1, bmi: 90, pressure: 30 };

const NORMAL_BMI = { min: 18.5, max: 24.9 };

export type LeftOutReason = 'missing' | 'tooOld' | 'underAge' | 'lowPressure';

const leftOut = (reason: LeftOutReason) => ({ value: null, reason });
const points = (value: number) => clamp(value, { min: 0, max: 100 });
const below = (value: number, { min }: Limits) => Math.max(0, min - value);
const above = (value: number, { max }: Limits) => Math.max(0, value - max);

/** The previous week's mean stands in until today passes it, or every morning would be grey. */
function stepsScore({ stepDays, today, profile }: CompanionInputs) {
  const previous = lastDays(MAX_AGE_DAYS.steps, addDays(today, -1));
  const todaySteps = stepDays.find(({ date }) => date === today)?.steps ?? null;
  const meanSteps = mean(
    stepDays.filter(({ date }) => isWithin(date, previous)).map(({ steps }) => steps),
  );
  if (todaySteps === null && meanSteps === null) return leftOut('missing');
  const steps = Math.max(todaySteps ?? 0, meanSteps ?? 0);
  return { value: points((100 * steps) / profile.stepGoal), steps, todaySteps };
}

function sleepScore({ sleep, today, profile }: CompanionInputs) {
  if (!sleep) return leftOut('missing');
  const ageDays = daysBetween(sleep.date, today);
  if (ageDays > MAX_AGE_DAYS.sleep) return leftOut('tooOld');
  const hours = sleep.asleepMin / 60;
  const recommended = recommendedSleepHours(ageOn(profile.birthDate, today));
  const value = points(100 - 25 * (below(hours, recommended) + above(hours, recommended)));
  return { value, ageDays, asleepMin: sleep.asleepMin, recommended };
}

function bmiScore({ weight, today, profile }: CompanionInputs) {
  if (ageOn(profile.birthDate, today) < ADULT_AGE) return leftOut('underAge');
  if (!weight) return leftOut('missing');
  const ageDays = daysBetween(localDate(takenMoment(weight)), today);
  if (ageDays > MAX_AGE_DAYS.bmi) return leftOut('tooOld');
  const index = bmi({ weightKg: weight.weightKg, heightCm: profile.heightCm });
  const value = points(100 - 25 * below(index, NORMAL_BMI) - 10 * above(index, NORMAL_BMI));
  return { value, ageDays, bmi: index, isBelowBand: index < NORMAL_BMI.min };
}

function pressureScore({ pressure, today }: CompanionInputs) {
  if (!pressure) return leftOut('missing');
  const ageDays = daysBetween(localDate(takenMoment(pressure)), today);
  if (ageDays > MAX_AGE_DAYS.pressure) return leftOut('tooOld');
  if (isLowPressure(pressure)) return leftOut('lowPressure');
  const value = 100 - 25 * PRESSURE_CATEGORIES.indexOf(pressureCategory(pressure));
  return { value, ageDays, systolic: pressure.systolic, diastolic: pressure.diastolic };
}

function habitsScore({ habits: { checked, due } }: CompanionInputs) {
  return due === 0 ? leftOut('missing') : { value: points((100 * checked) / due), checked, due };
}

/** Each is 0 to 100 with what it rests on, or null with the reason why it is left out. */
export const subScores = (inputs: CompanionInputs) => ({
  steps: stepsScore(inputs),
  sleep: sleepScore(inputs),
  bmi: bmiScore(inputs),
  pressure: pressureScore(inputs),
  habits: habitsScore(inputs),
});

export type SubScores = ReturnType<typeof subScores>;
