import type { Preferences } from '@abt/engine';
import { requiredContext } from '../ui/requiredContext';

export const [PreferencesContext, usePreferences] = requiredContext<Preferences>('Preferences');
