import {
  isWeightGoalTooLow,
  mayHaveWeightGoal,
  PROFILE_ID,
  startOfGoal,
  type Profile,
} from '@abt/core';
import { Refusal } from '../refusal';
import type { Commit, Transaction } from '../writes/commit';
import { requireRecord, saveRecords, type Undo } from '../writes/edit';
import { weightOverview } from './overview';

type StoredGoal = Pick<Profile, 'weightGoalKg' | 'weightGoalStartKg'>;

/** Returns the goal that it replaced. */
async function storeGoal(
  tx: Transaction,
  { weightGoalKg, weightGoalStartKg }: StoredGoal,
): Promise<StoredGoal> {
  const profile = await requireRecord(tx, 'profile', PROFILE_ID);
  await saveRecords(tx, 'profile', [{ ...profile, weightGoalKg, weightGoalStartKg }]);
  return profile;
}

export async function setWeightGoal(tx: Transaction, goalKg: number): Promise<void> {
  const profile = await requireRecord(tx, 'profile', PROFILE_ID);
  if (!mayHaveWeightGoal(profile, tx.today)) throw new Refusal('weightGoalUnderAge');
  if (isWeightGoalTooLow(goalKg, profile)) throw new Refusal('weightGoalTooLow');
  const overview = await weightOverview(tx.db, tx.today);
  if (!overview) throw new Refusal('weightGoalWithoutWeight');
  await storeGoal(tx, {
    weightGoalKg: goalKg,
    weightGoalStartKg: startOfGoal(goalKg, overview.trendKg, overview.goal),
  });
}

export async function removeWeightGoal(commit: Commit): Promise<Undo> {
  const removed = await commit((tx) =>
    storeGoal(tx, { weightGoalKg: null, weightGoalStartKg: null }),
  );
  return async () => {
    await commit((tx) => storeGoal(tx, removed));
  };
}
