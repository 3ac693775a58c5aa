import {
  ageOn,
  isInLimits,
  NO_COMPOSITION,
  PROFILE_ID,
  PROFILE_LIMITS,
  type CalendarDate,
  type Profile,
} from '@abt/core';
import type { Context } from '../context';
import { typedOrigin } from '../readings/commands';
import { Refusal } from '../refusal';
import { requireRecord, saveRecords } from '../writes/edit';
import { DEFAULTS } from './defaults';
import { findProfile } from './queries';

export type Onboarding = Pick<Profile, 'sex' | 'birthDate' | 'heightCm' | 'units'> & {
  weightKg: number | null;
};
export type ProfileChanges = Partial<Omit<Profile, 'id' | 'createdAt'>>;

function checkAge(birthDate: CalendarDate, today: CalendarDate) {
  if (!isInLimits(Math.floor(ageOn(birthDate, today)), PROFILE_LIMITS.age))
    throw new Refusal('age');
}

export function createProfile(context: Context) {
  const { db, commit, time } = context;
  return {
    get: () => findProfile(db),

    create: ({ weightKg, ...person }: Onboarding) =>
      commit(async (tx) => {
        checkAge(person.birthDate, tx.today);
        await saveRecords(tx, 'profile', [{ ...DEFAULTS, ...person, createdAt: tx.now }]);
        if (weightKg === null) return;
        const { at: takenAt, offsetMin } = time.moment();
        await saveRecords(tx, 'bodyMeasurement', [
          { ...typedOrigin(context), ...NO_COMPOSITION, takenAt, offsetMin, weightKg, note: null },
        ]);
      }),

    update: (changes: ProfileChanges) =>
      commit(async (tx) => {
        if (changes.birthDate) checkAge(changes.birthDate, tx.today);
        const profile = await requireRecord(tx, 'profile', PROFILE_ID);
        await saveRecords(tx, 'profile', [{ ...profile, ...changes }]);
      }),
  };
}
