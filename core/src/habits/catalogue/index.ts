import { ADULT_AGE } from '../../profile/profile';
import { dayNumber, type CalendarDate } from '../../time/calendar';
import { HABIT_CATEGORIES, type HabitCategory } from '../userHabit';
import { fitnessHabits } from './fitnessHabits';
import { fitnessTips } from './fitnessTips';
import { nutritionHabits } from './nutritionHabits';
import { nutritionTips } from './nutritionTips';
import type { Article, CatalogueHabit, Tip } from './types';
import { wellbeingHabits } from './wellbeingHabits';
import { wellbeingTips } from './wellbeingTips';

export * from './types';

const categorised = <T>(articles: Record<HabitCategory, T[]>) =>
  HABIT_CATEGORIES.flatMap((category) =>
    articles[category].map((article) => ({ ...article, category })),
  );

export const CATALOGUE_HABITS: CatalogueHabit[] = categorised({
  fitness: fitnessHabits,
  nutrition: nutritionHabits,
  wellbeing: wellbeingHabits,
});

export const TIPS: Tip[] = categorised({
  fitness: fitnessTips,
  nutrition: nutritionTips,
  wellbeing: wellbeingTips,
});

export const catalogueHabit = (habitId: string): CatalogueHabit | undefined =>
  CATALOGUE_HABITS.find(({ id }) => id === habitId);

export const suitsAge = ({ isForAdults }: Article, age: number): boolean =>
  !isForAdults || age >= ADULT_AGE;

/** The categories take turns, and each goes through its tips in order. */
export function tipOfDay(date: CalendarDate, age: number): Tip | undefined {
  const day = dayNumber(date);
  const category = HABIT_CATEGORIES[day % HABIT_CATEGORIES.length];
  const tips = TIPS.filter((tip) => tip.category === category && suitsAge(tip, age));
  return tips[Math.floor(day / HABIT_CATEGORIES.length) % tips.length];
}
