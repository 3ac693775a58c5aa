import { criticalReason } from '../heart/pressureCategory';
import { sorted } from '../lists';
import type { CompanionInputs, SubScores } from './subScores';

export type NextStep =
  | { kind: 'walkToGoal'; minutes: number }
  | {
      kind:
        | 'measureAgain'
        | 'newReading'
        | 'shortWalk'
        | 'earlierNight'
        | 'steadyWaking'
        | 'addVegetables'
        | 'addSnack'
        | 'quietMinutes'
        | 'checkHabit'
        | 'addSteps'
        | 'addSleep'
        | 'keepGoing';
    };

const STEPS_PER_MINUTE = 100;
const SHORT_WALK_MIN = 20;

function walk(stepsLeft: number): NextStep {
  const minutes = 5 * Math.ceil(stepsLeft / STEPS_PER_MINUTE / 5);
  return minutes <= SHORT_WALK_MIN ? { kind: 'walkToGoal', minutes } : { kind: 'shortWalk' };
}

/** One small thing for the weakest area in which something can still be done today. */
export function nextStep(
  { steps, sleep, bmi, pressure, habits }: SubScores,
  inputs: CompanionInputs,
): NextStep {
  // No walk or breathing exercise makes up for a critical reading that was never followed up.
  if (pressure.value !== null && inputs.pressure && criticalReason(inputs.pressure)) {
    return { kind: 'newReading' };
  }

  const options: { value: number; step: NextStep }[] = [];
  const offer = ({ value }: { value: number | null }, step: NextStep) => {
    if (value !== null && value < 100) options.push({ value, step });
  };
  const stepsLeft = inputs.profile.stepGoal - (steps.value === null ? 0 : (steps.todaySteps ?? 0));
  const hasOpenHabit = inputs.habits.openToday > 0;

  if (stepsLeft > 0) offer(steps, walk(stepsLeft));
  if (hasOpenHabit) offer(habits, { kind: 'checkHabit' });
  if (sleep.value !== null) {
    offer(sleep, {
      kind: sleep.asleepMin < 60 * sleep.recommended.min ? 'earlierNight' : 'steadyWaking',
    });
  }
  if (bmi.value !== null) offer(bmi, { kind: bmi.isBelowBand ? 'addSnack' : 'addVegetables' });
  offer(pressure, { kind: 'quietMinutes' });

  const [weakest] = sorted(options, (a, b) => a.value - b.value);
  if (weakest) return weakest.step;
  if (steps.value === null) return { kind: 'addSteps' };
  if (hasOpenHabit) return { kind: 'checkHabit' };
  if (stepsLeft > 0) return walk(stepsLeft);
  return { kind: sleep.value === null ? 'addSleep' : 'keepGoing' };
}
