import type { Profile } from '@abt/core';
import { requiredContext } from '../ui/requiredContext';

/** For every screen after onboarding. */
export const [ProfileContext, useProfile] = requiredContext<Profile>('Profile');
