import type { CompanionState } from '@abt/core';
import { useEffect, useState } from 'react';
import { useShell } from '../../shell';

function hopsFor(now: CompanionState, before: CompanionState): number {
  if ((now.habits.milestoneToday ?? 0) > (before.habits.milestoneToday ?? 0)) return 3;
  if (now.isStepGoalReached && !before.isStepGoalReached) return 2;
  return now.habits.checkedToday > before.habits.checkedToday ? 1 : 0;
}

/** Reacts to a check, a reached goal or a milestone. What happens out of sight waits until then. */
export function useJoy(state: CompanionState, isInSight: boolean) {
  const shell = useShell();
  const [seen, setSeen] = useState(state);
  const [joy, setJoy] = useState<{ hops: number }>();

  if (isInSight && state !== seen) {
    setSeen(state);
    const hops = state.concern ? 0 : hopsFor(state, seen);
    if (hops > 0) setJoy({ hops });
  }
  useEffect(() => {
    // A check has given its own haptic already.
    if (joy && joy.hops > 1) shell.haptic('success');
  }, [joy, shell]);
  return joy;
}
