import type { Profile } from '@abt/core';
import type { Db } from '../store/store';
import { profiles } from './tables';

/** Null until onboarding is done. */
export async function findProfile(db: Db): Promise<Profile | null> {
  const [row] = await db.select().from(profiles);
  if (!row) return null;
  // Every screen renders again when the profile changes, and a sync changes only `dirty`.
  const { dirty, ...profile } = row;
  return profile;
}
