import { subScores, type CompanionInputs } from '../companion/subScores';
import { sorted } from '../lists';
import { clamp } from '../numbers/limits';
import { mean } from '../numbers/statistics';
import { catalogueHabit, type CatalogueHabit } from './catalogue';
import { HABIT_TARGET_LIMITS, hasTarget } from './targets';

/** How far back a person's usual steps and sleep are taken from. */
export const SUGGESTION_BASELINE_DAYS = 14;

export type SuggestionReason =
  | { kind: 'fewSteps'; steps: number; goal: number }
  | { kind: 'shortSleep' | 'longSleep'; asleepMin: number }
  | { kind: 'raisedPressure'; systolic: number; diastolic: number }
  | { kind: 'bmiAbove' | 'bmiBelow'; bmi: number }
  | { kind: 'starter' };

export interface HabitSuggestion {
  habit: CatalogueHabit;
  target?: number;
  reason: SuggestionReason;
}

export interface SuggestionInputs extends Omit<CompanionInputs, 'sleep' | 'habits'> {
  nights: readonly { asleepMin: number }[];
  adoptedCount: number;
  /** Adopted, removed or dismissed. */
  decidedIds: ReadonlySet<string>;
}

const STARTERS = ['morning-water', 'take-stairs', 'window-break'];

const NO_HABITS = { due: 0, checked: 0, checkedToday: [], openToday: 0 };

const roundTo = (step: number, value: number) => step * Math.round(value / step);

/** The companion's sub-scores for a usual day. Today's steps are unfinished, so they come last. */
function usualScores(inputs: SuggestionInputs) {
  const { today: date, stepDays, nights } = inputs;
  const finished = stepDays.filter((day) => day.date < date);
  const steps = mean((finished.length > 0 ? finished : stepDays).map((day) => day.steps));
  const asleepMin = mean(nights.map((night) => night.asleepMin));
  return subScores({
    ...inputs,
    stepDays: steps === null ? [] : [{ date, steps: roundTo(100, steps) }],
    sleep: asleepMin === null ? null : { date, asleepMin: roundTo(5, asleepMin) },
    habits: NO_HABITS,
  });
}

const offersOf = (
  habitIds: string[],
  reason: SuggestionReason,
  target?: number,
): HabitSuggestion[] =>
  habitIds
    .flatMap((habitId) => catalogueHabit(habitId) ?? [])
    .map((habit) => ({ habit, reason, target: hasTarget(habit.metric) ? target : undefined }));

/** Each area with room to improve, and its habits in the order in which they are offered. */
function weakAreas(inputs: SuggestionInputs) {
  const { steps, sleep, pressure, bmi } = usualScores(inputs);
  const areas: { score: number; offers: HabitSuggestion[] }[] = [];
  const add = (score: number, reason: SuggestionReason, habitIds: string[], target?: number) => {
    if (score < 100) areas.push({ score, offers: offersOf(habitIds, reason, target) });
  };

  if (steps.value !== null) {
    const goal = inputs.profile.stepGoal;
    add(
      steps.value,
      { kind: 'fewSteps', steps: steps.steps, goal },
      ['walk-8000', 'walk-and-talk', 'lunch-walk'],
      Math.min(goal, roundTo(500, steps.steps + 1000)),
    );
  }
  if (sleep.value !== null) {
    const { asleepMin } = sleep;
    const enoughMin = 60 * sleep.recommended.min;
    if (asleepMin < enoughMin) {
      add(
        sleep.value,
        { kind: 'shortSleep', asleepMin },
        ['sleep-7h', 'screens-off', 'early-caffeine'],
        clamp(roundTo(30, asleepMin + 30), { ...HABIT_TARGET_LIMITS.sleep, max: enoughMin }),
      );
    } else {
      add(sleep.value, { kind: 'longSleep', asleepMin }, ['steady-waking', 'morning-daylight']);
    }
  }
  if (pressure.value !== null) {
    const { value, systolic, diastolic } = pressure;
    const habitIds = ['measure-pressure', 'taste-before-salt'];
    add(value, { kind: 'raisedPressure', systolic, diastolic }, habitIds);
  }
  if (bmi.value !== null && bmi.isBelowBand) {
    add(bmi.value, { kind: 'bmiBelow', bmi: bmi.bmi }, ['handful-of-nuts', 'pack-a-snack']);
  } else if (bmi.value !== null) {
    add(bmi.value, { kind: 'bmiAbove', bmi: bmi.bmi }, ['lunch-vegetables', 'water-with-dinner']);
  }
  return areas;
}

/**
 * The weakest area comes first, but each area has its turn before any has a second. Easy starters
 * follow for someone with few habits. Three are offered at first, and then one at a time.
 */
export function suggestHabits(inputs: SuggestionInputs): HabitSuggestion[] {
  const isOpen = ({ habit }: HabitSuggestion) => !inputs.decidedIds.has(habit.id);
  const turns = weakAreas(inputs).map((area) => ({ ...area, turn: area.offers.findIndex(isOpen) }));
  const fromData = sorted(turns, (a, b) => a.turn - b.turn || a.score - b.score).flatMap(
    ({ offers, turn }) => offers[turn] ?? [],
  );
  const starters =
    inputs.adoptedCount < STARTERS.length ? offersOf(STARTERS, { kind: 'starter' }) : [];
  return [...fromData, ...starters.filter(isOpen)].slice(0, inputs.adoptedCount === 0 ? 3 : 1);
}
