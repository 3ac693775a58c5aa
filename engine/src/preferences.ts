import { z } from 'zod';
import type { Context } from './context';
import { localValue } from './store/localValue';

export const LANGUAGE_CHOICES = ['system', 'en', 'de'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZE_CHOICES = ['system', 'large', 'largest'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES),
  theme: z.enum(THEME_CHOICES),
  textSize: z.enum(TEXT_SIZE_CHOICES),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const storedPreferences = localValue('preferences', preferencesSchema, {
  language: 'system',
  theme: 'system',
  textSize: 'system',
});

export function createPreferences({ db, commit }: Context) {
  return {
    get: () => storedPreferences.read(db),
    update: (changes: Partial<Preferences>) =>
      commit(async (tx) =>
        storedPreferences.write(tx, { ...(await storedPreferences.read(tx.db)), ...changes }),
      ),
  };
}
