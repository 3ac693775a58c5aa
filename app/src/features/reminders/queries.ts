import { useIsFocused } from '@react-navigation/native';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useEngine, useEngineQuery } from '../../data/engine';

const COUNTDOWN_TICK_MS = 15_000;

export const useNotificationAccess = () =>
  useEngineQuery(['reminders', 'access'], ({ reminders }) => reminders.access());

export const useHabitReminders = () =>
  useEngineQuery(['reminders', 'habits'], ({ reminders }) => reminders.habitReminders());

export const useAlarmsQuery = () => ({
  queryKey: ['reminders', 'alarms'],
  queryFn: useEngine().reminders.alarms.overview,
});

/** While in sight it is read again and again, since time alone changes when an alarm rings next. */
export function useAlarms() {
  const refetchInterval = useIsFocused() && COUNTDOWN_TICK_MS;
  return useSuspenseQuery({ ...useAlarmsQuery(), refetchInterval }).data;
}
