import { vi } from 'vitest';

export const UNASKED = {
  // Android 13 reports "denied" before it has asked.
  android: { status: 'denied', granted: false, canAskAgain: true },
  ios: { status: 'undetermined', granted: false, canAskAgain: true },
};
export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** expo-notifications and react-native-permissions, behaving as their sources do on one platform. */
export function createLibraries(os) {
  const native = {
    permission: UNASKED[os],
    handler: null,
    channels: new Map(),
    requests: new Map(),
    shown: new Map(),
    lastResponse: null,
    listeners: new Set(),
    tap(request) {
      native.lastResponse = { notification: { request: JSON.parse(JSON.stringify(request)) } };
      for (const listener of native.listeners) listener(native.lastResponse);
    },
  };

  const expo = {
    PermissionStatus: { GRANTED: 'granted' },
    AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
    AndroidAudioUsage: { ALARM: 4 },
    SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },

    setNotificationHandler: (handler) => (native.handler = handler),
    getPermissionsAsync: async () => native.permission,
    requestPermissionsAsync: vi.fn(async () => {
      if (os === 'ios' || native.channels.size > 0) native.permission = GRANTED;
    }),
    setNotificationChannelAsync: vi.fn(async (id, channel) => native.channels.set(id, channel)),
    getNotificationChannelAsync: async (id) => native.channels.get(id) ?? null,

    async scheduleNotificationAsync(request) {
      const { type, weekday } = request.trigger;
      if (weekday < 1 || weekday > 7) throw new RangeError('weekday');
      (type ? native.requests : native.shown).set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...native.requests.values()],
    cancelScheduledNotificationAsync: async (id) => native.requests.delete(id),
    dismissNotificationAsync: async (id) => native.shown.delete(id),
    dismissAllNotificationsAsync: async () => native.shown.clear(),

    addNotificationResponseReceivedListener(listener) {
      native.listeners.add(listener);
      return { remove: () => native.listeners.delete(listener) };
    },
    getLastNotificationResponse: () => native.lastResponse,
    clearLastNotificationResponse: () => (native.lastResponse = null),
  };

  const permissions = {
    canScheduleExactAlarms: vi.fn(async () => {
      if (os === 'ios') throw new Error('Only supported by Android 12 and above');
      return true;
    }),
    openSettings: vi.fn(async () => {}),
  };
  return { native, expo, permissions };
}
