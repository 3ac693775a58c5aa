import type { CalendarDate, HabitTally } from '@abt/core';
import type { Db } from '../store/store';

export const recentHabitTally = (_db: Db, _today: CalendarDate): Promise<HabitTally> =>
  Promise.resolve({ due: 0, checked: 0, checkedToday: 0, openToday: 0, milestoneToday: null });
