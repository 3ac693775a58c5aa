import type { Instant } from '@abt/core';
import type { NotificationTopic, NotificationTrigger } from './notifications';

/** iOS keeps no more than this many, and drops the rest without a word. */
export const MOST_PENDING = 64;

export interface Planned<Trigger = NotificationTrigger> {
  id: string;
  topic: NotificationTopic;
  trigger: Trigger;
}

export type PlannedOnce = Planned<{ at: Instant }>;

/** The id names the trigger, so a pending id is proof of the right time. */
export const planned = <Trigger extends NotificationTrigger>(
  topic: NotificationTopic,
  trigger: Trigger,
  ownerId?: string,
): Planned<Trigger> => ({
  id: [topic.kind, ownerId, ...Object.values<string | number>(trigger)].join('/'),
  topic,
  trigger,
});
