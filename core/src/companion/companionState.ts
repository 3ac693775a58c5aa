import { criticalReason, type CriticalReason } from '../heart/pressureCategory';
import { mean } from '../numbers/statistics';
import { DAY_MS, type CalendarDate } from '../time/calendar';
import { nextStep, type NextStep } from './nextStep';
import { subScores, type CompanionInputs, type HabitTally, type SubScores } from './subScores';

export type Mood = 'waiting' | 'thriving' | 'ok' | 'tired' | 'unwell' | 'concerned';

export interface CompanionState {
  date: CalendarDate;
  /** Null while nothing counts. */
  score: number | null;
  mood: Mood;
  concern: CriticalReason | null;
  subScores: SubScores;
  nextStep: NextStep;
  isStepGoalReached: boolean;
  habits: HabitTally;
}

function moodOf(score: number | null): Mood {
  if (score === null) return 'waiting';
  if (score >= 75) return 'thriving';
  if (score >= 50) return 'ok';
  return score >= 25 ? 'tired' : 'unwell';
}

export function companionState(inputs: CompanionInputs): CompanionState {
  const { pressure, now, today, stepDays, profile, habits } = inputs;
  const scores = subScores(inputs);
  const exact = mean(Object.values(scores).flatMap(({ value }) => value ?? []));
  const score = exact === null ? null : Math.round(exact + 1e-9);
  // A cheerful face must not sit beside a critical reading, however good the rest is.
  const concern = pressure && now - pressure.takenAt <= DAY_MS ? criticalReason(pressure) : null;
  return {
    date: today,
    score,
    mood: concern ? 'concerned' : moodOf(score),
    concern,
    subScores: scores,
    nextStep: concern ? { kind: 'measureAgain' } : nextStep(scores, inputs),
    isStepGoalReached: stepDays.some(
      ({ date, steps }) => date === today && steps >= profile.stepGoal,
    ),
    habits,
  };
}
