import type { RemindersPorts } from '@abt/engine';

export function createRemindersPorts(): RemindersPorts {
  return {};
}
