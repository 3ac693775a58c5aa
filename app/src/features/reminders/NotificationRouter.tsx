import type { NotificationTopic } from '@abt/engine';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useEngine } from '../../data/engine';
import { useIsOnboarded } from '../../data/profile';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { useIsNavigationReady } from '../../ui/useIsNavigationReady';
import { PressureSheet } from '../heart/PressureSheet';

/** Returns to a screen that is open already, rather than stacking it twice. */
const ONCE = { pop: true };

/** Opens the screen that a tapped notification is about, also when the tap launched the app. */
export function NotificationRouter() {
  const { reminders } = useEngine();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isOnboarded = useIsOnboarded();
  const isReady = useIsNavigationReady();

  const open = useEffectEvent((topic: NotificationTopic) => {
    if (!isOnboarded) return;
    switch (topic.kind) {
      case 'alarm':
        navigation.navigate('Sleep', undefined, ONCE);
        break;
      case 'alarmTest':
        navigation.navigate('Alarms', undefined, ONCE);
        break;
      case 'habit':
        navigation.navigate('Habit', { habitId: topic.habitId }, ONCE);
        break;
      case 'sitting':
        navigation.navigate('Sitting', undefined, ONCE);
        break;
      case 'warning':
        navigation.navigate('Heart', undefined, ONCE);
        break;
      case 'measureAgain':
        navigation.navigate('Heart', undefined, ONCE);
        openSheet(<PressureSheet />);
    }
  });

  useEffect(
    () => (isReady ? reminders.onTap((topic) => open(topic)) : undefined),
    [isReady, reminders],
  );
  return null;
}
