import { isStreakMilestone } from '../habits/streak';
import { sorted } from '../lists';
import type { CompanionState } from './companionState';
import type { CheckedHabit } from './subScores';

export type Reaction = { kind: 'check' | 'goal' } | { kind: 'milestone'; habit: CheckedHabit };

/** The best thing that happened between two states. A concerned companion does not cheer. */
export function reactionTo(now: CompanionState, before: CompanionState): Reaction | null {
  if (now.concern) return null;
  const earlierToday = before.date === now.date ? before : null;
  const known = new Set(earlierToday?.habits.checkedToday.map(({ habitId }) => habitId));
  const checked = now.habits.checkedToday.filter(({ habitId }) => !known.has(habitId));
  const milestones = checked.filter(({ streak }) => isStreakMilestone(streak));
  const [longest] = sorted(milestones, (a, b) => b.streak - a.streak);

  if (longest) return { kind: 'milestone', habit: longest };
  if (now.isStepGoalReached && !earlierToday?.isStepGoalReached) return { kind: 'goal' };
  return checked.length > 0 ? { kind: 'check' } : null;
}
