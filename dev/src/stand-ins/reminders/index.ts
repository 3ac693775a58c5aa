import type { RemindersPorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';

export function createRemindersStandIns(_surroundings: Surroundings) {
  const ports: RemindersPorts = {};
  return { ports };
}
