import type { RemindersPorts } from '@abt/engine';
import * as Localization from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import { notificationWording } from '../../features/reminders/wording';
import { readLocale } from '../locale';
import { createNotifications } from './notifications';

export function createRemindersPorts(): RemindersPorts {
  return {
    notifications: createNotifications({
      expo: Notifications,
      permissions: Permissions,
      isAndroid: Platform.OS === 'android',
      wordingIn: (language) => notificationWording(language, readLocale(Localization)),
    }),
  };
}
