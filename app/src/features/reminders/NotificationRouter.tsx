import type { NotificationTopic } from '@abt/engine';
import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useEngine } from '../../data/engine';
import { ProfileContext } from '../../data/profile';
import { useOpenSheet } from '../../ui/overlay/sheets';
import { PressureSheet } from '../heart/PressureSheet';

/** Returns to a screen that is open already, rather than stacking it twice. */
const ONCE = { pop: true };

function useIsNavigationReady() {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onReady) => container?.addListener('ready', onReady) ?? (() => undefined),
    () => container?.isReady() ?? false,
  );
}

/** Opens the screen that a tapped notification is about, also when the tap launched the app. */
export function NotificationRouter() {
  const { reminders } = useEngine();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isOnboarded = use(ProfileContext) !== null;
  const isReady = useIsNavigationReady();

  const open = useEffectEvent((topic: NotificationTopic) => {
    if (!isOnboarded) return;
    switch (topic.kind) {
      case 'alarm':
        return navigation.navigate('Sleep', undefined, ONCE);
      case 'alarmTest':
        return navigation.navigate('Alarms', undefined, ONCE);
      case 'habit':
        return navigation.navigate('Habit', { habitId: topic.habitId }, ONCE);
      case 'sitting':
        return navigation.navigate('Sitting', undefined, ONCE);
      case 'warning':
        return navigation.navigate('Heart', undefined, ONCE);
      case 'measureAgain':
        navigation.navigate('Heart', undefined, ONCE);
        return openSheet(<PressureSheet />);
    }
  });

  useEffect(
    () => (isReady ? reminders.onTap((topic) => open(topic)) : undefined),
    [isReady, reminders],
  );
  return null;
}
