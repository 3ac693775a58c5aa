import { storedPreferences } from '../../preferences';
import { habitReminderTimes, remindsOfSittings } from '../../reminders/settings';
import type { localValue } from '../../store/localValue';
import type { Transaction } from '../../writes/commit';

export type SettingRestorer = (tx: Transaction) => Promise<void>;

const backedUp = <T>(
  setting: ReturnType<typeof localValue<T>>,
  merge: (saved: T, own: T) => T,
) => ({
  key: setting.key,
  /** Throws if the value is invalid. */
  restorerOf(value: unknown): SettingRestorer {
    const saved = setting.schema.parse(value);
    return async (tx) => setting.write(tx, merge(saved, await setting.read(tx.db)));
  },
});

/**
 * The phone's own state that a person would miss on a new phone. It has no stamps, so what was
 * chosen on this phone stays, and the backup gives the rest.
 */
export const BACKED_UP_SETTINGS = [
  backedUp(storedPreferences, (saved, own) => ({
    ...saved,
    ...Object.fromEntries(Object.entries(own).filter(([, choice]) => choice !== 'system')),
  })),
  backedUp(habitReminderTimes, (saved, own) => ({ ...saved, ...own })),
  backedUp(remindsOfSittings, (saved, own) => saved && own),
];
