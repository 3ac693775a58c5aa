import type { Profile } from '@abt/core';
import type { Db } from '../store/store';
import { profiles } from './tables';

/** Null until onboarding is done. */
export async function findProfile(db: Db): Promise<Profile | null> {
  const [profile] = await db.select().from(profiles);
  return profile ?? null;
}
