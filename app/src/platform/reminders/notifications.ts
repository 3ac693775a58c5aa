import {
  notificationTopicSchema,
  type NotificationAccess,
  type Notifications,
  type NotificationTrigger,
  type Preferences,
} from '@abt/engine';
import type * as Expo from 'expo-notifications';
import type * as Permissions from 'react-native-permissions';
import type { Wording } from '../../features/reminders/wording';
import { CHANNEL_OF, CHANNELS, createChannels, type ChannelLibrary } from './channels';

interface Parts {
  expo: ChannelLibrary &
    Pick<
      typeof Expo,
      | 'setNotificationHandler'
      | 'getPermissionsAsync'
      | 'requestPermissionsAsync'
      | 'getNotificationChannelAsync'
      | 'getAllScheduledNotificationsAsync'
      | 'scheduleNotificationAsync'
      | 'cancelScheduledNotificationAsync'
      | 'dismissNotificationAsync'
      | 'dismissAllNotificationsAsync'
      | 'addNotificationResponseReceivedListener'
      | 'getLastNotificationResponse'
      | 'clearLastNotificationResponse'
      | 'SchedulableTriggerInputTypes'
      | 'PermissionStatus'
    >;
  permissions: Pick<typeof Permissions, 'canScheduleExactAlarms' | 'openSettings'>;
  /** iOS has neither channels nor inexact alarms, and throws when asked about the latter. */
  isAndroid: boolean;
  wordingIn: (language: Preferences['language']) => Wording;
}

const SHOWN_WITH_SOUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createNotifications({
  expo,
  permissions,
  isAndroid,
  wordingIn,
}: Parts): Notifications {
  // Without a handler, nothing shows or sounds while the app is open.
  expo.setNotificationHandler({ handleNotification: () => Promise.resolve(SHOWN_WITH_SOUND) });

  let channels: { wording: Wording; ready: Promise<void> } | null = null;

  /** Android needs a channel before it shows its prompt, and before a notification names it. */
  async function prepareChannels(wording: Wording) {
    if (!isAndroid) return;
    if (channels?.wording !== wording) {
      channels = { wording, ready: createChannels(expo, wording.channelNames) };
    }
    await channels.ready.catch((error: unknown) => {
      channels = null;
      throw error;
    });
  }

  async function androidAccess(): Promise<Omit<NotificationAccess, 'permission'>> {
    const { NONE, DEFAULT } = expo.AndroidImportance;
    const channel = await expo.getNotificationChannelAsync(CHANNELS.alarm.id);
    const isExact = await permissions.canScheduleExactAlarms();
    if (channel?.importance === NONE) return { alarms: 'blocked', isExact };
    const isMuted = channel && (channel.importance < DEFAULT || channel.sound === null);
    return { alarms: isMuted ? 'muted' : 'audible', isExact };
  }

  /** On Android `granted` can stay true with notifications off, and `status` starts as denied. */
  function permissionOf({ status, granted, canAskAgain }: Expo.NotificationPermissionsStatus) {
    if (status === expo.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'askable' : 'denied';
  }

  function triggerOf(
    trigger: NotificationTrigger | null,
    channelId: string,
  ): Expo.NotificationTriggerInput {
    const { DATE, WEEKLY } = expo.SchedulableTriggerInputTypes;
    if (!trigger) return { channelId };
    if ('at' in trigger) return { type: DATE, date: trigger.at, channelId };
    return {
      type: WEEKLY,
      // The library's week starts with Sunday as 1.
      weekday: (trigger.weekday % 7) + 1,
      hour: Number(trigger.time.slice(0, 2)),
      minute: Number(trigger.time.slice(3)),
      channelId,
    };
  }

  return {
    async access() {
      const status = await expo.getPermissionsAsync();
      const permission = permissionOf(status);
      if (isAndroid) return { permission, ...(await androidAccess()) };
      const alarms = status.ios?.allowsSound === false ? 'muted' : 'audible';
      return { permission, alarms, isExact: true };
    },
    async requestPermission(language) {
      await prepareChannels(wordingIn(language));
      await expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openExactAlarmSettings: () => permissions.openSettings('alarms'),

    pendingIds: async () =>
      (await expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async schedule({ id, topic, trigger, language }) {
      const wording = wordingIn(language);
      const channel = CHANNELS[CHANNEL_OF[topic.kind]];
      await prepareChannels(wording);
      await expo.scheduleNotificationAsync({
        identifier: id,
        content: { ...wording.textOf(topic), ...channel.content, data: topic },
        trigger: triggerOf(trigger, channel.id),
      });
    },
    cancel: (id) => expo.cancelScheduledNotificationAsync(id),
    dismiss: (id) => expo.dismissNotificationAsync(id),
    dismissAll: () => expo.dismissAllNotificationsAsync(),

    onTap(listener) {
      function take({ notification }: Expo.NotificationResponse) {
        expo.clearLastNotificationResponse();
        const { data: topic } = notificationTopicSchema.safeParse(
          notification.request.content.data,
        );
        if (topic) listener(topic);
      }
      const subscription = expo.addNotificationResponseReceivedListener(take);
      const earlier = expo.getLastNotificationResponse();
      if (earlier) take(earlier);
      return () => subscription.remove();
    },
  };
}
