import type { Profile } from '@abt/core';
import { use } from 'react';
import { requiredContext } from '../ui/requiredContext';

/** For every screen after onboarding. */
export const [ProfileContext, useProfile] = requiredContext<Profile>('Profile');

export const useIsOnboarded = (): boolean => use(ProfileContext) !== null;
