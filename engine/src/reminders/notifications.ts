import { DAY_PARTS, type Instant, type TimeOfDay } from '@abt/core';
import { z } from 'zod';
import type { Preferences } from '../preferences';

/** What a notification is about. The app words it, and gets it back when it is tapped. */
export const notificationTopicSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal(['alarm', 'alarmTest', 'warning', 'measureAgain']) }),
  z.object({ kind: z.literal('sitting'), part: z.enum(DAY_PARTS), day: z.int() }),
  z.object({
    kind: z.literal('habit'),
    habitId: z.string(),
    title: z.object({ en: z.string(), de: z.string() }),
  }),
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

/** Once, or every week on an ISO weekday by the wall clock. */
export type NotificationTrigger = { at: Instant } | { weekday: number; time: TimeOfDay };

export interface LocalNotification {
  id: string;
  topic: NotificationTopic;
  /** Null shows it at once. */
  trigger: NotificationTrigger | null;
  language: Preferences['language'];
}

export interface NotificationAccess {
  /** `askable` while the phone would still show its prompt. */
  permission: 'granted' | 'askable' | 'denied';
  /** The phone's settings can mute or block alarms alone. */
  alarms: 'audible' | 'muted' | 'blocked';
  /** Otherwise Android may deliver up to an hour late. */
  isExact: boolean;
}

export interface Notifications {
  access: () => Promise<NotificationAccess>;
  requestPermission: (language: Preferences['language']) => Promise<unknown>;
  openExactAlarmSettings: () => Promise<unknown>;
  pendingIds: () => Promise<string[]>;
  /** Replaces a notification with the same id. */
  schedule: (notification: LocalNotification) => Promise<unknown>;
  cancel: (id: string) => Promise<unknown>;
  /** Takes what has been delivered off the screen. */
  dismiss: (id: string) => Promise<unknown>;
  dismissAll: () => Promise<unknown>;
  /** Also hears, once, of a tap that launched the app. Returns the function that stops listening. */
  onTap: (listener: (topic: NotificationTopic) => void) => () => void;
}
