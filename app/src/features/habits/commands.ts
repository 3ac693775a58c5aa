import { canUndoCheck, type HabitDay } from '@abt/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/today';
import { useCommand } from '../../data/useCommand';
import { useShell } from '../../shell';
import { useToast } from '../../ui/overlay/Toast';

/** Checks a day or takes the check back. Where neither is possible, it says why. */
export function useToggleDay(habitId: string): (day: HabitDay) => void {
  const { t } = useTranslation();
  const today = useToday();
  const toast = useToast();
  const shell = useShell();
  return useCommand(async ({ habits }, day: HabitDay) => {
    if (day.method === null) {
      await habits.check(habitId, [day.date]);
      shell.haptic('tap');
      return;
    }
    if (day.method === 'manual' || canUndoCheck(day, today))
      await habits.uncheck(habitId, day.date);
    if (day.method === 'auto') toast({ message: t('habits.followsData') });
  }).mutate;
}

export function useAdopt(habitId: string, target?: number): () => void {
  const { t } = useTranslation();
  const toast = useToast();
  return useCommand(async ({ habits }) => {
    await habits.adopt(habitId, { target });
    toast({ message: t('habits.adopted') });
  }).mutate;
}
