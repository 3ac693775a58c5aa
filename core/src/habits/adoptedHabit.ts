import type { CalendarDate } from '../time/calendar';
import { catalogueHabit, type Bilingual, type HabitMetric, type HabitMoment } from './catalogue';
import { habitStatus, planOn, type HabitStatus } from './schedule';
import { habitTitle } from './targets';
import type { HabitCategory, UserHabit } from './userHabit';

/** An adoption with what the catalogue says of it, and the plan in force today. */
export interface AdoptedHabit extends UserHabit {
  title: Bilingual;
  category: HabitCategory;
  moment: HabitMoment | null;
  metric: HabitMetric | null;
  status: HabitStatus;
  weekdays: number[];
  target: number | null;
}

/** Null for a habit that only a later version's catalogue knows. */
export function describeAdoption(habit: UserHabit, today: CalendarDate): AdoptedHabit | null {
  const { weekdays, target } = planOn(habit, today);
  const planned = { ...habit, status: habitStatus(habit), weekdays, target };
  const { ownTitle, ownCategory } = habit;
  if (ownTitle !== null && ownCategory !== null) {
    const title = { en: ownTitle, de: ownTitle };
    return { ...planned, title, category: ownCategory, moment: null, metric: null };
  }
  const listed = catalogueHabit(habit.habitId);
  if (!listed) return null;
  const { category, moment, metric = null } = listed;
  return { ...planned, title: habitTitle(listed, target), category, moment, metric };
}
