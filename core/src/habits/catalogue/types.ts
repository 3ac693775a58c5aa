import type { HabitCategory } from '../userHabit';

export type Bilingual<T = string> = Record<'en' | 'de', T>;

/** In the order of the day. */
export const HABIT_MOMENTS = ['morning', 'midday', 'daytime', 'evening', 'bedtime'] as const;
export type HabitMoment = (typeof HABIT_MOMENTS)[number];

export type HabitMetric = 'steps' | 'sleep' | 'weighIn' | 'bpReading';

export interface Article {
  id: string;
  texts: Bilingual<{ title: string; purpose: string; background: string }>;
  /** The key of its "Learn more" record. */
  infoCode?: string;
  /** About weight or alcohol. */
  isForAdults?: true;
}

export interface HabitArticle extends Article {
  moment: HabitMoment;
  /** How long it takes, where it takes time of its own. */
  minutes?: number;
  /** The measurement that checks it. `{target}` in the title stands for its target. */
  metric?: HabitMetric;
  /** Where it is not meant for every day. */
  weekdays?: number[];
}

export type CatalogueHabit = HabitArticle & { category: HabitCategory };
export type Tip = Article & { category: HabitCategory };
