import type { RemindersPorts } from '@abt/engine';
import type { Surroundings } from '../surroundings';
import { createNotificationCentre } from './notificationCentre';

export function createRemindersStandIns(surroundings: Surroundings) {
  const { port, ...notifications } = createNotificationCentre(surroundings);
  const ports: RemindersPorts = { notifications: port };
  return { ports, notifications };
}
