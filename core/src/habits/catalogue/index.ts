import { ADULT_AGE } from '../../profile/profile';
import { HABIT_CATEGORIES, type HabitCategory } from '../userHabit';
import { fitnessHabits } from './fitnessHabits';
import { nutritionHabits } from './nutritionHabits';
import type { Article, CatalogueHabit } from './types';
import { wellbeingHabits } from './wellbeingHabits';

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

export const catalogueHabit = (habitId: string): CatalogueHabit | undefined =>
  CATALOGUE_HABITS.find(({ id }) => id === habitId);

export const suitsAge = ({ isForAdults }: Article, age: number): boolean =>
  !isForAdults || age >= ADULT_AGE;
