import type { NotificationTopic } from '@abt/engine';
import type * as Expo from 'expo-notifications';

/** The expo-notifications plugin in app.json bundles it under this name. */
const ALARM_SOUND = 'alarm.wav';

/** Android fixes a channel's sound and importance when it is created: to change them, change its id. */
export const CHANNELS = {
  alarm: {
    id: 'alarm-1',
    content: { sound: ALARM_SOUND, interruptionLevel: 'timeSensitive', priority: 'max' },
  },
  warning: {
    id: 'warning-1',
    content: { sound: true, interruptionLevel: 'timeSensitive', priority: 'max' },
  },
  reminder: {
    id: 'reminder-1',
    content: { sound: true, interruptionLevel: 'active', priority: 'default' },
  },
} satisfies Record<string, { id: string; content: Expo.NotificationContentInput }>;

type Channel = keyof typeof CHANNELS;

export const CHANNEL_OF: Record<NotificationTopic['kind'], Channel> = {
  alarm: 'alarm',
  alarmTest: 'alarm',
  warning: 'warning',
  measureAgain: 'warning',
  habit: 'reminder',
  sitting: 'reminder',
};

export type ChannelLibrary = Pick<
  typeof Expo,
  'setNotificationChannelAsync' | 'AndroidImportance' | 'AndroidAudioUsage'
>;

/** A channel without a `sound` key gets the phone's default sound. */
export async function createChannels(expo: ChannelLibrary, names: Record<Channel, string>) {
  const { HIGH, DEFAULT } = expo.AndroidImportance;
  const create = (channel: Channel, settings: Omit<Expo.NotificationChannelInput, 'name'>) =>
    expo.setNotificationChannelAsync(CHANNELS[channel].id, {
      name: names[channel],
      enableVibrate: true,
      ...settings,
    });
  await Promise.all([
    create('alarm', {
      importance: HIGH,
      sound: ALARM_SOUND,
      audioAttributes: { usage: expo.AndroidAudioUsage.ALARM },
      vibrationPattern: [0, 800, 400, 800, 400, 800, 400, 800],
    }),
    create('warning', { importance: HIGH }),
    create('reminder', { importance: DEFAULT }),
  ]);
}
