import type { Context } from '../context';

export interface RemindersPorts {}

export function createReminders(_context: Context, _ports: RemindersPorts) {
  return {};
}
